import { and, eq } from 'drizzle-orm';
import { lockUser } from '../auth/users';
import type { Services } from '../context';
import { inTransaction, type Queries } from '../db/database';
import { signInCodes } from '../db/schema/auth';
import { rateCounters } from '../db/schema/rateCounters';
import { identities, socialTickets } from '../db/schema/social';
import { users } from '../db/schema/users';
import { hashOf } from '../secrets';
import { revokeGrants, type StoredIdentity } from '../social/identities';

/** Most rows go with the user's. Those of a sign-in under way name the person, not the account. */
async function deleteRows(tx: Queries, userId: string): Promise<StoredIdentity[]> {
  const { email } = await lockUser(tx, userId);
  if (email) {
    await tx.delete(signInCodes).where(eq(signInCodes.emailHash, hashOf(email)));
    await tx.delete(rateCounters).where(eq(rateCounters.subject, hashOf(email)));
    await tx.delete(socialTickets).where(eq(socialTickets.email, email));
  }
  const held = await tx.delete(identities).where(eq(identities.userId, userId)).returning();
  for (const { provider, subject } of held) {
    await tx
      .delete(socialTickets)
      .where(and(eq(socialTickets.provider, provider), eq(socialTickets.subject, subject)));
  }
  await tx.delete(users).where(eq(users.id, userId));
  return held;
}

export async function deleteAccount(services: Services, userId: string): Promise<void> {
  await revokeGrants(services, await inTransaction(services.db, (tx) => deleteRows(tx, userId)));
}
