import { checkPush, combinePush, recordKey } from '../../domain/serving/push';
import type { Rejection, SyncEnvelope } from '../../domain/wire/sync';
import { lockUser, type User } from '../auth/users';
import type { Services } from '../context';
import { inTransaction } from '../db/database';
import type { Limits } from '../limits/limits';
import {
  readRecords,
  revise,
  writeRevisions,
  type Revision,
  type StoredRecord,
} from './storedRecords';

/** A full account takes no new records, but has this much room to edit and delete those it has. */
const ROOM_TO_EDIT = 2;

export interface Pushed {
  rejected: Rejection[];
  winners: StoredRecord[];
}

function fitIntoAccount(
  user: User,
  revisions: Revision[],
  limits: Limits,
): { fitting: Revision[]; overflow: Rejection[] } {
  let { recordCount, recordBytes } = user;
  const fitting: Revision[] = [];
  const overflow: Rejection[] = [];
  for (const revision of revisions) {
    const { kind, record, isNew, addedBytes } = revision;
    const fits = isNew
      ? recordCount < limits.accountRecords && recordBytes + addedBytes <= limits.accountBytes
      : recordBytes + addedBytes <= limits.accountBytes * ROOM_TO_EDIT;
    if (fits) {
      fitting.push(revision);
      recordCount += Number(isNew);
      recordBytes += addedBytes;
    } else {
      overflow.push({ kind, id: record.id, code: 'account_full', message: 'The account is full.' });
    }
  }
  return { fitting, overflow };
}

/** Stores a push whole or not at all, apart from the records that it names as rejected. */
export async function push(
  { db, clock, limits }: Services,
  userId: string,
  changes: SyncEnvelope['changes'],
): Promise<Pushed> {
  const { offered, rejected } = checkPush(changes);
  if (offered.length === 0) return { rejected, winners: [] };

  return inTransaction(db, async (tx) => {
    const user = await lockUser(tx, userId);
    const stored = await readRecords(
      tx,
      userId,
      offered.map(({ record }) => record.id),
    );
    const { changed, winners } = combinePush(offered, stored);
    const now = clock.now();
    const revisions = changed.map((entry) =>
      revise(entry, stored.get(recordKey(entry.kind, entry.record.id)), now),
    );
    const { fitting, overflow } = fitIntoAccount(user, revisions, limits);
    await writeRevisions(tx, user, fitting);
    return { rejected: [...rejected, ...overflow], winners };
  });
}
