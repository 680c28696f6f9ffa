import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { SharedShop } from '../../../domain/wire/shopShare';
import { instant } from './columns';
import { shareIds } from './shareIds';
import { userColumn } from './users';

export const shopShares = pgTable(
  'shop_shares',
  {
    shareId: text('share_id')
      .primaryKey()
      .references(() => shareIds.id, { onDelete: 'cascade' }),
    ownerId: userColumn('owner_id'),
    shop: jsonb('shop').$type<SharedShop>().notNull(),
    createdAt: instant('created_at').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [
    index('shop_shares_owner').on(table.ownerId),
    index('shop_shares_expiry').on(table.expiresAt),
  ],
);
