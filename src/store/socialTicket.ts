import { challengeOf, newVerifier } from '../../domain/pkce';
import type { Ticket } from '../../domain/wire/auth';
import type { ProviderName } from '../../domain/wire/social';
import { ApiFailure } from '../api/failure';
import type { Services } from '../services';

/** Takes the user to a provider and back. Gives nothing if they cancel or close the browser. */
export async function fetchTicket(
  { connect, authBrowser, random }: Pick<Services, 'connect' | 'authBrowser' | 'random'>,
  provider: ProviderName,
): Promise<Ticket | undefined> {
  const verifier = newVerifier(random.bytes);
  const { returnUrl } = authBrowser;
  const page = await connect().social.start({
    provider,
    returnUrl,
    challenge: challengeOf(verifier),
  });
  const returned = await authBrowser.open(page);
  if (!returned) return undefined;

  const outcome = new URL(returned).searchParams;
  if (outcome.get('error') === 'cancelled') return undefined;
  const ticket = outcome.get('ticket');
  if (!ticket) throw new ApiFailure('refused', 'wrong_ticket');
  return { ticket, verifier };
}
