import { sql } from 'drizzle-orm';
import { positionOf } from '../../../../domain/geo';
import type { Venue } from '../../../../domain/wire/venue';
import { inTransaction, onlyRow, type Database, type Queries } from '../../../db/database';
import { bigramsOf, mapPointOf, searchTextOf } from '../../searchKeys';
import type { Listing } from '../listing';
import { bestOf } from '../match/bestOf';
import { rowsLike, selectInBatches } from './batches';

export type VenueChanges = Record<'added' | 'updated' | 'removed', number>;

/** One transaction, which other imports wait for and searches don't. */
export function changingVenues<T>(db: Database, work: (tx: Queries) => Promise<T>): Promise<T> {
  return inTransaction(db, async (tx) => {
    await tx.execute(sql`
      select pg_advisory_xact_lock(hashtext('najimi venues'));
      set local jit = off;
      set local work_mem = '32MB';
      set local gin_pending_list_limit = '32MB';
      set local cursor_tuple_fraction = 1;
      create temp table touched (place_id uuid) on commit drop`);
    return work(tx);
  });
}

function rowOf({ placeId, ...details }: Venue): object {
  const position = positionOf(details);
  const searchText = searchTextOf(details.name, details.reading);
  return Object.assign(details, {
    place_id: placeId,
    map_point: position && mapPointOf(position),
    search_text: searchText,
    bigrams: `{${bigramsOf(searchText).join()}}`,
  });
}

export async function saveVenues(
  db: Queries,
  venues: readonly Venue[],
): Promise<Omit<VenueChanges, 'removed'>> {
  // A row's xmax is zero if it was inserted rather than updated.
  const { rows } = await db.execute<Omit<VenueChanges, 'removed'>>(sql`
    with saved as (
      insert into venues as held select * from ${rowsLike('venues', venues.map(rowOf))}
      on conflict (place_id) do update set
        name = excluded.name, reading = excluded.reading, category = excluded.category,
        address = excluded.address, phone = excluded.phone,
        lat = excluded.lat, lng = excluded.lng, map_point = excluded.map_point,
        search_text = excluded.search_text, bigrams = excluded.bigrams
      where held::text <> excluded::text
      returning xmax = 0 as is_new
    )
    select count(*) filter (where is_new)::int as added,
      count(*) filter (where not is_new)::int as updated
    from saved`);
  return onlyRow(rows);
}

/** Works each venue in `touched` out again from its listings, and removes those that have none. */
export async function rebuildTouchedVenues(
  tx: Queries,
  onSaved?: (share: number) => void,
): Promise<VenueChanges> {
  const { rows } = await tx.execute<{ total: number }>(
    sql`select count(*)::int as total from touched`,
  );
  const { total } = onlyRow(rows);
  const changes = { added: 0, updated: 0, removed: 0 };
  if (total === 0) return changes;

  await tx.execute(sql`analyze touched, venue_listings`);
  const { rowCount } = await tx.execute(sql`
    delete from venues where place_id in (table touched)
      and not exists (select from venue_listings where venue_listings.place_id = venues.place_id)`);
  changes.removed = rowCount ?? 0;

  // Listings go by content, so that which one wins doesn't depend on which came first. Venues go by
  // area, so that a nearby search finds them on a few pages.
  const listed = sql`
    select place_id as "placeId", json_agg(listing order by fingerprint) as listings
    from venue_listings where place_id in (table touched)
    group by place_id order by min(area collate "C")`;
  let done = changes.removed;
  for await (const batch of selectInBatches<{ placeId: string; listings: [Listing] }>(tx, listed)) {
    const saved = await saveVenues(
      tx,
      batch.map(({ placeId, listings }) => ({ placeId, ...bestOf(listings) })),
    );
    changes.added += saved.added;
    changes.updated += saved.updated;
    done += batch.length;
    onSaved?.(done / total);
  }
  // Searches are slow until both have been done, which autovacuum might leave for minutes.
  await tx.execute(sql`select gin_clean_pending_list('venues_bigrams'); analyze venues`);
  return changes;
}
