import { STAMPED_FIELDS, type AnyRecord, type Kind, type RecordOf } from './records';
import { canonical } from './text';

export interface StampedValue {
  value: unknown;
  stamp: string;
}

export type Patch<K extends Kind> = Partial<Omit<RecordOf[K], 'id' | 'updatedAt' | 'stamps'>>;

export function fieldOf(record: AnyRecord, field: string): StampedValue {
  const values: Record<string, unknown> = record;
  return { value: values[field], stamp: record.stamps?.[field] ?? record.updatedAt };
}

/** Builds a record in its one canonical form: `stamps` names only fields older than `updatedAt`. */
export function assemble<K extends Kind>(
  kind: K,
  id: string,
  pick: (field: string) => StampedValue,
): RecordOf[K] {
  const fields = STAMPED_FIELDS[kind].map((field) => ({ field, ...pick(field) }));
  const updatedAt = fields.reduce((latest, { stamp }) => (stamp > latest ? stamp : latest), '');
  const record: Record<string, unknown> = { id, updatedAt };
  const stamps: Record<string, string> = {};
  for (const { field, value, stamp } of fields) {
    if (value !== undefined) record[field] = value;
    if (stamp !== updatedAt) stamps[field] = stamp;
  }
  if (Object.keys(stamps).length > 0) record.stamps = stamps;
  return record as RecordOf[K];
}

/**
 * The newest edit wins, field by field. Ties break by value, which makes this commutative,
 * associative and idempotent: phones and server agree whatever order versions reach them in.
 */
export function reconcile<K extends Kind>(kind: K, a: RecordOf[K], b: RecordOf[K]): RecordOf[K] {
  return assemble(kind, a.id, (field) => {
    const ours = fieldOf(a, field);
    const theirs = fieldOf(b, field);
    if (ours.stamp !== theirs.stamp) return ours.stamp > theirs.stamp ? ours : theirs;
    return ours.value === theirs.value || canonical(ours.value) > canonical(theirs.value)
      ? ours
      : theirs;
  });
}

/**
 * Sets and stamps every field that `patch` names, an `undefined` one too. A new stamp is always
 * later than the one it replaces, however far behind `now` is.
 */
export function edit<K extends Kind>(
  kind: K,
  record: RecordOf[K],
  patch: Patch<K>,
  now: number,
): RecordOf[K] {
  const values: Record<string, unknown> = patch;
  const replaced = Object.keys(values).map((field) => Date.parse(fieldOf(record, field).stamp));
  const stamp = new Date(Math.max(now, Math.max(...replaced) + 1)).toISOString();
  return assemble(kind, record.id, (field) =>
    field in values ? { value: values[field], stamp } : fieldOf(record, field),
  );
}
