import { basename } from 'node:path';
import type { Services } from '../../context';
import type { Database } from '../../db/database';
import type { Credit } from './credit';
import { readVenueFile } from './read/file';
import { deleteSource, replaceListings } from './store/listings';
import { findOlderEdition, findOverlaps, type Overlap } from './store/olderEdition';
import { placeListings } from './store/place';
import { addSource, lastSourceAt, updateSource, type Source } from './store/sources';
import { stageListings, type Staged } from './store/stage';
import { changingVenues, rebuildTouchedVenues, type VenueChanges } from './store/venues';

export type Step = 'reading' | 'matching' | 'saving';

export interface ImportOptions {
  encoding?: string;
  /** Replaces the credit worked out from the file, for later editions too. */
  credit?: Partial<Credit>;
  onProgress?: (step: Step, share?: number) => void;
}

export interface ImportReport extends VenueChanges, Pick<Staged, 'skipped' | 'warnings'> {
  /** How many venues the file lists. */
  venues: number;
  /** Left out if it lists none. */
  source?: Source;
  isCreditAssumed?: boolean;
  replaced?: Overlap;
  /** What was imported from the same path before, if this is not its edition. */
  overwritten?: Source;
  /** The other sources of its kind whose venues it mostly has. */
  overlaps: Overlap[];
}

/** Imports all of a file or, throwing `BadFile`, none of it. */
export function importFile(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  path: string,
  { encoding, credit = {}, onProgress }: ImportOptions = {},
): Promise<ImportReport> {
  return changingVenues(db, async (tx) => {
    const entries = readVenueFile(path, {
      encoding,
      onRead: (share) => onProgress?.('reading', share),
    });
    const { kind, kept, skipped, warnings, credits } = await stageListings(tx, entries);
    const overwritten = await lastSourceAt(tx, path);
    if (!kind || kept === 0) {
      const none = { venues: 0, added: 0, updated: 0, removed: 0 };
      return { ...none, skipped, warnings, overwritten, overlaps: [] };
    }

    onProgress?.('matching');
    const file = { fileName: basename(path), path, venues: await placeListings(tx) };
    const { fileName, venues } = file;
    skipped.add('repeats another row', kept - venues);
    const overlaps = await findOverlaps(tx, kind, file);
    const replaced = await findOlderEdition(tx, overlaps, file);

    onProgress?.('saving', 0);
    const changedAt = new Date(clock.now());
    const { text, licence } = credits.creditFor(fileName);
    const { id } =
      replaced?.source ??
      (await addSource(tx, { kind, fileName, path, credit: text, licence, changedAt }));
    const { changed } = await replaceListings(tx, id);
    const source = await updateSource(tx, id, {
      fileName,
      path,
      credit: credit.text,
      licence: credit.licence,
      ...(changed && { changedAt }),
    });

    return {
      ...(await rebuildTouchedVenues(tx, (share) => onProgress?.('saving', share))),
      venues,
      skipped,
      warnings,
      source,
      isCreditAssumed:
        credits.isAssumed &&
        !credit.licence &&
        source.credit === text &&
        source.licence === licence,
      replaced,
      overwritten: replaced ? undefined : overwritten,
      overlaps: overlaps.filter(
        ({ source: other, shared }) =>
          other.id !== id && other.path !== path && shared * 2 >= other.venues,
      ),
    };
  });
}

/** Removes a source, with the venues that no other has. */
export function removeSource(db: Database, id: number): Promise<VenueChanges & { source: Source }> {
  return changingVenues(db, async (tx) => {
    const source = await deleteSource(tx, id);
    if (!source) throw new Error(`There is no source ${id}. --list shows the sources.`);
    return { ...(await rebuildTouchedVenues(tx)), source };
  });
}
