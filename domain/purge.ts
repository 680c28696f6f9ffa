import { assemble, fieldOf } from './reconcile';
import type { AnyRecord, Kind, RecordOf } from './records';

/** How long a deleted record can be restored, and so how long the server keeps its contents. */
export const RESTORE_DAYS = 30;

/** Older than any edit, so a purged field loses to whatever a restore brings. */
const PURGED = '1000-01-01T00:00:00.000Z';

/** Ids and deletion marks: what it takes to work out that a record is gone. */
const KEPT = [
  'deletedAt',
  'mergedInto',
  'carried',
  'deletedWith',
  'dropsEncounters',
  'friendId',
  'shopId',
];

const BLANKS: Record<string, unknown> = {
  nickname: '',
  name: '',
  reading: '',
  appearance: '',
  drinks: [],
  hobbies: [],
  keywords: [],
  address: '',
  phone: '',
  role: '',
  memo: '',
  note: '',
  date: PURGED.slice(0, 10),
};

export function purge<K extends Kind>(kind: K, record: RecordOf[K]): RecordOf[K] {
  return assemble(kind, record.id, (field) =>
    KEPT.includes(field) ? fieldOf(record, field) : { value: BLANKS[field], stamp: PURGED },
  );
}

export function isPurged({ stamps }: AnyRecord): boolean {
  return (stamps?.memo ?? stamps?.note) === PURGED;
}
