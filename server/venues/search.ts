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
import { onlyRow, type Queries } from '../db/database';
import { venues } from '../db/schema/venues';
import { EDGE, bigramsOf, mapLengthOf, mapPointOf, needleFor } from './searchKeys';

/** The map's scale varies a little across a circle, so the index is asked for slightly more. */
const MARGIN = 1.01;
// Together, about 5,000 venues.
const SAMPLE_PERCENT = 0.16;
const COMMON_IN_SAMPLE = 8;

type VenueRow = Omit<Venue, 'lat' | 'lng'> & Record<'lat' | 'lng', number | null>;

function first(count: number, where: SQL, order: SQL): SQL {
  return sql`(
    select name, reading, address, phone, lat, lng, place_id as "placeId", category
    from ${venues} where ${where} order by ${order} limit ${count})`;
}

/**
 * A condition for each needle. A rare one is found by its bigrams. A common one is found sooner by
 * walking outwards until there are enough, so its bigrams are left out. PostgreSQL can't tell which
 * is which, as it takes the bigrams of 居酒屋 to be independent; a small sample can.
 */
async function conditionsFor(db: Queries, needles: string[]): Promise<SQL[]> {
  const contains = (needle: string): SQL => sql`strpos(search_text, ${needle}) > 0`;
  const counts = needles.map((needle) => sql`count(*) filter (where ${contains(needle)})::int`);
  const { rows } = await db.execute<{ hits: number[] }>(sql`
    select array[${sql.join(counts, sql`, `)}] as hits
    from ${venues} tablesample system (${SAMPLE_PERCENT}) repeatable (0)`);
  const { hits } = onlyRow(rows);
  return needles.map((needle, index) =>
    (hits[index] ?? 0) >= COMMON_IN_SAMPLE
      ? contains(needle)
      : sql`${contains(needle)} and bigrams @> ${sql.param(bigramsOf(needle))}`,
  );
}

async function nearbyShortlists(db: Queries, { from, radius, text }: NearbySearch): Promise<SQL[]> {
  const [matching = sql`true`] = text ? await conditionsFor(db, [text]) : [];
  const centre = sql`${mapPointOf(from)}::point`;
  return [true, false].map((drinking) => {
    const group = VENUE_CATEGORIES.filter((category) => isDrinkingPlace(category) === drinking);
    return first(
      NEARBY_GROUP_CAP,
      sql`map_point <@ circle(${centre}, ${mapLengthOf(radius * MARGIN, from)})
        and ${inArray(venues.category, group)} and ${matching}`,
      sql`map_point <-> ${centre}`,
    );
  });
}

/** Within a grade the rank follows distance, or else the id, so the first of each are enough. */
async function lookupShortlists(db: Queries, { from, text }: LookupSearch): Promise<SQL[]> {
  const needles = MATCH_GRADES.map((grade) => needleFor(text, grade));
  return (await conditionsFor(db, needles)).flatMap((matching) => {
    if (!from) return first(LOOKUP_CAP, matching, sql`place_id`);
    return [
      first(
        LOOKUP_CAP,
        sql`${matching} and lat is not null`,
        sql`map_point <-> ${mapPointOf(from)}::point`,
      ),
      first(LOOKUP_CAP, sql`${matching} and lat is null`, sql`place_id`),
    ];
  });
}

export async function searchVenues(db: Queries, query: VenueQuery): Promise<Venue[]> {
  const search = searchFor(query);
  if (search.text.includes(EDGE)) return [];
  const shortlists = await (search.kind === 'nearby'
    ? nearbyShortlists(db, search)
    : lookupShortlists(db, search));
  const { rows } = await db.execute<VenueRow>(sql.join(shortlists, sql` union `));
  const found = rows.map((row) => ({
    ...row,
    lat: row.lat ?? undefined,
    lng: row.lng ?? undefined,
  }));
  return rankVenues(found, query);
}
