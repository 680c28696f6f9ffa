import { randomInt } from 'node:crypto';
import { and, eq, min, sql } from 'drizzle-orm';
import type { AnyRecord } from '../../domain/records';
import { recordKey, type Entry } from '../../domain/serving/push';
import type { User } from '../auth/users';
import type { Queries } from '../db/database';
import { issuedVersions, records } from '../db/schema/records';
import { users } from '../db/schema/users';

/** Versions rise by a random step, so a restored database doesn't issue those it has lost again. */
const LARGEST_STEP = 2 ** 26;

export interface StoredRecord extends Entry {
  version: number;
  bytes: number;
  deletionSeenAt: Date | null;
}

/** A record's next version, ready to be written. */
export interface Revision extends Entry {
  body: string;
  deletionSeenAt: Date | null;
  isNew: boolean;
  addedBytes: number;
}

/** The owner's records with these ids, or all of them, keyed by `recordKey`. */
export async function readRecords(
  db: Queries,
  ownerId: string,
  ids?: string[],
): Promise<Map<string, StoredRecord>> {
  const rows = await db
    .select({
      kind: records.kind,
      version: records.version,
      body: records.body,
      deletionSeenAt: records.deletionSeenAt,
    })
    .from(records)
    .where(and(eq(records.ownerId, ownerId), ids && sql`${records.id} = any(${sql.param(ids)})`));
  return new Map(
    rows.map(({ body, ...row }) => {
      const record = JSON.parse(body) as AnyRecord;
      return [recordKey(row.kind, record.id), { ...row, record, bytes: Buffer.byteLength(body) }];
    }),
  );
}

export function revise(
  { kind, record }: Entry,
  before: StoredRecord | undefined,
  now: number,
): Revision {
  const body = JSON.stringify(record);
  const isSameDeletion = before && before.record.deletedAt === record.deletedAt;
  const seenAt = isSameDeletion ? before.deletionSeenAt : new Date(now);
  return {
    kind,
    record,
    body,
    deletionSeenAt: record.deletedAt ? seenAt : null,
    isNew: !before,
    addedBytes: Buffer.byteLength(body) - (before?.bytes ?? 0),
  };
}

/**
 * Gives the revisions the account's next versions, in order. The caller holds the user's lock, so
 * versions commit in the order they rise and a pull never passes one that is yet to appear.
 */
export async function writeRevisions(
  tx: Queries,
  user: User,
  revisions: Revision[],
): Promise<void> {
  if (revisions.length === 0) return;
  const base = user.recordVersion + randomInt(LARGEST_STEP);
  const newest = base + revisions.length;
  const column = (pick: (revision: Revision) => unknown): unknown => sql.param(revisions.map(pick));

  await tx
    .insert(records)
    .select(
      sql`select ${user.id}::uuid, id, kind, ${base}::bigint + place, body, deletion_seen_at
          from unnest(
            ${column(({ record }) => record.id)}::uuid[],
            ${column(({ kind }) => kind)}::text[],
            ${column(({ body }) => body)}::text[],
            ${column(({ deletionSeenAt }) => deletionSeenAt)}::timestamptz[]
          ) with ordinality as revision(id, kind, body, deletion_seen_at, place)`,
    )
    .onConflictDoUpdate({
      target: [records.ownerId, records.id, records.kind],
      set: {
        version: sql`excluded.version`,
        body: sql`excluded.body`,
        deletionSeenAt: sql`excluded.deletion_seen_at`,
      },
    });
  await tx.insert(issuedVersions).values({ ownerId: user.id, version: newest });

  // Any write may bring back contents that even the oldest deletion hides.
  const oldestDeletion = tx
    .select({ at: min(records.deletionSeenAt) })
    .from(records)
    .where(eq(records.ownerId, user.id));
  await tx
    .update(users)
    .set({
      recordVersion: newest,
      recordCount: user.recordCount + revisions.filter(({ isNew }) => isNew).length,
      recordBytes: revisions.reduce((sum, { addedBytes }) => sum + addedBytes, user.recordBytes),
      unpurgedSince: sql`${oldestDeletion}`,
    })
    .where(eq(users.id, user.id));
}
