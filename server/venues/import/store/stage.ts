import { sql } from 'drizzle-orm';
import type { Queries } from '../../../db/database';
import { CreditFinder } from '../credit';
import {
  fingerprintOf,
  identityOf,
  type Listing,
  type SkipReason,
  type SourceKind,
} from '../listing';
import type { Entry } from '../read/entry';
import { Tally } from '../tally';
import { municipalityOf, plotOf } from '../tidy/address';
import { BATCH_SIZE, insertRows } from './batches';

export interface Warning {
  text: string;
  rows: number;
  firstLine: number;
}

export interface Staged {
  kind?: SourceKind;
  kept: number;
  skipped: Tally<SkipReason>;
  warnings: Warning[];
  credits: CreditFinder;
}

/** The ground that a listing shows its file to cover: a municipality, or a square kilometre. */
function areaOf({ kind, address, lat, lng }: Listing): string {
  return kind === 'licence' ? municipalityOf(address) : `${lat?.toFixed(2)},${lng?.toFixed(2)}`;
}

function rowOf(listing: Listing): object {
  const { lat, lng, category, phone } = listing;
  return {
    fingerprint: fingerprintOf(listing),
    identity: identityOf(listing),
    lat,
    lng,
    area: areaOf(listing),
    category,
    plot: plotOf(listing.address),
    phone,
    listing,
  };
}

function count(staged: Staged, entry: Entry): void {
  if ('skipped' in entry) return staged.skipped.add(entry.skipped);
  staged.kept++;
  staged.kind = entry.listing.kind;
  staged.credits.note(entry.publisher);
  if (!entry.warning) return;
  const { text, line } = entry.warning;
  const known = staged.warnings.find((warning) => warning.text === text);
  if (known) known.rows++;
  else staged.warnings.push({ text, rows: 1, firstLine: line });
}

/** Whoever is licensed to sell both meat and fish is a supermarket, unless it is also a bar. */
async function dropStoreCounters(tx: Queries): Promise<number> {
  await tx.execute(sql`analyze incoming, stores`);
  const { rowCount } = await tx.execute(sql`
    delete from incoming where category in ('restaurant', 'cafe') and identity in (
      select identity from stores group by identity
      having bool_or(sign = 'store') or count(distinct sign) > 1)`);
  return rowCount ?? 0;
}

/** Copies a file's listings into the temporary table `incoming`. */
export async function stageListings(tx: Queries, file: AsyncIterable<Entry[]>): Promise<Staged> {
  await tx.execute(sql`
    create temp table incoming on commit drop as
    select fingerprint, identity, lat, lng, area, category, plot, phone, listing
    from venue_listings with no data;
    create temp table stores (identity uuid, sign text) on commit drop`);

  const staged: Staged = {
    kept: 0,
    skipped: new Tally(),
    warnings: [],
    credits: new CreditFinder(),
  };
  const rows: object[] = [];
  const stores: object[] = [];
  async function flush(): Promise<void> {
    await insertRows(tx, 'incoming', rows.splice(0));
    await insertRows(tx, 'stores', stores.splice(0));
  }
  for await (const entries of file) {
    for (const entry of entries) {
      count(staged, entry);
      if ('listing' in entry) rows.push(rowOf(entry.listing));
      else if (entry.store)
        stores.push({ identity: identityOf(entry.store.premises), sign: entry.store.sign });
    }
    if (rows.length + stores.length >= BATCH_SIZE) await flush();
  }
  await flush();

  const counters = await dropStoreCounters(tx);
  staged.kept -= counters;
  staged.skipped.add('not a place to eat or drink', counters);
  return staged;
}
