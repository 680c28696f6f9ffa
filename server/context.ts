import type { Authenticate } from './auth/authenticate';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Limits } from './limits/limits';
import type { Log } from './log';
import type { Mailer } from './mail/mailer';
import type { Providers } from './social/providers/provider';

/** What the server is handed. */
export interface Services {
  db: Database;
  mailer: Mailer;
  clock: Clock;
  /** Where phones reach this server, without a trailing slash. */
  publicUrl: string;
  providers: Providers;
  /** The only addresses that a social sign-in may end at. An answer nobody asked for gets the first. */
  returnUrls: readonly [string, ...string[]];
  limits: Limits;
  log: Log;
}

/** What each resource's router is built from. */
export interface Context extends Services {
  authenticate: Authenticate;
}
