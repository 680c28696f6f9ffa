import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { userColumn } from './users';

/** An exchange is mutual: it is two rows, one for each side, written and deleted together. */
export const exchanges = pgTable(
  'exchanges',
  {
    ownerId: userColumn('owner_id'),
    peerId: userColumn('peer_id'),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.peerId] }),
    index('exchanges_peer').on(table.peerId),
  ],
);

/** The owner ended an exchange with the peer, who can no longer look up the owner's ID. */
export const blocks = pgTable(
  'blocks',
  { ownerId: userColumn('owner_id'), peerId: userColumn('peer_id') },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.peerId] }),
    index('blocks_peer').on(table.peerId),
  ],
);
