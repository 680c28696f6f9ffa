import { sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../../db/database';

/** How many rows are in memory at once, whatever the size of the file. */
export const BATCH_SIZE = 1000;

/** `rows`, keyed by column name, as something to select from. */
export function rowsLike(table: string, rows: readonly object[]): SQL {
  return sql`json_populate_recordset(null::${sql.identifier(table)}, ${JSON.stringify(rows)})`;
}

export async function insertRows(
  tx: Queries,
  table: string,
  rows: readonly object[],
): Promise<void> {
  if (rows.length === 0) return;
  await tx.execute(
    sql`insert into ${sql.identifier(table)} select * from ${rowsLike(table, rows)}`,
  );
}

export async function* selectInBatches<Row>(tx: Queries, query: SQL): AsyncGenerator<Row[]> {
  await tx.execute(sql`declare batches no scroll cursor for ${query}`);
  for (;;) {
    const { rows } = await tx.execute(sql.raw(`fetch ${BATCH_SIZE} from batches`));
    if (rows.length === 0) break;
    yield rows as Row[];
  }
  await tx.execute(sql`close batches`);
}
