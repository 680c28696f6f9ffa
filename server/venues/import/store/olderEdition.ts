import { sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Queries } from '../../../db/database';
import type { SourceKind } from '../listing';
import { couldBeEdition, hasSameCoverage, type FileSummary } from '../match/editions';
import { listSources, type CountedSource } from './sources';

// Venues close one by one. If this many vanish along with their whole area, or their whole
// category, the new file doesn't cover them, and says nothing about whether they are open.
const WHOLE_AREA = 3;
const WHOLE_CATEGORY = 10;

export interface Overlap {
  source: CountedSource;
  /** How many of its venues the incoming file has too. */
  shared: number;
}

async function countUncovered(tx: Queries, sourceId: number): Promise<number> {
  const isAbsentGroup = (key: SQL, minVenueCount: number): SQL => sql`${key} in (
    select ${key} from venue_listings where source_id = ${sourceId}
    group by ${key} having count(distinct place_id) >= ${minVenueCount}
    except select ${key} from incoming)`;
  const { rows } = await tx.execute<{ uncovered: number }>(sql`
    select count(distinct place_id)::int as uncovered from venue_listings
    where source_id = ${sourceId}
      and (${isAbsentGroup(sql`area`, WHOLE_AREA)} or ${isAbsentGroup(sql`category`, WHOLE_CATEGORY)})
      and not exists (select from placed where placed.place_id = venue_listings.place_id)`);
  return onlyRow(rows).uncovered;
}

/** The sources of one kind that share venues with the incoming file, the most alike first. */
export async function findOverlaps(
  tx: Queries,
  kind: SourceKind,
  file: FileSummary,
): Promise<Overlap[]> {
  const { rows } = await tx.execute<{ id: number; shared: number }>(sql`
    select id, count(distinct place_id)::int as shared
    from venue_listings join venue_sources on id = source_id
    where kind = ${kind} and place_id in (select place_id from placed) group by id`);
  const sharedWith = new Map(rows.map(({ id, shared }) => [id, shared]));
  const sources = await listSources(tx, [...sharedWith.keys()]);
  const likeness = ({ source, shared }: Overlap): number =>
    shared / (source.venues + file.venues - shared);
  const kinship = ({ source }: Overlap): number =>
    Number(source.path === file.path) + Number(source.fileName === file.fileName);
  return sources
    .map((source) => ({ source, shared: sharedWith.get(source.id) ?? 0 }))
    .sort((a, b) => kinship(b) - kinship(a) || likeness(b) - likeness(a));
}

export async function findOlderEdition(
  tx: Queries,
  overlaps: readonly Overlap[],
  file: FileSummary,
): Promise<Overlap | undefined> {
  for (const { source, shared } of overlaps) {
    if (!couldBeEdition(source, file, shared)) continue;
    const uncovered = await countUncovered(tx, source.id);
    if (hasSameCoverage(source, file, shared, uncovered)) return { source, shared };
  }
  return undefined;
}
