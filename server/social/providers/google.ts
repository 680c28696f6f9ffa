import { openIdProvider } from './openId';
import type { Provider } from './provider';

export interface GoogleSettings {
  clientId: string;
  clientSecret: string;
}

export function googleProvider(
  { clientId, clientSecret }: GoogleSettings,
  issuer = 'https://accounts.google.com',
): Provider {
  return openIdProvider({
    issuer,
    clientId,
    clientSecret: () => clientSecret,
    authorizationParameters: { scope: 'openid email', prompt: 'select_account' },
    cancelError: 'access_denied',
    // An address that Google doesn't host stays "verified" after it has changed hands.
    vouchesForEmail: ({ email, email_verified: verified, hd: hostedDomain }) =>
      verified === true && (Boolean(hostedDomain) || /@gmail\.com$/i.test(String(email))),
  });
}
