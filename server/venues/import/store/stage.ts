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
  /** Unknown if no row was kept. */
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

/** Copies a file's listings into the temporary table `incoming`. */
export async function stageListings(tx: Queries, file: AsyncIterable<Entry[]>): Promise<Staged> {
  await tx.execute(sql`
    create temp table incoming on commit drop as
    select fingerprint, identity, lat, lng, area, category, plot, phone, listing
    from venue_listings with no data`);

  const staged: Staged = {
    kept: 0,
    skipped: new Tally(),
    warnings: [],
    credits: new CreditFinder(),
  };
  const rows: object[] = [];
  for await (const entries of file) {
    for (const entry of entries) {
      count(staged, entry);
      if ('listing' in entry) rows.push(rowOf(entry.listing));
    }
    if (rows.length >= BATCH_SIZE) await insertRows(tx, 'incoming', rows.splice(0));
  }
  await insertRows(tx, 'incoming', rows);
  await tx.execute(sql`analyze incoming`);
  return staged;
}
