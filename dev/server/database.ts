import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { openDatabase, type Database } from '../../server/db/database';
import { migrateDatabase } from '../../server/db/migrate';
import { ANOTHER_ADDRESS, databaseRemedy, remedy } from './remedy';

const NO_SUCH_DATABASE = '3D000';
const CONNECT_TIMEOUT_MS = 10_000;
/** The table marks a database as one for development; its row, that seeding ran to the end. */
const MARK = 'dev.seeded';

async function runOnce(url: URL, statement: string): Promise<void> {
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createIfMissing(url: URL): Promise<void> {
  try {
    await runOnce(url, 'select');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    const name = escapeIdentifier(decodeURI(url.pathname.slice(1)));
    await runOnce(
      Object.assign(new URL(url), { pathname: 'postgres' }),
      `create database ${name} template template0 encoding 'UTF8'`,
    );
  }
}

async function holds(db: Database, query: string): Promise<boolean> {
  return (await db.$client.query(`${query} limit 1`)).rows.length > 0;
}

const hasTable = (db: Database, table: string): Promise<boolean> =>
  holds(db, `select where to_regclass('${table}') is not null`);

/** Marks the database as one for development, unless it has accounts from elsewhere. */
async function claim(db: Database): Promise<boolean> {
  if (await hasTable(db, MARK)) return true;
  if ((await hasTable(db, 'users')) && (await holds(db, 'select from users'))) return false;
  await db.$client.query(`create schema if not exists dev; create table ${MARK} ()`);
  return true;
}

/** Creates the database if need be and migrates it, or refuses it without changing anything. */
export async function openDevDatabase(address: string): Promise<Database> {
  const url = new URL(address);
  const db = openDatabase(address);
  const claimed = await createIfMissing(url)
    .then(() => claim(db))
    .catch((error: unknown) => Promise.reject(databaseRemedy(error, url)));
  if (!claimed) {
    throw remedy(
      `The database "${url.pathname.slice(1)}" has accounts, but npm run dev didn't seed it.`,
      'It has been left untouched, since the dev server shows every sign-in code.',
      'Name another database, and it will be created:',
      ANOTHER_ADDRESS,
    );
  }
  await migrateDatabase(db);
  return db;
}

/** A seed that was interrupted runs again, so it must be safe to repeat. */
export async function seedOnce(db: Database, seed: () => Promise<void>): Promise<void> {
  if (await holds(db, `select from ${MARK}`)) return;
  await seed();
  await db.$client.query(`insert into ${MARK} default values`);
}
