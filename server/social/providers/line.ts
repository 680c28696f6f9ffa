import axios from 'axios';
import { refreshTokenGrant } from 'openid-client';
import { z } from 'zod';
import { openIdProvider } from './openId';
import { PROVIDER_TIMEOUT_SECONDS, type Provider } from './provider';

export interface LineSettings {
  channelId: string;
  channelSecret: string;
}

const channelTokenSchema = z.object({ access_token: z.string() });

export function lineProvider(
  { channelId, channelSecret }: LineSettings,
  issuer = 'https://access.line.me',
): Provider {
  return openIdProvider({
    issuer,
    clientId: channelId,
    clientSecret: () => channelSecret,
    authorizationParameters: { scope: 'openid' },
    cancelError: 'ACCESS_DENIED',
    // LINE's discovery lists ES256, but a web login is signed with the channel secret.
    signingSecret: channelSecret,
    // It has no `email_verified`.
    vouchesForEmail: () => false,

    // Revoking the token isn't enough for LINE: the app must leave the user's authorised apps.
    async revoke(config, refreshToken) {
      const line = axios.create({
        baseURL: new URL(config.serverMetadata().token_endpoint ?? '').origin,
        timeout: PROVIDER_TIMEOUT_SECONDS * 1000,
      });
      const credentials = new URLSearchParams({
        grant_type: 'client_credentials',
        client_id: channelId,
        client_secret: channelSecret,
      });
      const [user, channel] = await Promise.all([
        refreshTokenGrant(config, refreshToken),
        line.post<unknown>('/oauth2/v3/token', credentials),
      ]);
      const channelToken = channelTokenSchema.parse(channel.data).access_token;
      await line.post(
        '/user/v1/deauthorize',
        { userAccessToken: user.access_token },
        { headers: { Authorization: `Bearer ${channelToken}` } },
      );
    },
  });
}
