import { z } from 'zod';
import { checkRecord } from '../checkRecord';
import { reconcile } from '../reconcile';
import { KINDS, type AnyRecord, type Kind } from '../records';
import { sameValue } from '../text';
import type { Rejection, SyncEnvelope } from '../wire/sync';

export interface Entry {
  kind: Kind;
  record: AnyRecord;
}

export interface CheckedPush {
  /** One entry per record, friends and shops first. */
  offered: Entry[];
  rejected: Rejection[];
}

export interface CombinedPush<Stored> {
  /** New records, and those to which the push added something. */
  changed: Entry[];
  /** Stored versions that beat the pushed one outright, and which the phone may thus lack. */
  winners: Stored[];
}

const namedSchema = z.object({ id: z.string() });

export function recordKey(kind: Kind, id: string): string {
  return `${kind} ${id}`;
}

/** Checks records one by one, so that a bad one holds up nothing else. */
export function checkPush(changes: SyncEnvelope['changes']): CheckedPush {
  const offered = new Map<string, Entry>();
  const rejected: Rejection[] = [];
  for (const kind of KINDS) {
    for (const input of changes[kind] ?? []) {
      const { record, problem } = checkRecord(kind, input);
      if (record) {
        const key = recordKey(kind, record.id);
        const twin = offered.get(key)?.record;
        offered.set(key, { kind, record: twin ? reconcile(kind, twin, record) : record });
      } else {
        const id = namedSchema.safeParse(input).data?.id ?? '';
        rejected.push({ kind, id, code: 'invalid_record', message: problem });
      }
    }
  }
  return { offered: [...offered.values()], rejected };
}

/** `stored` is keyed by `recordKey`. */
export function combinePush<Stored extends Entry>(
  offered: Entry[],
  stored: ReadonlyMap<string, Stored>,
): CombinedPush<Stored> {
  const combined: CombinedPush<Stored> = { changed: [], winners: [] };
  for (const { kind, record: pushed } of offered) {
    const before = stored.get(recordKey(kind, pushed.id));
    const record = before ? reconcile(kind, before.record, pushed) : pushed;
    if (!before || !sameValue(record, before.record)) combined.changed.push({ kind, record });
    else if (!sameValue(record, pushed)) combined.winners.push(before);
  }
  return combined;
}
