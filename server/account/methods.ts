import { and, eq, isNull, notExists } from 'drizzle-orm';
import type { SignInMethods } from '../../domain/wire/account';
import type { SignInRequest } from '../../domain/wire/auth';
import type { SignInMethod } from '../../domain/wire/social';
import { redeemCode } from '../auth/codes';
import { lockUser } from '../auth/users';
import type { Services } from '../context';
import { inTransaction, type Queries } from '../db/database';
import { identities } from '../db/schema/social';
import { users } from '../db/schema/users';
import { HttpError } from '../http/errors';
import { revokeGrants, userIdForIdentity } from '../social/identities';
import { redeemTicket } from '../social/tickets';

const inUse = (): HttpError =>
  new HttpError(409, 'method_in_use', 'That sign-in already opens another account.');

export async function listMethods(db: Queries, userId: string): Promise<SignInMethods> {
  const rows = await db
    .selectDistinct({ email: users.email, provider: identities.provider })
    .from(users)
    .leftJoin(identities, eq(identities.userId, users.id))
    .where(eq(users.id, userId))
    .orderBy(identities.provider);
  return {
    email: rows[0]?.email ?? undefined,
    providers: rows.flatMap(({ provider }) => provider ?? []),
  };
}

async function attachEmail(db: Queries, userId: string, email: string): Promise<void> {
  const holder = db.select().from(users).where(eq(users.email, email));
  await db
    .update(users)
    .set({ email })
    .where(and(eq(users.id, userId), isNull(users.email), notExists(holder)));
  const own = (await listMethods(db, userId)).email;
  if (!own) throw inUse();
  if (own !== email) throw new HttpError(409, 'has_email', 'This account already has an address.');
}

/** Takes the same proof as signing in does. Attaching a method again changes nothing. */
export async function attachMethod(
  services: Services,
  userId: string,
  proof: SignInRequest,
): Promise<void> {
  if ('ticket' in proof) {
    const owner = await userIdForIdentity(services, await redeemTicket(services, proof), userId);
    if (owner !== userId) throw inUse();
  } else {
    await redeemCode(services, proof.email, proof.code);
    await attachEmail(services.db, userId, proof.email);
  }
}

/** Refuses to leave the account without a method that works on this server. */
export async function detachMethod(
  services: Services,
  userId: string,
  method: SignInMethod,
): Promise<void> {
  const deleted = await inTransaction(services.db, async (tx) => {
    await lockUser(tx, userId);
    const { email, providers } = await listMethods(tx, userId);
    const hasAnother =
      (email && method !== 'email') ||
      providers.some((name) => name !== method && services.providers[name]);
    if (!hasAnother)
      throw new HttpError(409, 'last_method', 'An account needs one way to sign in.');

    if (method === 'email') {
      await tx.update(users).set({ email: null }).where(eq(users.id, userId));
      return [];
    }
    return tx
      .delete(identities)
      .where(and(eq(identities.userId, userId), eq(identities.provider, method)))
      .returning();
  });
  await revokeGrants(services, deleted);
}
