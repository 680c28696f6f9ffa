import { isNotNull } from 'drizzle-orm';
import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { Kind } from '../../../domain/records';
import { instant } from './columns';
import { userColumn } from './users';

/** Friends, shops, staff and encounters. None refers to another, so they may arrive in any order. */
export const records = pgTable(
  'records',
  {
    ownerId: userColumn('owner_id'),
    id: uuid('id').notNull(),
    kind: text('kind').$type<Kind>().notNull(),
    /** Unique within the account, and raised by every change. */
    version: bigint('version', { mode: 'number' }).notNull(),
    /** The record's JSON as it goes on the wire, so that a pull only joins text. */
    body: text('body').notNull(),
    /** When the server learned of the record's deletion; the phone's own time may be wrong. */
    deletionSeenAt: instant('deletion_seen_at'),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id, table.kind] }),
    index('records_version').on(table.ownerId, table.version),
    index('records_deleted')
      .on(table.ownerId, table.deletionSeenAt)
      .where(isNotNull(table.deletionSeenAt)),
  ],
);

/** Every version that was ever an account's newest. A cursor that names another was not issued here. */
export const issuedVersions = pgTable(
  'issued_versions',
  { ownerId: userColumn('owner_id'), version: bigint('version', { mode: 'number' }).notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.version] })],
);
