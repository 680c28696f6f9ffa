import { sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../../db/database';
import type { Listing } from '../listing';
import { doubtBetween, type Candidate } from '../match/likeness';
import { nameFormsOf, nameKeysOf } from '../match/names';
import { neighbourFinder, type Located } from '../match/neighbours';
import { insertRows, selectInBatches } from './batches';

interface Swept extends Located {
  identity: string;
  /** Null for a listing of the incoming file. */
  placeId: string | null;
  plot: string;
  listing: Listing;
}

/** The incoming listings, and those of the venues that the file has not yet laid claim to. */
const CONTENDERS = sql`(
  select identity, null::uuid as "placeId", lat, lng, plot, phone, listing from incoming
  union all
  select identity, place_id, lat, lng, plot, phone, listing from venue_listings held
  where not exists (select from placed where placed.place_id = held.place_id)
) contenders`;

/** On a grid whose cells, anywhere in Japan, are wider than the farthest match. */
const BY_POSITION = sql`
  select identity, "placeId", plot, listing, floor(lat / 0.002) as row, floor(lng / 0.003) as column
  from ${CONTENDERS}
  where (floor(lat * 100), floor(lng * 100)) in (
    select y + dy, x + dx
    from (select distinct floor(lat * 100) as y, floor(lng * 100) as x from incoming) squares,
      generate_series(-1, 1) dy, generate_series(-1, 1) dx)
  order by lat`;

/** A listing with no position is compared with those that share its plot, or its phone. */
function bySharing(key: SQL): SQL {
  return sql`
    select identity, "placeId", plot, listing,
      2 * dense_rank() over (order by ${key} collate "C")::int as row, 0 as column
    from ${CONTENDERS}
    where ${key} in (
      select ${key} from ${CONTENDERS} where lat is null and ${key} <> ''
      intersect select ${key} from incoming)
    order by row`;
}

async function sweep(tx: Queries, query: SQL): Promise<void> {
  const neighboursOf = neighbourFinder<Swept & Candidate>();
  for await (const rows of selectInBatches<Swept>(tx, query)) {
    const repeats: object[] = [];
    const matches: object[] = [];
    for (const row of rows) {
      const one = Object.assign(row, { forms: nameFormsOf(row.listing) });
      for (const other of neighboursOf(one, nameKeysOf(one.forms))) {
        if ((one.placeId && other.placeId) || one.identity === other.identity) continue;
        const placeId = one.placeId ?? other.placeId;
        const doubt = doubtBetween(one, other, !placeId);
        if (doubt === undefined) continue;
        const [low, high] = [one.identity, other.identity].sort();
        const { identity } = one.placeId ? other : one;
        if (placeId) matches.push({ identity, place_id: placeId, doubt, pair: `${low}${high}` });
        else repeats.push({ one: low, other: high }, { one: high, other: low });
      }
    }
    await insertRows(tx, 'repeats', repeats);
    await insertRows(tx, 'matches', matches);
  }
}

/**
 * Fills two temporary tables: `repeats`, the pairs of incoming listings that are one venue, each
 * both ways round; and `matches`, the venues already held that an incoming listing could be.
 */
export async function findPairs(tx: Queries): Promise<void> {
  await tx.execute(sql`
    create temp table repeats (one uuid, other uuid) on commit drop;
    create temp table matches (identity uuid, place_id uuid, doubt float8, pair text collate "C")
      on commit drop`);
  for (const query of [BY_POSITION, bySharing(sql`plot`), bySharing(sql`phone`)]) {
    await sweep(tx, query);
  }
  await tx.execute(sql`analyze repeats, matches`);
}
