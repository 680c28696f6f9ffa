import { randomBytes } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import type { ProviderName, SocialOutcome, SocialStart } from '../../domain/wire/social';
import type { Services } from '../context';
import { socialAttempts } from '../db/schema/social';
import { HttpError, notFound } from '../http/errors';
import { hashOf, newSecret } from '../secrets';
import type { Provider } from './providers/provider';
import { issueTicket } from './tickets';

const ATTEMPT_MINUTES = 15;

/** In hex, since LINE takes only letters and digits. */
const newState = (): string => randomBytes(32).toString('hex');

const callbackUrl = ({ publicUrl }: Services, name: ProviderName): string =>
  `${publicUrl}/auth/callback/${name}`;

const withOutcome = (returnUrl: string, outcome: SocialOutcome): string =>
  `${returnUrl}?${new URLSearchParams(outcome)}`;

function providerNamed({ providers }: Services, name: ProviderName): Provider {
  const provider = providers[name];
  if (!provider) throw notFound('This server is not set up for that provider.');
  return provider;
}

/** Gives the provider's page for the app to open. */
export async function startAttempt(services: Services, start: SocialStart): Promise<string> {
  if (!services.returnUrls.includes(start.returnUrl)) {
    throw new HttpError(400, 'invalid_request', 'returnUrl: not this app’s address');
  }
  const state = newState();
  const secrets = { nonce: newSecret(), codeVerifier: newSecret() };
  const url = await providerNamed(services, start.provider)
    .authorizationUrl({ ...secrets, state, redirectUri: callbackUrl(services, start.provider) })
    .catch((cause: unknown) => {
      throw new HttpError(503, 'provider_unavailable', 'The provider can’t be reached.', { cause });
    });
  await services.db.insert(socialAttempts).values({
    ...start,
    ...secrets,
    stateHash: hashOf(state),
    expiresAt: addMinutes(services.clock.now(), ATTEMPT_MINUTES),
  });
  return url;
}

/** Takes the provider's answer, and gives the address that sends the browser back to the app. */
export async function finishAttempt(
  services: Services,
  name: ProviderName,
  answer: URLSearchParams,
): Promise<string> {
  const provider = providerNamed(services, name);
  const state = answer.get('state') ?? '';
  const [attempt] = await services.db
    .delete(socialAttempts)
    .where(
      and(
        eq(socialAttempts.stateHash, hashOf(state)),
        eq(socialAttempts.provider, name),
        gt(socialAttempts.expiresAt, new Date(services.clock.now())),
      ),
    )
    .returning();
  if (!attempt) return withOutcome(services.returnUrls[0], { error: 'failed' });

  try {
    const handshake = { ...attempt, state, redirectUri: callbackUrl(services, name) };
    const identity = await provider.identify(answer, handshake);
    if (!identity) return withOutcome(attempt.returnUrl, { error: 'cancelled' });
    const ticket = await issueTicket(services, { ...identity, provider: name }, attempt.challenge);
    return withOutcome(attempt.returnUrl, { ticket });
  } catch (err) {
    services.log.warn({ err, provider: name }, 'social sign-in failed');
    return withOutcome(attempt.returnUrl, { error: 'failed' });
  }
}
