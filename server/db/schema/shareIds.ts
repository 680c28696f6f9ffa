import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { userColumn } from './users';

/** The one namespace of profile and shop IDs. */
export const shareIds = pgTable(
  'share_ids',
  { id: text('id').primaryKey(), ownerId: userColumn('owner_id') },
  (table) => [index('share_ids_owner').on(table.ownerId)],
);
