import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gt, lte, min, sql } from 'drizzle-orm';
import { hiddenBy, type Parents } from '../../domain/alive';
import { RESTORE_DAYS, purge } from '../../domain/purge';
import type { MergeKind, RecordOf } from '../../domain/records';
import { sameValue } from '../../domain/text';
import type { Services } from '../context';
import { inTransaction, type Queries } from '../db/database';
import { records } from '../db/schema/records';
import { users } from '../db/schema/users';
import {
  readRecords,
  revise,
  writeRevisions,
  type Revision,
  type StoredRecord,
} from '../sync/storedRecords';

function byId<K extends MergeKind>(wanted: K, stored: StoredRecord[]): Map<string, RecordOf[K]> {
  return new Map(
    stored
      .filter(({ kind }) => kind === wanted)
      .map(({ record }) => [record.id, record as RecordOf[K]]),
  );
}

function purgedRevisions(stored: StoredRecord[], cutoff: Date, now: number): Revision[] {
  const parents: Parents = { friends: byId('friends', stored), shops: byId('shops', stored) };
  const longDeleted = new Set(
    stored
      .filter(({ deletionSeenAt }) => deletionSeenAt && deletionSeenAt <= cutoff)
      .map(({ record }) => record),
  );
  return stored.flatMap((before) => {
    if (!hiddenBy(before.record, parents).some((cause) => longDeleted.has(cause))) return [];
    const { kind } = before;
    const record = purge(kind, before.record);
    return sameValue(record, before.record) ? [] : [revise({ kind, record }, before, now)];
  });
}

/**
 * Holds the lock that a push takes, so a restore is either seen here or lands afterwards. An
 * account that is busy, or that another instance is purging, is left for the next round.
 */
async function purgeAccount(tx: Queries, userId: string, cutoff: Date, now: number): Promise<void> {
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, userId), lte(users.unpurgedSince, cutoff)))
    .for('no key update', { skipLocked: true });
  if (!user) return;

  const stored = await readRecords(tx, userId);
  await writeRevisions(tx, user, purgedRevisions([...stored.values()], cutoff, now));
  const nextDeletion = tx
    .select({ at: min(records.deletionSeenAt) })
    .from(records)
    .where(and(eq(records.ownerId, userId), gt(records.deletionSeenAt, cutoff)));
  await tx
    .update(users)
    .set({ unpurgedSince: sql`${nextDeletion}` })
    .where(eq(users.id, userId));
}

/** Erases what deletions have hidden for longer than a restore is offered. Phones pull the result. */
export async function purgeDeletedContents(
  { db, clock, log }: Pick<Services, 'db' | 'clock' | 'log'>,
  stop?: AbortSignal,
): Promise<void> {
  const now = clock.now();
  const cutoff = new Date(now - RESTORE_DAYS * millisecondsInDay);
  const due = await db.select({ id: users.id }).from(users).where(lte(users.unpurgedSince, cutoff));
  for (const { id } of due) {
    if (stop?.aborted) return;
    await inTransaction(db, (tx) => purgeAccount(tx, id, cutoff, now)).catch((err: unknown) =>
      log.error({ err }, 'an account could not be purged'),
    );
  }
}
