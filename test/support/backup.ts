import { sql } from 'drizzle-orm';
import { inTransaction, type Database } from '../../server/db/database';
import { readAllTables } from './database';

/** Copies every table but the venues', and gives the function that puts the copy back. */
export async function backUp(db: Database): Promise<() => Promise<void>> {
  const tables = Object.entries(await readAllTables(db)).filter(
    ([name]) => !name.startsWith('venue'),
  );
  const inserts = tables.map(([name, rows]) => {
    const table = sql.identifier(name);
    return sql`${sql.identifier(`restored_${name}`)} as (
      insert into ${table} select * from jsonb_populate_recordset(null::${table}, ${JSON.stringify(rows)}))`;
  });
  return () =>
    inTransaction(db, async (tx) => {
      for (const [name] of tables) await tx.execute(sql`delete from ${sql.identifier(name)}`);
      // As one statement, so that foreign keys are checked once every row is back.
      await tx.execute(sql`with ${sql.join(inserts, sql`, `)} select`);
    });
}
