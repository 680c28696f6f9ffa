import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { applyUpdate, asOwn, newProfile, type StoredProfile } from '../../domain/serving/profile';
import type { OwnProfile, ProfileUpdate } from '../../domain/wire/profile';
import { lockUser } from '../auth/users';
import type { Services } from '../context';
import { inTransaction, type Database, type Queries } from '../db/database';
import { profiles } from '../db/schema/profiles';
import { shareIds } from '../db/schema/shareIds';
import { HttpError, noSession } from '../http/errors';
import { claimShareId } from '../shareIds/claim';

/** The caller holds the user's lock. */
export async function ensureProfile(
  tx: Queries,
  ownerId: string,
  now: number,
): Promise<OwnProfile> {
  const [existing] = await tx.select().from(profiles).where(eq(profiles.ownerId, ownerId));
  if (existing) return asOwn(existing);
  const profile = newProfile(randomUUID(), await claimShareId(tx, ownerId), now);
  await tx.insert(profiles).values({ ownerId, ...profile });
  return asOwn(profile);
}

export async function readProfile(db: Queries, ownerId: string): Promise<StoredProfile> {
  const [profile] = await db.select().from(profiles).where(eq(profiles.ownerId, ownerId));
  // A session is opened together with its profile, so the account has just been deleted.
  if (!profile) throw noSession();
  return profile;
}

export function updateProfile(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  ownerId: string,
  update: ProfileUpdate,
): Promise<OwnProfile> {
  return inTransaction(db, async (tx) => {
    await lockUser(tx, ownerId);
    const updated = applyUpdate(await readProfile(tx, ownerId), update, clock.now());
    if (!updated)
      throw new HttpError(409, 'stale_profile', 'The profile has changed. Fetch it and try again.');
    const { visibleFields, traits, updatedAt } = updated;
    await tx
      .update(profiles)
      .set({ visibleFields, traits, updatedAt })
      .where(eq(profiles.ownerId, ownerId));
    return asOwn(updated);
  });
}

/** Leaves `updatedAt` alone: linked friends never see the ID, so for them nothing has changed. */
export function changeShareId(db: Database, ownerId: string): Promise<OwnProfile> {
  return inTransaction(db, async (tx) => {
    await lockUser(tx, ownerId);
    const profile = await readProfile(tx, ownerId);
    const shareId = await claimShareId(tx, ownerId);
    await tx.update(profiles).set({ shareId }).where(eq(profiles.ownerId, ownerId));
    await tx.delete(shareIds).where(eq(shareIds.id, profile.shareId));
    return asOwn({ ...profile, shareId });
  });
}
