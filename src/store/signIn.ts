import type { SignInRequest } from '../../domain/wire/auth';
import type { ProviderName, SignInMethod } from '../../domain/wire/social';
import type { StoreServices } from './account';
import type { Session } from './session';
import type { Settings } from './settings';
import { fetchTicket } from './socialTicket';

/** A guest's ways in. The one that worked is remembered for next time. */
export interface SignIn {
  /** The providers that the server is set up for. */
  providers(): Promise<ProviderName[]>;
  withCode(email: string, code: string): Promise<void>;
  /** Resolves without signing in if the user cancels. */
  withProvider(provider: ProviderName): Promise<void>;
}

export function createSignIn(
  services: StoreServices,
  session: Session,
  settings: Settings,
): SignIn {
  async function signIn(lastSignInMethod: SignInMethod, proof: SignInRequest): Promise<void> {
    await session.signIn(proof);
    // The user is in, whether or not there is room to note how.
    await Promise.allSettled([settings.update(() => ({ lastSignInMethod }))]);
  }

  return {
    providers: () => services.connect().social.providers(),
    withCode: (email, code) => signIn('email', { email, code }),
    async withProvider(provider) {
      const ticket = await fetchTicket(services, provider);
      if (ticket) await signIn(provider, ticket);
    },
  };
}
