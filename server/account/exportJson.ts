import { and, eq, gt } from 'drizzle-orm';
import { KINDS, type Kind } from '../../domain/records';
import { asOwn } from '../../domain/serving/profile';
import type { Services } from '../context';
import { onlyRow, type Queries } from '../db/database';
import { sessions } from '../db/schema/auth';
import { blocks, exchanges } from '../db/schema/exchanges';
import { profiles } from '../db/schema/profiles';
import { records } from '../db/schema/records';
import { shopShares } from '../db/schema/shopShares';
import { identities } from '../db/schema/social';
import { users } from '../db/schema/users';
import { readProfile } from '../profiles/ownProfile';

const FORMAT_VERSION = 1;
const PAGE_RECORDS = 1000;

/** All but the records. Secrets are left out, and other users appear by profile id alone. */
async function readAccount(db: Queries, userId: string): Promise<Record<string, unknown>> {
  const { provider, subject, createdAt } = identities;
  const peer = { profileId: profiles.id };
  const { shareId, shop } = shopShares;
  return {
    account: onlyRow(
      await db
        .select({ id: users.id, email: users.email, createdAt: users.createdAt })
        .from(users)
        .where(eq(users.id, userId)),
    ),
    identities: await db
      .select({ provider, subject, createdAt })
      .from(identities)
      .where(eq(identities.userId, userId)),
    sessions: await db
      .select({ createdAt: sessions.createdAt, expiresAt: sessions.expiresAt })
      .from(sessions)
      .where(eq(sessions.userId, userId)),
    profile: asOwn(await readProfile(db, userId)),
    exchanges: await db
      .select({ ...peer, createdAt: exchanges.createdAt })
      .from(exchanges)
      .innerJoin(profiles, eq(profiles.ownerId, exchanges.peerId))
      .where(eq(exchanges.ownerId, userId)),
    endedExchanges: await db
      .select(peer)
      .from(blocks)
      .innerJoin(profiles, eq(profiles.ownerId, blocks.peerId))
      .where(eq(blocks.ownerId, userId)),
    shopShares: await db
      .select({ shareId, shop, createdAt: shopShares.createdAt, expiresAt: shopShares.expiresAt })
      .from(shopShares)
      .where(eq(shopShares.ownerId, userId)),
  };
}

/** A record to a line. Paged by id, so that one edited meanwhile still appears once. */
async function* recordLines(db: Queries, userId: string, kind: Kind): AsyncGenerator<string> {
  const ofKind = and(eq(records.ownerId, userId), eq(records.kind, kind));
  let lastId: string | undefined;
  for (;;) {
    const page = await db
      .select({ id: records.id, body: records.body })
      .from(records)
      .where(and(ofKind, lastId ? gt(records.id, lastId) : undefined))
      .orderBy(records.id)
      .limit(PAGE_RECORDS);
    if (page.length === 0) return;
    yield (lastId ? ',' : '') + page.map(({ body }) => `\n  ${body}`).join(',');
    lastId = page.at(-1)?.id;
  }
}

/** Everything held for the user, as JSON text in pieces, so that no account has to fit in memory. */
export async function* exportJson({ db, clock }: Services, userId: string): AsyncGenerator<string> {
  yield `{\n"formatVersion": ${FORMAT_VERSION}`;
  const parts = { exportedAt: new Date(clock.now()), ...(await readAccount(db, userId)) };
  for (const [name, part] of Object.entries(parts)) {
    yield `,\n"${name}": ${JSON.stringify(part, null, 2)}`;
  }
  for (const kind of KINDS) {
    yield `,\n"${kind}": [`;
    yield* recordLines(db, userId, kind);
    yield '\n]';
  }
  yield '\n}\n';
}
