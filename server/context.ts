import type { Authenticate } from './auth/authenticate';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Limits } from './limits/limits';
import type { Log } from './log';
import type { Mailer } from './mail/mailer';

/** What the server is handed. */
export interface Services {
  db: Database;
  mailer: Mailer;
  clock: Clock;
  /** Where phones reach this server, without a trailing slash. */
  publicUrl: string;
  limits: Limits;
  log: Log;
}

/** What each resource's router is built from. */
export interface Context extends Services {
  authenticate: Authenticate;
}
