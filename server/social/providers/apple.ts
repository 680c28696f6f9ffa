import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { tokenRevocation } from 'openid-client';
import { openIdProvider } from './openId';
import type { Provider } from './provider';

export interface AppleSettings {
  /** The Services ID. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** Apple sends its flags as booleans or as text. */
const isTrue = (flag: unknown): boolean => flag === true || flag === 'true';

export function appleProvider(
  { clientId, teamId, keyId, privateKey }: AppleSettings,
  issuer = 'https://appleid.apple.com',
): Provider {
  return openIdProvider({
    issuer,
    clientId,
    // Signed afresh for each call, so that there is no six-month secret for an operator to renew.
    clientSecret: () =>
      new SignJWT({ iss: teamId, sub: clientId, aud: issuer })
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(privateKey),
    authorizationParameters: { scope: 'openid email', response_mode: 'form_post' },
    cancelError: 'user_cancelled_authorize',
    // Nobody types a relay address, and keeping it would leave no room for their own.
    vouchesForEmail: (claims) => isTrue(claims.email_verified) && !isTrue(claims.is_private_email),
    revoke: (config, token) => tokenRevocation(config, token, { token_type_hint: 'refresh_token' }),
  });
}
