import { and, eq, isNull, notExists } from 'drizzle-orm';
import type { SignInMethods } from '../../domain/wire/account';
import type { SignInRequest } from '../../domain/wire/auth';
import { redeemCode } from '../auth/codes';
import type { Services } from '../context';
import type { Queries } from '../db/database';
import { identities } from '../db/schema/social';
import { users } from '../db/schema/users';
import { HttpError } from '../http/errors';
import { userIdForIdentity } from '../social/identities';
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
