import { and, eq, notExists } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { blocks } from '../db/schema/exchanges';
import { profiles } from '../db/schema/profiles';

export type ProfileRow = typeof profiles.$inferSelect;

/** To someone whom its owner has removed, an ID looks just like one that doesn't exist. */
export async function findProfile(
  db: Queries,
  askerId: string,
  shareId: string,
): Promise<ProfileRow | undefined> {
  const block = db
    .select()
    .from(blocks)
    .where(and(eq(blocks.ownerId, profiles.ownerId), eq(blocks.peerId, askerId)));
  const [profile] = await db
    .select()
    .from(profiles)
    .where(and(eq(profiles.shareId, shareId), notExists(block)));
  return profile;
}
