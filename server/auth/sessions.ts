import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, ne } from 'drizzle-orm';
import type { SignInReply } from '../../domain/wire/auth';
import type { Services } from '../context';
import { inTransaction, type Queries } from '../db/database';
import { sessions } from '../db/schema/auth';
import { exportLinks } from '../db/schema/exportLinks';
import { ensureProfile } from '../profiles/ownProfile';
import { hashOf, newSecret } from '../secrets';
import { lockUser } from './users';

/** A session ends only after this long without a request. */
const SESSION_IDLE_MS = 180 * millisecondsInDay;

/** The last step of every way of signing in. Creates the profile if it is missing. */
export function openSession(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  userId: string,
): Promise<SignInReply> {
  const now = clock.now();
  const token = newSecret();
  return inTransaction(db, async (tx) => {
    await lockUser(tx, userId);
    await tx.insert(sessions).values({
      tokenHash: hashOf(token),
      userId,
      createdAt: new Date(now),
      expiresAt: new Date(now + SESSION_IDLE_MS),
    });
    return { token, userId, profile: await ensureProfile(tx, userId, now) };
  });
}

/** Pushes the end back, at most once a day so that most requests write nothing. */
export async function prolongSession(
  db: Queries,
  tokenHash: string,
  expiresAt: Date,
  now: number,
): Promise<void> {
  const renewed = now + SESSION_IDLE_MS;
  if (renewed - expiresAt.getTime() < millisecondsInDay) return;
  await db
    .update(sessions)
    .set({ expiresAt: new Date(renewed) })
    .where(eq(sessions.tokenHash, tokenHash));
}

export async function endSession(db: Queries, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function endOtherSessions(
  db: Queries,
  kept: { userId: string; tokenHash: string },
): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, kept.userId), ne(sessions.tokenHash, kept.tokenHash)));
  // One of those sessions may have created an export link, which needs no token.
  await db.delete(exportLinks).where(eq(exportLinks.userId, kept.userId));
}
