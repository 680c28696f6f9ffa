import { emailSignInSchema, ticketSchema, type SignInRequest } from '../../domain/wire/auth';
import type { Services } from '../context';
import { parse } from '../http/parse';
import { userIdForIdentity } from '../social/identities';
import { redeemTicket } from '../social/tickets';
import { redeemCode } from './codes';
import { userIdForEmail } from './users';

/** A ticket, or else an address and its code. A union of the two couldn't name the bad field. */
export function parseProof(body: unknown): SignInRequest {
  const hasTicket = typeof body === 'object' && body !== null && 'ticket' in body;
  return hasTicket ? parse(ticketSchema, body) : parse(emailSignInSchema, body);
}

/** Uses the proof up, and gives the account it opens, which is created if there is none. */
export async function userIdForProof(services: Services, proof: SignInRequest): Promise<string> {
  if ('ticket' in proof) return userIdForIdentity(services, await redeemTicket(services, proof));
  await redeemCode(services, proof.email, proof.code);
  return userIdForEmail(services.db, proof.email, services.clock.now());
}
