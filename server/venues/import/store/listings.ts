import { eq, sql } from 'drizzle-orm';
import type { Queries } from '../../../db/database';
import { venueSources } from '../../../db/schema/venues';
import type { Source } from './sources';

// Whatever adds or removes a listing notes its venue in `touched`, for `rebuildTouchedVenues`.

/** Makes the source's listings those of the incoming file, writing only the difference. */
export async function replaceListings(
  tx: Queries,
  sourceId: number,
): Promise<{ changed: boolean }> {
  const { rowCount } = await tx.execute(sql`
    with gone as (
      delete from venue_listings held
      where source_id = ${sourceId}
        and not exists (select from incoming where incoming.fingerprint = held.fingerprint)
      returning place_id
    ), come as (
      insert into venue_listings
        (source_id, place_id, fingerprint, identity, lat, lng, area, category, plot, phone, listing)
      select distinct on (fingerprint) ${sourceId}::int, place_id, incoming.*
      from incoming join placed using (identity)
      where not exists (
        select from venue_listings held
        where source_id = ${sourceId} and held.fingerprint = incoming.fingerprint)
      order by fingerprint
      returning place_id
    )
    insert into touched table gone union table come`);
  return { changed: Boolean(rowCount) };
}

export async function deleteSource(tx: Queries, sourceId: number): Promise<Source | undefined> {
  await tx.execute(sql`
    with gone as (delete from venue_listings where source_id = ${sourceId} returning place_id)
    insert into touched select distinct place_id from gone`);
  const [source] = await tx.delete(venueSources).where(eq(venueSources.id, sourceId)).returning();
  return source;
}
