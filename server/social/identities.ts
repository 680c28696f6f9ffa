import { and, eq, sql } from 'drizzle-orm';
import type { ProviderName } from '../../domain/wire/social';
import { userIdForEmail } from '../auth/users';
import type { Services } from '../context';
import { inTransaction, onlyRow, type Queries } from '../db/database';
import { identities } from '../db/schema/social';
import { users } from '../db/schema/users';
import type { Identity } from './providers/provider';

export interface ProvenIdentity extends Identity {
  provider: ProviderName;
}

export type StoredIdentity = typeof identities.$inferSelect;

async function accountFor(tx: Queries, { email }: Identity, now: number): Promise<string> {
  if (email) return userIdForEmail(tx, email, now);
  const createdAt = new Date(now);
  return onlyRow(await tx.insert(users).values({ createdAt }).returning({ id: users.id })).id;
}

/**
 * The account that an identity opens. One seen for the first time joins `userId` if that is given,
 * or else the account of the address that its provider vouches for, or else a new account.
 */
export function userIdForIdentity(
  { db, clock }: Services,
  identity: ProvenIdentity,
  userId?: string,
): Promise<string> {
  const { provider, subject, grant } = identity;
  const isThisOne = and(eq(identities.provider, provider), eq(identities.subject, subject));
  return inTransaction(db, async (tx) => {
    // There is no row to lock yet, and two first sign-ins at once must not open two accounts.
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`,
    );
    const [known] = await tx.select().from(identities).where(isThisOne);
    if (known) {
      if (grant) await tx.update(identities).set({ grant }).where(isThisOne);
      return known.userId;
    }
    const now = clock.now();
    const owner = userId ?? (await accountFor(tx, identity, now));
    await tx
      .insert(identities)
      .values({ provider, subject, grant, userId: owner, createdAt: new Date(now) });
    return owner;
  });
}

/** For identities that are already deleted: a provider that is down must not keep anyone here. */
export async function revokeGrants(
  { providers, log }: Services,
  deleted: StoredIdentity[],
): Promise<void> {
  await Promise.all(
    deleted.map(async ({ provider, grant }) => {
      if (!grant) return;
      await providers[provider]
        ?.revoke(grant)
        .catch((err: unknown) => log.warn({ err, provider }, 'grant not revoked'));
    }),
  );
}
