import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Always filled from the clock that is handed in, never by a default in the database. */
export function instant(name: string): PgTimestampBuilderInitial<string> {
  return timestamp(name, { withTimezone: true, precision: 3 });
}
