import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './users';

/** Unlogged (see its migration), so that counting a request never waits for the disk. */
export const rateCounters = pgTable(
  'rate_counters',
  {
    rate: text('rate').notNull(),
    /** A user's id, or the hash of an email or network address. */
    subject: text('subject').notNull(),
    userId: uuid('user_id').references(() => users.id, { onDelete: 'cascade' }),
    used: integer('used').notNull(),
    resetsAt: instant('resets_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.subject, table.rate] }),
    index('rate_counters_user').on(table.userId),
  ],
);
