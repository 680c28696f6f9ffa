import { vi } from 'vitest';
import type { Database } from '../../server/db/database';

export function untilWaitingForLocks(db: Database, count: number) {
  return vi.waitUntil(
    async () => {
      const { rows } = await db.$client.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return rows.length >= count;
    },
    { timeout: 30_000, interval: 10 },
  );
}

/** Starts `write` and holds it midway, with records written but not committed, during `meanwhile`. */
export async function midWrite<T>(
  db: Database,
  write: () => Promise<T>,
  meanwhile: () => Promise<unknown>,
): Promise<T> {
  const holder = await db.$client.connect();
  await holder.query(
    `begin; set local application_name = 'holder'; lock table issued_versions in share mode`,
  );
  const outcome = write();
  // It may fail before anyone awaits it.
  outcome.catch(() => undefined);
  try {
    await untilWaitingForLocks(db, 1);
    await meanwhile();
  } finally {
    holder.release(true);
  }
  return outcome;
}
