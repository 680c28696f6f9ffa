import { countDistinct, desc, eq, getTableColumns, inArray } from 'drizzle-orm';
import { onlyRow, type Queries } from '../../../db/database';
import { venueListings, venueSources } from '../../../db/schema/venues';

export type Source = typeof venueSources.$inferSelect;
export type CountedSource = Source & { venues: number };

export function listSources(db: Queries, ids?: number[]): Promise<CountedSource[]> {
  return db
    .select({ ...getTableColumns(venueSources), venues: countDistinct(venueListings.placeId) })
    .from(venueSources)
    .leftJoin(venueListings, eq(venueListings.sourceId, venueSources.id))
    .where(ids && inArray(venueSources.id, ids))
    .groupBy(venueSources.id)
    .orderBy(venueSources.id);
}

/** The source that a file at `path` last added or changed. */
export async function lastSourceAt(db: Queries, path: string): Promise<Source | undefined> {
  const [source] = await db
    .select()
    .from(venueSources)
    .where(eq(venueSources.path, path))
    .orderBy(desc(venueSources.changedAt))
    .limit(1);
  return source;
}

export async function addSource(
  db: Queries,
  { kind, fileName, path, credit, licence, changedAt }: typeof venueSources.$inferInsert,
): Promise<Source> {
  return onlyRow(
    await db
      .insert(venueSources)
      .values({ kind, fileName, path, credit, licence, changedAt })
      .returning(),
  );
}

export async function updateSource(
  db: Queries,
  id: number,
  change: Partial<Omit<Source, 'id'>>,
): Promise<Source> {
  return onlyRow(
    await db.update(venueSources).set(change).where(eq(venueSources.id, id)).returning(),
  );
}
