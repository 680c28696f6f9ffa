import { and, count, eq, gt, lt, sql } from 'drizzle-orm';
import { byKind, type Kind } from '../../domain/records';
import type { Services } from '../context';
import { records } from '../db/schema/records';
import { users } from '../db/schema/users';
import type { Cursor } from './cursor';

export interface Page {
  cursor: Cursor;
  /** Pieces of JSON that, joined with commas, list the records. */
  lists: Record<Kind, string[]>;
}

export type Pull = (ownerId: string, after: Cursor) => Promise<Page>;

export function emptyPage(cursor: Cursor): Page {
  return { cursor, lists: byKind(() => []) };
}

/** The records after a cursor, oldest change first, up to the page's limits. None is parsed. */
export function createPull({ db, limits }: Services): Pull {
  const owner = sql.placeholder('ownerId');
  const size = sql`octet_length(${records.body})`;
  const next = db
    .select({
      kind: records.kind,
      body: records.body,
      version: records.version,
      bytesBefore:
        sql`sum(${size}) over (order by ${records.version} rows unbounded preceding) - ${size}`.as(
          'bytes_before',
        ),
    })
    .from(records)
    .where(and(eq(records.ownerId, owner), gt(records.version, sql.placeholder('position'))))
    .orderBy(records.version)
    .limit(limits.pullRecords)
    .as('next');
  // In the same statement, so that the cursor names the very state that the page was read from.
  const newest = db.select({ version: users.recordVersion }).from(users).where(eq(users.id, owner));
  const readPage = db
    .select({
      json: byKind(
        (kind) =>
          sql<string | null>`string_agg(${next.body}, ',') filter (where ${eq(next.kind, kind)})`,
      ),
      position: sql`max(${next.version})`.mapWith(Number),
      newest: sql`${newest}`.mapWith(Number),
    })
    .from(next)
    .where(lt(next.bytesBefore, limits.pullBytes))
    .having(gt(count(), 0))
    .prepare('pull');

  return async (ownerId, after) => {
    const [page] = await readPage.execute({ ownerId, position: after.position });
    if (!page) return emptyPage(after);
    const { json, ...cursor } = page;
    return { cursor, lists: byKind((kind) => (json[kind] ? [json[kind]] : [])) };
  };
}
