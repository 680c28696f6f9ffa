import { randomInt } from 'node:crypto';
import { drawShareId } from '../../domain/serving/codes';
import type { Queries } from '../db/database';
import { shareIds } from '../db/schema/shareIds';

/** A random ID that no profile and no shop share has. */
export async function claimShareId(tx: Queries, ownerId: string): Promise<string> {
  const [claimed] = await tx
    .insert(shareIds)
    .values({ id: drawShareId(randomInt), ownerId })
    .onConflictDoNothing()
    .returning();
  return claimed?.id ?? claimShareId(tx, ownerId);
}
