import { millisecondsInDay } from 'date-fns/constants';
import { isAlive, livingHome } from './alive';
import type { Book } from './book/book';
import type { Edit } from './edits';
import { createDetachPatch, shownValues } from './published';
import { RESTORE_DAYS, isPurged } from './purge';
import { MAX_ID_LIST, type Friend, type Kind, type MergeKind, type Shop } from './records';
import { compareText } from './text';

export interface DeletedRecord {
  kind: MergeKind;
  id: string;
  name: string;
  deletedAt: string;
  daysLeft: number;
  /** The name of the record it was merged into, if that is how it went. */
  mergedInto?: string;
}

/** These marks are always written together, so that they win or lose together. */
export const NOT_DELETED = {
  deletedAt: undefined,
  mergedInto: undefined,
  carried: undefined,
  deletedWith: undefined,
  dropsEncounters: undefined,
} as const;

function tableOf(book: Book, kind: MergeKind): ReadonlyMap<string, Friend | Shop> {
  return book.tables.records[kind];
}

function nameOf(record: Friend | Shop): string {
  return 'name' in record ? record.name : shownValues(record).nickname;
}

export function deletionEdit(
  book: Book,
  kind: Kind,
  id: string,
  now: number,
  dropsEncounters?: boolean,
): Edit {
  const deletedAt = new Date(now).toISOString();
  if (kind === 'staff' || kind === 'encounters') return { kind, id, patch: { deletedAt } };
  const sources = book.tables
    .sourcesOf(id)
    .filter((source) => tableOf(book, kind).get(source)?.mergedInto === id);
  const deletedWith = sources.length > 0 ? sources.slice(-MAX_ID_LIST) : undefined;
  const patch = { ...NOT_DELETED, deletedAt, deletedWith, dropsEncounters };
  return { kind, id, patch };
}

export function restoreEdits(book: Book, kind: Kind, id: string): Edit[] {
  if (kind === 'staff' || kind === 'encounters')
    return [{ kind, id, patch: { deletedAt: undefined } }];
  const { records, encountersOf, staffOf } = book.tables;
  const table = tableOf(book, kind);
  const record = table.get(id);
  if (!record || isAlive(record, records) || isPurged(record)) return [];

  // A record that lives although it is marked as merged would fold into the restored one.
  const home = livingHome(table, id);
  const survivors = [...table.values()].filter(
    (other) =>
      other.mergedInto && (other === home || other.mergedInto === id) && isAlive(other, records),
  );
  return [
    // The server may have purged these while this phone was away, so they are sent again.
    ...encountersOf(id).map((encounter): Edit => ({
      kind: 'encounters',
      id: encounter.id,
      patch: {},
    })),
    ...staffOf(id).map((staff): Edit => ({ kind: 'staff', id: staff.id, patch: {} })),
    ...[...survivors, record].map((restored): Edit => ({
      kind,
      id: restored.id,
      patch: NOT_DELETED,
    })),
    ...takeLinkBack(records.friends.get(id), home && records.friends.get(home.id)),
  ];
}

/** A friend merged by mistake leaves with the link that they brought. */
function takeLinkBack(source: Friend | undefined, target: Friend | undefined): Edit[] {
  if (!source?.linkedProfileId || source.linkedProfileId !== target?.linkedProfileId) return [];
  return [{ kind: 'friends', id: target.id, patch: createDetachPatch(target) }];
}

/** The friends and shops that can still be restored, the latest first. */
export function recentlyDeleted(book: Book, now: number): DeletedRecord[] {
  const found: DeletedRecord[] = [];
  for (const kind of ['friends', 'shops'] as const) {
    const table = tableOf(book, kind);
    for (const record of table.values()) {
      const { id, deletedAt } = record;
      if (!deletedAt || isPurged(record)) continue;
      const home = livingHome(table, id);
      const daysLeft =
        RESTORE_DAYS - Math.max(0, Math.floor((now - Date.parse(deletedAt)) / millisecondsInDay));
      if (home === record || daysLeft <= 0) continue;
      found.push({
        kind,
        id,
        name: nameOf(record),
        deletedAt,
        daysLeft,
        mergedInto: home && nameOf(home),
      });
    }
  }
  return found.sort((a, b) => compareText(b.deletedAt, a.deletedAt));
}
