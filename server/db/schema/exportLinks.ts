import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { userColumn } from './users';

/** One per account: asking for a link replaces the last. */
export const exportLinks = pgTable('export_links', {
  userId: userColumn('user_id').primaryKey(),
  tokenHash: text('token_hash').notNull().unique(),
  expiresAt: instant('expires_at').notNull(),
});
