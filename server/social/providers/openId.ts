import { createRemoteJWKSet, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import * as oidc from 'openid-client';
import { emailSchema } from '../../../domain/wire/auth';
import { PROVIDER_TIMEOUT_SECONDS, type Provider } from './provider';

/** Where one provider's OpenID Connect differs from another's. */
export interface Dialect {
  issuer: string;
  clientId: string;
  clientSecret(): string | Promise<string>;
  authorizationParameters: { scope: string } & Record<string, string>;
  /** The `error` that means the user said no. */
  cancelError: string;
  /** Set if ID tokens are signed with HS256 and this, not with RS256 and the published keys. */
  signingSecret?: string;
  vouchesForEmail(claims: JWTPayload): boolean;
  revoke?(config: oidc.Configuration, refreshToken: string): Promise<void>;
}

interface Discovered {
  metadata: oidc.ServerMetadata;
  signingKey: JWTVerifyGetKey;
}

export function openIdProvider(dialect: Dialect): Provider {
  const { clientId, signingSecret } = dialect;
  const issuer = new URL(dialect.issuer);
  const algorithm = signingSecret ? 'HS256' : 'RS256';
  const execute = issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [];

  async function discover(): Promise<Discovered> {
    const options = { execute, timeout: PROVIDER_TIMEOUT_SECONDS };
    const found = await oidc.discovery(issuer, clientId, undefined, undefined, options);
    const metadata = found.serverMetadata();
    const signingKey: JWTVerifyGetKey = signingSecret
      ? () => Buffer.from(signingSecret)
      : createRemoteJWKSet(new URL(metadata.jwks_uri ?? ''));
    return { metadata, signingKey };
  }

  // Discovery waits for the first sign-in, so that a provider's outage can't stop the server starting.
  let discovered: Discovered | undefined;

  async function connect(): Promise<{ config: oidc.Configuration; signingKey: JWTVerifyGetKey }> {
    const { metadata, signingKey } = (discovered ??= await discover());
    const config = new oidc.Configuration(metadata, clientId, {
      client_secret: await dialect.clientSecret(),
      id_token_signed_response_alg: algorithm,
    });
    config.timeout = PROVIDER_TIMEOUT_SECONDS;
    for (const extend of execute) extend(config);
    return { config, signingKey };
  }

  return {
    async authorizationUrl({ redirectUri, state, nonce, codeVerifier }) {
      const { config } = await connect();
      return oidc.buildAuthorizationUrl(config, {
        ...dialect.authorizationParameters,
        redirect_uri: redirectUri,
        state,
        nonce,
        ...(config.serverMetadata().supportsPKCE() && {
          code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
          code_challenge_method: 'S256',
        }),
      }).href;
    },

    async identify(answer, { redirectUri, state, nonce, codeVerifier }) {
      if (answer.get('error') === dialect.cancelError) return undefined;

      const { config, signingKey } = await connect();
      const tokens = await oidc.authorizationCodeGrant(config, new URL(`?${answer}`, redirectUri), {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: config.serverMetadata().supportsPKCE() ? codeVerifier : undefined,
      });
      // openid-client has checked the claims, but not the signature.
      const { payload } = await jwtVerify<{ sub: string }>(tokens.id_token ?? '', signingKey, {
        algorithms: [algorithm],
        clockTolerance: '30s',
      });
      return {
        subject: payload.sub,
        email: dialect.vouchesForEmail(payload)
          ? emailSchema.safeParse(payload.email).data
          : undefined,
        grant: dialect.revoke && tokens.refresh_token,
      };
    },

    async revoke(grant) {
      await dialect.revoke?.((await connect()).config, grant);
    },
  };
}
