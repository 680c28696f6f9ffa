import { isNotNull, type NotNull } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Verified. An account made through a provider may have none. */
    email: text('email').unique(),
    createdAt: instant('created_at').notNull(),
    /** The newest record's version. Whoever writes records holds this row's lock. */
    recordVersion: bigint('record_version', { mode: 'number' }).notNull().default(0),
    recordCount: integer('record_count').notNull().default(0),
    recordBytes: bigint('record_bytes', { mode: 'number' }).notNull().default(0),
    /** The earliest deletion that may still hide contents for the purge to erase. */
    unpurgedSince: instant('unpurged_since'),
  },
  (table) => [
    index('users_unpurged').on(table.unpurgedSince).where(isNotNull(table.unpurgedSince)),
  ],
);

/** Every table of a user's data has one, so that deleting the user's row deletes it all. */
export function userColumn(name: string): NotNull<PgUUIDBuilderInitial<string>> {
  return uuid(name)
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
