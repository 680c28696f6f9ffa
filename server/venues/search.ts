import { inArray, sql, type SQL } from 'drizzle-orm';
import {
  LOOKUP_CAP,
  MATCH_GRADES,
  NEARBY_GROUP_CAP,
  rankVenues,
  searchFor,
  type LookupSearch,
  type NearbySearch,
} from '../../domain/venueSearch';
import {
  VENUE_CATEGORIES,
  isDrinkingPlace,
  type Venue,
  type VenueQuery,
} from '../../domain/wire/venue';
import type { Queries } from '../db/database';
import { venues } from '../db/schema/venues';
import { EDGE, bigramsOf, mapLengthOf, mapPointOf, needleFor } from './searchKeys';

/** The map's scale varies a little across a circle, so the index is asked for slightly more. */
const MARGIN = 1.01;

type VenueRow = Omit<Venue, 'lat' | 'lng'> & Record<'lat' | 'lng', number | null>;

function first(count: number, where: SQL, order: SQL): SQL {
  return sql`(
    select name, reading, address, phone, lat, lng, place_id as "placeId", category
    from ${venues} where ${where} order by ${order} limit ${count})`;
}

function containing(needle: string): SQL {
  return sql`strpos(search_text, ${needle}) > 0 and bigrams @> ${sql.param(bigramsOf(needle))}`;
}

function nearbyShortlists({ from, radius, text }: NearbySearch): SQL[] {
  const centre = sql`${mapPointOf(from)}::point`;
  return [true, false].map((drinking) => {
    const group = VENUE_CATEGORIES.filter((category) => isDrinkingPlace(category) === drinking);
    return first(
      NEARBY_GROUP_CAP,
      sql`map_point <@ circle(${centre}, ${mapLengthOf(radius * MARGIN, from)})
        and ${inArray(venues.category, group)} and ${text ? containing(text) : sql`true`}`,
      sql`map_point <-> ${centre}`,
    );
  });
}

/**
 * Within a grade the rank follows distance, or else the id, and both have an index. So PostgreSQL
 * finds a rare text by its bigrams, and a common one by walking outwards until it has enough.
 */
function lookupShortlists({ from, text }: LookupSearch): SQL[] {
  return MATCH_GRADES.flatMap((grade) => {
    const matching = containing(needleFor(text, grade));
    if (!from) return first(LOOKUP_CAP, matching, sql`place_id`);
    return [
      first(
        LOOKUP_CAP,
        sql`${matching} and map_point is not null`,
        sql`map_point <-> ${mapPointOf(from)}::point`,
      ),
      first(LOOKUP_CAP, sql`${matching} and map_point is null`, sql`place_id`),
    ];
  });
}

export async function searchVenues(db: Queries, query: VenueQuery): Promise<Venue[]> {
  const search = searchFor(query);
  if (search.text.includes(EDGE)) return [];
  const shortlists = search.kind === 'nearby' ? nearbyShortlists(search) : lookupShortlists(search);
  const { rows } = await db.execute<VenueRow>(sql.join(shortlists, sql` union `));
  const found = rows.map((row) => ({
    ...row,
    lat: row.lat ?? undefined,
    lng: row.lng ?? undefined,
  }));
  return rankVenues(found, query);
}
