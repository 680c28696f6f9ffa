import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import { silentLog, type Log } from '../log';

const CONNECT_TIMEOUT_MS = 10_000;
const PROBE_IDLE_AFTER_MS = 10_000;

export type Database = NodePgDatabase & { $client: Pool };

/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

/** Close it with `db.$client.end()`. */
export function openDatabase(url: string, log: Log = silentLog): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_IDLE_AFTER_MS,
  });
  // Unheard, a cut connection would end the process. The pool speaks for idle ones only.
  pool.on('error', (err) => log.debug({ err }, 'idle database connection dropped'));
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'database connection lost')),
  );
  return drizzle(pool);
}

/**
 * Use this in place of `db.transaction`, which never hands its connection back when `begin` fails,
 * so that a few cut connections would empty the pool for good.
 */
export async function inTransaction<T>(
  db: Database,
  work: (tx: Queries) => Promise<T>,
): Promise<T> {
  const client = await db.$client.connect();
  try {
    return await drizzle(client).transaction(work);
  } finally {
    client.release();
  }
}

/** The row of a statement that always gives exactly one. */
export function onlyRow<T>([row]: T[]): T {
  if (!row) throw new Error('The statement returned no row.');
  return row;
}
