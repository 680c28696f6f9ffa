import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type { Clock } from '../clock';
import { onlyRow, type Queries } from '../db/database';
import { rateCounters } from '../db/schema/rateCounters';
import { RateLimited } from '../http/errors';
import { hashOf } from '../secrets';
import type { Limits, Rate, RateName } from './limits';

/** Whom a rate is counted for: a user, or an email or network address. */
export type Subject = { userId: string } | string;

interface Meter {
  db: Queries;
  clock: Clock;
  limits: Limits;
}

interface Counter {
  used: number;
  resetsAt: Date;
}

const { used, resetsAt } = rateCounters;
const IPV6_NETWORK_BYTES = 8;

function keyOf(subject: Subject): { subject: string; userId?: string } {
  return typeof subject === 'string'
    ? { subject: hashOf(subject) }
    : { subject: subject.userId, userId: subject.userId };
}

/** The caller's network address. One subscriber has a whole IPv6 /64, so that counts as one. */
export function addressOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_NETWORK_BYTES).join('.');
}

/** Turns the insert of a fresh counter into one more use of a window that is still open. */
export function countInOpenWindow(now: Date | Placeholder): {
  target: [typeof rateCounters.subject, typeof rateCounters.rate];
  set: Record<keyof Counter, SQL>;
} {
  return {
    target: [rateCounters.subject, rateCounters.rate],
    set: {
      used: sql`case when ${resetsAt} > ${now} then ${used} + 1 else 1 end`,
      resetsAt: sql`case when ${resetsAt} > ${now} then ${resetsAt} else excluded.resets_at end`,
    },
  };
}

export function refusePast(rate: Rate, counter: Counter, now: number): void {
  if (counter.used > rate.count) throw new RateLimited(counter.resetsAt.getTime() - now);
}

/** Counts one use, and throws a 429 past the limit. One statement, so parallel calls can't slip by. */
export async function spend(
  { db, clock, limits }: Meter,
  rate: RateName,
  subject: Subject,
): Promise<void> {
  const now = clock.now();
  const counters = await db
    .insert(rateCounters)
    .values({ rate, ...keyOf(subject), used: 1, resetsAt: addMinutes(now, limits[rate].minutes) })
    .onConflictDoUpdate(countInOpenWindow(new Date(now)))
    .returning({ used, resetsAt });
  refusePast(limits[rate], onlyRow(counters), now);
}

/** Gives a use back. To limit failures only, spend before the attempt and refund a success. */
export async function refund(
  { db }: Pick<Meter, 'db'>,
  rate: RateName,
  subject: Subject,
): Promise<void> {
  await db
    .update(rateCounters)
    .set({ used: sql`${used} - 1` })
    .where(
      and(
        eq(rateCounters.subject, keyOf(subject).subject),
        eq(rateCounters.rate, rate),
        gt(used, 0),
      ),
    );
}
