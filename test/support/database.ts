import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { openDatabase, type Database } from '../../server/db/database';
import { migrateDatabase } from '../../server/db/migrate';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432';

export interface TestDatabase {
  name: string;
  url: string;
  db: Database;
  drop(): Promise<void>;
}

function urlOf(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

/** Runs a statement from outside the throwaway databases. */
export async function administer(statement: string): Promise<void> {
  const client = new Client(urlOf('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A throwaway database on the server that `DATABASE_URL` names. */
export async function createTestDatabase({ migrated = true } = {}): Promise<TestDatabase> {
  const name = `najimi_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} template template0 encoding 'UTF8'`);
  const url = urlOf(name);
  const db = openDatabase(url);
  if (migrated) await migrateDatabase(db);
  return {
    name,
    url,
    db,
    async drop() {
      await db.$client.end();
      await administer(`drop database ${name} with (force)`);
    },
  };
}

/** Every row of every table, also of tables added later, for tests that look for a leak. */
export async function readAllTables(db: Database): Promise<Record<string, unknown[]>> {
  const { rows: tables } = await db.$client.query<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const contents: Record<string, unknown[]> = {};
  for (const { name } of tables) {
    const { rows } = await db.$client.query<{ row: unknown }>(
      `select to_jsonb(t) as row from "${name}" t order by 1`,
    );
    contents[name] = rows.map(({ row }) => row);
  }
  return contents;
}

/** The names of the tables in which `text` occurs. */
export async function tablesHolding(db: Database, text: string): Promise<string[]> {
  return Object.entries(await readAllTables(db))
    .filter(([, rows]) => JSON.stringify(rows).includes(text))
    .map(([name]) => name);
}
