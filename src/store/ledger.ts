import { z } from 'zod';
import { isPurged } from '../../domain/purge';
import { reconcile } from '../../domain/reconcile';
import { recordSchemas, type Kind, type RecordOf } from '../../domain/records';
import { sameValue } from '../../domain/text';
import type { Rejection } from '../../domain/wire/sync';
import type { Shelf } from './storage/shelf';

const BUCKET_SIZES: Record<Kind, number> = { friends: 32, shops: 32, staff: 64, encounters: 96 };

/** The marks share a stored value with their record, so they can't be torn apart. */
export interface Entry<T> {
  record: T;
  unsent?: boolean;
  /** The code that the server last refused this unsent version with. */
  refused?: string;
}

/** The stored records of one kind, and which of them the server has yet to take. */
export interface Ledger<T> {
  unsent: ReadonlyMap<string, Entry<T>>;
  save(records: readonly T[]): Promise<void>;
  receive(records: readonly T[]): Promise<void>;
  /** Marks what was pushed as sent or refused, unless it has been edited since. */
  settle(pushed: readonly T[], pulled: readonly T[], rejected: readonly Rejection[]): Promise<void>;
  resendAll(): Promise<void>;
}

/** `onChanged` hears of each new version once it is on disk, starting with all that are stored. */
export async function openLedger<K extends Kind>(
  shelf: Shelf,
  kind: K,
  onChanged: (records: RecordOf[K][]) => void,
): Promise<Ledger<RecordOf[K]>> {
  type T = RecordOf[K];
  const recordSchema: z.ZodType<T> = recordSchemas[kind];
  const stored = await shelf.collection<Entry<T>>({
    name: kind,
    schema: z.object({
      record: recordSchema,
      unsent: z.boolean().optional(),
      refused: z.string().optional(),
    }),
    bucketSize: BUCKET_SIZES[kind],
    idOf: ({ record }) => record.id,
    combine: (a, b) => ({
      record: reconcile(kind, a.record, b.record),
      unsent: a.unsent ?? b.unsent,
    }),
  });
  const unsent = new Map<string, Entry<T>>();

  function noteMarks(entries: readonly Entry<T>[]): void {
    for (const entry of entries) {
      if (entry.unsent) unsent.set(entry.record.id, entry);
      else unsent.delete(entry.record.id);
    }
  }

  function noteVersions(entries: readonly Entry<T>[]): void {
    noteMarks(entries);
    onChanged(entries.map(({ record }) => record));
  }

  function entryAfter(theirs: T): Entry<T>[] {
    const ours = stored.items.get(theirs.id);
    if (!ours) return [{ record: theirs }];
    // Reconciling would keep what the server has purged. That is only for a restore on its way.
    const record = isPurged(theirs) && !ours.unsent ? theirs : reconcile(kind, ours.record, theirs);
    return sameValue(record, ours.record) ? [] : [{ ...ours, record }];
  }

  noteVersions([...stored.items.values()]);

  return {
    unsent,
    save: (records) =>
      stored.put(
        records.map((record) => ({ record, unsent: true })),
        noteVersions,
      ),
    receive: (records) => stored.put(records.flatMap(entryAfter), noteVersions),
    settle(pushed, pulled, rejected) {
      const theirs = new Map(pulled.map((record) => [record.id, record]));
      const entries = pushed.flatMap((sent): Entry<T>[] => {
        const entry = unsent.get(sent.id);
        if (!entry || ![sent, theirs.get(sent.id)].some((known) => sameValue(known, entry.record)))
          return [];
        const refused = rejected.find(
          (rejection) => rejection.kind === kind && rejection.id === sent.id,
        )?.code;
        if (!refused) return [{ record: entry.record }];
        return refused === entry.refused ? [] : [{ ...entry, refused }];
      });
      return stored.put(entries, noteMarks);
    },
    resendAll: () =>
      stored.put(
        [...stored.items.values()].map(({ record }) => ({ record, unsent: true })),
        noteMarks,
      ),
  };
}
