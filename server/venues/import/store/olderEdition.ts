import { sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Queries } from '../../../db/database';
import type { SourceKind } from '../listing';
import { couldBeEdition, type FileSummary } from '../match/editions';
import { listSources, type CountedSource } from './sources';

// Venues close one by one. If this many vanish along with their whole area, or their whole
// category, the new file doesn't cover them, and says nothing about whether they are open.
const WHOLE_AREA = 3;
const WHOLE_CATEGORY = 10;
/** A file that leaves more of a source uncovered than this is another extract, not an edition. */
const MOST_UNCOVERED = 0.05;

export interface Overlap {
  source: CountedSource;
  /** How many of its venues the incoming file has too. */
  shared: number;
}

export interface OlderEdition extends Overlap {
  /** How many of its venues lie outside what the incoming file covers. */
  uncovered: number;
}

/** A condition on `venue_listings`: those of the source that the incoming file doesn't cover. */
export function uncoveredIn(sourceId: number): SQL {
  const vanished = (key: SQL, fewest: number): SQL => sql`${key} in (
    select ${key} from venue_listings where source_id = ${sourceId}
    group by ${key} having count(distinct place_id) >= ${fewest}
    except select ${key} from incoming)`;
  return sql`source_id = ${sourceId}
    and (${vanished(sql`area`, WHOLE_AREA)} or ${vanished(sql`category`, WHOLE_CATEGORY)})
    and not exists (select from placed where placed.place_id = venue_listings.place_id)`;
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
): Promise<OlderEdition | undefined> {
  for (const { source, shared } of overlaps) {
    if (!couldBeEdition(source, file, shared)) continue;
    const { rows } = await tx.execute<{ uncovered: number }>(sql`
      select count(distinct place_id)::int as uncovered from venue_listings
      where ${uncoveredIn(source.id)}`);
    const { uncovered } = onlyRow(rows);
    if (uncovered <= source.venues * MOST_UNCOVERED) return { source, shared, uncovered };
  }
  return undefined;
}
