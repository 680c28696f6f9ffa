import { createHmac, generateKeyPairSync } from 'node:crypto';
import { base64url, jwtVerify } from 'jose';
import type { ProviderName } from '../../domain/wire/social';
import { newSecret } from '../../server/secrets';
import type { AppleSettings } from '../../server/social/providers/apple';
import type { GoogleSettings } from '../../server/social/providers/google';
import type { LineSettings } from '../../server/social/providers/line';
import type { Habits } from './issuer';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

// What each provider's console would have handed the operator.
export const APPLE: AppleSettings = {
  clientId: 'app.najimi.local',
  teamId: 'TEAM',
  keyId: 'KEY',
  privateKey,
};
export const GOOGLE: GoogleSettings = { clientId: 'najimi-local', clientSecret: newSecret() };
export const LINE: LineSettings = { channelId: '1234567890', channelSecret: newSecret() };

export function signWithSecret(token: string, secret: string): string {
  const signed = `${base64url.encode('{"typ":"JWT","alg":"HS256"}')}.${token.split('.')[1]}`;
  return `${signed}.${createHmac('sha256', secret).update(signed).digest('base64url')}`;
}

/** As each provider documents them. */
export const HABITS: Record<ProviderName, Habits> = {
  apple: {
    cancelError: 'user_cancelled_authorize',
    emailClaims: ({ email, verified }) => ({
      email,
      email_verified: String(verified),
      is_private_email: String(email.endsWith('@privaterelay.appleid.com')),
    }),
    acceptsRequest: (query) =>
      !query.get('scope')?.includes('email') || query.get('response_mode') === 'form_post',
    acceptsSecret: (secret, audience) =>
      jwtVerify(secret, publicKey, {
        audience,
        issuer: APPLE.teamId,
        subject: APPLE.clientId,
        requiredClaims: ['iat', 'exp'],
      }).then(
        ({ protectedHeader }) => protectedHeader.kid === APPLE.keyId,
        () => false,
      ),
  },
  google: {
    cancelError: 'access_denied',
    emailClaims({ email, verified }) {
      const domain = email.split('@')[1];
      return { email, email_verified: verified, hd: domain === 'gmail.com' ? undefined : domain };
    },
    acceptsSecret: (secret) => secret === GOOGLE.clientSecret,
  },
  line: {
    cancelError: 'ACCESS_DENIED',
    emailClaims: ({ email }) => ({ email }),
    acceptsRequest: (query) => /^[a-z0-9]+$/i.test(query.get('state') ?? ''),
    acceptsSecret: (secret) => secret === LINE.channelSecret,
    signAgain: (idToken) => signWithSecret(idToken, LINE.channelSecret),
  },
};
