import express, { type Express } from 'express';
import helmet from 'helmet';
import { APP_RETURN_URL } from '../domain/appIdentity';
import { accountRouter } from './account/router';
import { createAuthenticate } from './auth/authenticate';
import { authRouter } from './auth/router';
import type { Context, Services } from './context';
import { exchangesRouter } from './exchanges/router';
import { healthRouter } from './health';
import { compressReply } from './http/compressReply';
import { errorReplies } from './http/errorReplies';
import { notFound } from './http/errors';
import { jsonBodies } from './http/jsonBodies';
import { requestLog } from './http/requestLog';
import { DEFAULT_LIMITS, type Limits } from './limits/limits';
import { silentLog, type Log } from './log';
import { privacyRouter } from './privacy';
import { profilesRouter } from './profiles/router';
import { shopSharesRouter } from './shopShares/router';
import { syncRouter } from './sync/router';
import { socialRouter } from './social/router';
import { venuesRouter } from './venues/router';

export interface AppOptions extends Omit<Services, 'limits' | 'log' | 'providers' | 'returnUrls'> {
  providers?: Services['providers'];
  returnUrls?: Services['returnUrls'];
  limits?: Partial<Limits>;
  log?: Log;
}

/** Each names its routes by their full paths. */
const ROUTERS = [
  healthRouter,
  authRouter,
  socialRouter,
  accountRouter,
  privacyRouter,
  profilesRouter,
  exchangesRouter,
  shopSharesRouter,
  venuesRouter,
];

export function createApp({
  limits,
  log = silentLog,
  providers = {},
  returnUrls = [APP_RETURN_URL],
  ...rest
}: AppOptions): Express {
  const services: Services = {
    ...rest,
    log,
    providers,
    returnUrls,
    limits: { ...DEFAULT_LIMITS, ...limits },
  };
  const context: Context = { ...services, authenticate: createAuthenticate(services) };

  const app = express();
  app.disable('etag');
  app.use(requestLog(log), helmet());
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  // Sync decodes its large bodies after authenticating, and compresses only replies with records.
  app.use(syncRouter(context));
  app.use(compressReply, jsonBodies(services.limits));
  app.use(ROUTERS.map((router) => router(context)));
  app.use(() => {
    throw notFound('There is no such route.');
  });
  app.use(errorReplies(log));
  return app;
}
