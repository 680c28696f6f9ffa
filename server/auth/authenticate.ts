import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Request } from 'express';
import type { Services } from '../context';
import { sessions } from '../db/schema/auth';
import { rateCounters } from '../db/schema/rateCounters';
import { users } from '../db/schema/users';
import { noSession } from '../http/errors';
import type { RateName } from '../limits/limits';
import { countInOpenWindow, refusePast } from '../limits/rates';
import { hashOf } from '../secrets';
import { prolongSession } from './sessions';

const RATE: RateName = 'requestsPerAccount';

export interface Session {
  userId: string;
  tokenHash: string;
  /** The account's newest version, so that a sync with nothing new needs no second query. */
  recordVersion: number;
}

/** The first line of every private route: the caller's session, or a 401 or 429 thrown. */
export type Authenticate = (request: Request) => Promise<Session>;

export function createAuthenticate({ db, clock, limits }: Services): Authenticate {
  // One statement finds the session and counts the request against its account.
  const live = db.$with('live').as(
    db
      .select({
        userId: sessions.userId,
        expiresAt: sessions.expiresAt,
        recordVersion: users.recordVersion,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(
        and(
          eq(sessions.tokenHash, sql.placeholder('tokenHash')),
          gt(sessions.expiresAt, sql.placeholder('now')),
        ),
      ),
  );
  const counted = db.$with('counted').as(
    db
      .insert(rateCounters)
      .select(
        sql`select ${RATE}, user_id::text, user_id, 1, ${sql.placeholder('resetsAt')} from ${live}`,
      )
      .onConflictDoUpdate(countInOpenWindow(sql.placeholder('now')))
      .returning({ used: rateCounters.used, resetsAt: rateCounters.resetsAt }),
  );
  const admit = db.with(live, counted).select().from(live).crossJoin(counted).prepare('admit');

  return async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw noSession();
    const now = clock.now();
    const tokenHash = hashOf(token);
    const [found] = await admit.execute({
      tokenHash,
      now: new Date(now),
      resetsAt: addMinutes(now, limits[RATE].minutes),
    });
    if (!found) throw noSession();
    refusePast(limits[RATE], found.counted, now);
    const { userId, expiresAt, recordVersion } = found.live;
    await prolongSession(db, tokenHash, expiresAt, now);
    return { userId, tokenHash, recordVersion };
  };
}
