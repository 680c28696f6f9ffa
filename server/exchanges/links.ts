import { and, eq, inArray } from 'drizzle-orm';
import type { Services } from '../context';
import { inTransaction, type Database, type Queries } from '../db/database';
import { blocks, exchanges } from '../db/schema/exchanges';
import { profiles } from '../db/schema/profiles';
import { users } from '../db/schema/users';
import { findProfile, type ProfileRow } from '../profiles/findProfile';

/** In id order, so that two people who scan each other at the same moment don't deadlock. */
async function lockBoth(tx: Queries, pair: string[]): Promise<void> {
  await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, pair))
    .orderBy(users.id)
    .for('no key update');
}

/** Links the user with the profile that has this ID, unless it is their own, and gives it back. */
export function startExchange(
  { db, clock }: Services,
  userId: string,
  shareId: string,
): Promise<ProfileRow | undefined> {
  return inTransaction(db, async (tx) => {
    const named = await findProfile(tx, userId, shareId);
    if (!named || named.ownerId === userId) return named;
    const peerId = named.ownerId;
    await lockBoth(tx, [userId, peerId]);
    // The peer may have removed the user, or changed the ID, while the lock was awaited.
    const peer = await findProfile(tx, userId, shareId);
    if (!peer) return undefined;

    const createdAt = new Date(clock.now());
    await tx.delete(blocks).where(and(eq(blocks.ownerId, userId), eq(blocks.peerId, peerId)));
    await tx
      .insert(exchanges)
      .values([
        { ownerId: userId, peerId, createdAt },
        { ownerId: peerId, peerId: userId, createdAt },
      ])
      .onConflictDoNothing();
    return peer;
  });
}

/**
 * Ends an exchange for both, and hides the user's ID from the peer. Only the side that ends it
 * blocks, so that one of the two can always start it again.
 */
export function endExchange(db: Database, userId: string, profileId: string): Promise<void> {
  return inTransaction(db, async (tx) => {
    const [peer] = await tx
      .select({ id: profiles.ownerId })
      .from(profiles)
      .where(eq(profiles.id, profileId));
    if (!peer) return;
    const pair = [userId, peer.id];
    await lockBoth(tx, pair);
    const ended = await tx
      .delete(exchanges)
      .where(and(inArray(exchanges.ownerId, pair), inArray(exchanges.peerId, pair)))
      .returning();
    if (ended.length > 0) await tx.insert(blocks).values({ ownerId: userId, peerId: peer.id });
  });
}
