import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import { challengeOf } from '../../domain/pkce';
import type { Ticket } from '../../domain/wire/auth';
import type { Services } from '../context';
import { socialTickets } from '../db/schema/social';
import { HttpError } from '../http/errors';
import { hashOf, newSecret } from '../secrets';
import type { ProvenIdentity } from './identities';

const TICKET_MINUTES = 2;

/** Another app may claim our URL scheme and see the ticket, but it can't know the verifier. */
export async function issueTicket(
  { db, clock }: Services,
  identity: ProvenIdentity,
  challenge: string,
): Promise<string> {
  const ticket = newSecret();
  await db.insert(socialTickets).values({
    ...identity,
    challenge,
    ticketHash: hashOf(ticket),
    expiresAt: addMinutes(clock.now(), TICKET_MINUTES),
  });
  return ticket;
}

/** Uses the ticket up, or throws. */
export async function redeemTicket(
  { db, clock }: Services,
  { ticket, verifier }: Ticket,
): Promise<ProvenIdentity> {
  const [issued] = await db
    .delete(socialTickets)
    .where(
      and(
        eq(socialTickets.ticketHash, hashOf(ticket)),
        eq(socialTickets.challenge, challengeOf(verifier)),
        gt(socialTickets.expiresAt, new Date(clock.now())),
      ),
    )
    .returning();
  if (!issued) throw new HttpError(400, 'wrong_ticket', 'The ticket is wrong or has expired.');
  const { provider, subject, email, grant } = issued;
  return { provider, subject, email: email ?? undefined, grant: grant ?? undefined };
}
