import { sql } from 'drizzle-orm';
import { onlyRow, type Queries } from '../../../db/database';
import { findPairs } from './pairs';

const UNPLACED = sql`
  select identity from incoming
  where not exists (select from placed where placed.identity = incoming.identity)`;

/** Fills `leaders`: for each listing that the file repeats, the lowest identity among its repeats. */
async function electLeaders(tx: Queries): Promise<void> {
  await tx.execute(sql`
    create temp table leaders on commit drop as
    select one as identity, one as leader from repeats group by one;
    analyze leaders`);
  const lower = sql`
    update leaders set leader = lowest.leader
    from (
      select distinct on (one) one, leader
      from repeats join leaders on identity = other order by one, leader) lowest
    where identity = one and lowest.leader < leaders.leader`;
  while ((await tx.execute(lower)).rowCount);
}

/**
 * Fills `joined`: the venue that a leader, with its repeats, becomes part of. Pairs that are each
 * other's best match are taken first, so two branches never share a venue, and the same pairs
 * result whichever side was imported first.
 */
async function joinVenues(tx: Queries): Promise<void> {
  await tx.execute(sql`
    create temp table joined on commit drop as
    select distinct on (leader) leader, place_id
    from leaders join placed using (identity) order by leader, place_id;
    update matches set identity = leader from leaders where leaders.identity = matches.identity`);
  const takeMutualBest = sql`
    insert into joined
    select identity, place_id from (
      select identity, place_id,
        rank() over (partition by identity order by doubt, pair) as for_listing,
        rank() over (partition by place_id order by doubt, pair) as for_venue
      from matches) ranked
    where for_listing = 1 and for_venue = 1 group by identity, place_id`;
  do {
    await tx.execute(sql`
      analyze joined;
      delete from matches using joined where matches.identity = joined.leader;
      delete from matches using joined where matches.place_id = joined.place_id`);
  } while ((await tx.execute(takeMutualBest)).rowCount);
}

/**
 * Fills the temporary table `placed` with the venue of each incoming identity, and counts the venues.
 * A listing stays with the venue it has, and two venues are never joined, so no `placeId` changes.
 * A new venue takes the identity of its first listing as its id.
 */
export async function placeListings(tx: Queries): Promise<number> {
  await tx.execute(sql`
    create temp table placed on commit drop as
    select distinct identity, place_id from venue_listings
    where identity in (select identity from incoming);
    analyze placed`);

  if ((await tx.execute(sql`${UNPLACED} limit 1`)).rowCount) {
    await findPairs(tx);
    await electLeaders(tx);
    await joinVenues(tx);
    await tx.execute(sql`
      insert into placed
      select distinct identity, coalesce(joined.place_id, leaders.leader, identity)
      from (${UNPLACED}) unplaced
      left join leaders using (identity)
      left join joined on joined.leader = coalesce(leaders.leader, identity);
      analyze placed`);
  }
  const { rows } = await tx.execute<{ venues: number }>(
    sql`select count(distinct place_id)::int as venues from placed`,
  );
  return onlyRow(rows).venues;
}
