import type { Book } from './book/book';
import { checkRecord } from './checkRecord';
import { edit, type Patch } from './reconcile';
import type { Encounter, Kind, RecordOf } from './records';
import { sameValue } from './text';

export interface EditOf<K extends Kind> {
  kind: K;
  id: string;
  /** For an id that is new, the whole record. An empty patch sends the record again as it is. */
  patch: Patch<K>;
  /** The time to stamp it with, if it passes on an earlier edit and must not beat a later one. */
  at?: number;
}

/** A list of edits is stored in order, and the app may be killed between any two. */
export type Edit = { [K in Kind]: EditOf<K> }[Kind];

/** Where and on which night someone was met. */
export interface Meeting {
  shopId: string;
  date: string;
}

/** The record that an edit leaves. Throws if the server would refuse it. */
export function applyEdit<K extends Kind>(
  { kind, id, patch, at }: EditOf<K>,
  current: RecordOf[K] | undefined,
  now: number,
): RecordOf[K] {
  const createdAt = new Date(now).toISOString();
  const edited = current
    ? edit(kind, current, patch, at ?? now)
    : { ...patch, id, createdAt, updatedAt: createdAt };
  const { record, problem } = checkRecord(kind, edited);
  if (!record) throw new RangeError(problem);
  return record;
}

/** Only what the user changed is stamped, so an edit that synced in meanwhile isn't undone. */
export function changedFields<T extends object>(before: T, after: T): Partial<T> {
  const fields = Object.keys({ ...before, ...after }) as (keyof T)[];
  const changed: Partial<T> = {};
  for (const field of fields)
    if (!sameValue(before[field], after[field])) changed[field] = after[field];
  return changed;
}

export function encounterAt(
  book: Book,
  personId: string,
  { shopId, date }: Meeting,
): Encounter | undefined {
  const place = book.shop(shopId)?.id ?? shopId;
  return book
    .visitsOf(personId)
    .find(
      ({ encounter, shop }) => encounter.date === date && (shop?.id ?? encounter.shopId) === place,
    )?.encounter;
}

/** Logs a meeting once per shop and night. */
export function meetingEdits(
  book: Book,
  friendId: string,
  meeting: Meeting | undefined,
  newId: string,
): Edit[] {
  if (!meeting || encounterAt(book, friendId, meeting)) return [];
  return [{ kind: 'encounters', id: newId, patch: { friendId, ...meeting } }];
}
