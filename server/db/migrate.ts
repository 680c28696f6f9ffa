import path from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PoolClient } from 'pg';
import type { Database } from './database';

const MIGRATIONS = { migrationsFolder: path.join(__dirname, 'migrations') };
const JOURNAL = 'drizzle.__drizzle_migrations';

async function isFromNewerVersion(client: PoolClient): Promise<boolean> {
  const journal = await client.query('select 1 where to_regclass($1) is not null', [JOURNAL]);
  if (journal.rows.length === 0) return false;
  const known = readMigrationFiles(MIGRATIONS).map(({ folderMillis }) => folderMillis);
  const unknown = await client.query(`select 1 from ${JOURNAL} where created_at <> all($1)`, [
    known,
  ]);
  return unknown.rows.length > 0;
}

/** Brings the database up to date. Instances that start together take turns. */
export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('najimi migrations'))`);
    if (await isFromNewerVersion(client)) {
      throw new Error(
        'This database was written by a newer version of Najimi and has been left untouched. Run that version or a later one.',
      );
    }
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    // Closing the connection is what frees the lock.
    client.release(true);
  }
}
