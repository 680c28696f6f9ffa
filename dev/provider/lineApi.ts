import express, { Router } from 'express';
import { newSecret } from '../../server/secrets';
import { LINE } from './habits';

/** The two calls outside OpenID Connect with which an app leaves a LINE user's authorised apps. */
export function lineApi(onDeauthorize: () => void): Router {
  const channelToken = newSecret();
  return Router()
    .post('/oauth2/v3/token', express.urlencoded(), ({ body }, response) => {
      const isChannel =
        body.grant_type === 'client_credentials' &&
        body.client_id === LINE.channelId &&
        body.client_secret === LINE.channelSecret;
      if (isChannel) response.json({ token_type: 'Bearer', access_token: channelToken });
      else response.sendStatus(400);
    })
    .post('/user/v1/deauthorize', express.json(), ({ headers, body }, response) => {
      const isValid = headers.authorization === `Bearer ${channelToken}` && body.userAccessToken;
      if (isValid) onDeauthorize();
      response.sendStatus(isValid ? 204 : 400);
    });
}
