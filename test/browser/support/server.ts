import { randomUUID } from 'node:crypto';
import path from 'node:path';
import express from 'express';
import { freshCode } from '../../../dev/app/freshCode';
import { RETURN_PATH } from '../../../dev/browser/names';
import { startLocalProvider } from '../../../dev/provider';
import { SAMPLE_LOGIN } from '../../../dev/samples/logins';
import { fillShowcase } from '../../../dev/samples/showcase';
import { upload } from '../../../dev/samples/upload';
import { CODES_PATH, codesIn, devFront } from '../../../dev/server/front';
import type { Changes } from '../../../domain/records';
import { rateCounters } from '../../../server/db/schema/rateCounters';
import { listen } from '../../../server/http/listen';
import { startTestServer, type TestUser } from '../../support/server';
import { APP_BUILD } from './exportApp';

const HOST = '127.0.0.1';

export interface Account extends TestUser {
  /** Sends records as another phone would. An open phone sees them at its next sync. */
  seed(records: Changes): Promise<void>;
}

export type Server = Awaited<ReturnType<typeof startServer>>;

/** The test server as the dev server fronts it, and the exported app, all on free ports. */
export async function startServer() {
  const files = await listen(HOST, 0, express().use(express.static(APP_BUILD)));
  const appUrl = `http://${HOST}:${files.port}`;
  const provider = await startLocalProvider(HOST, HOST);
  const server = await startTestServer({
    providers: provider.providers,
    returnUrls: [appUrl + RETURN_PATH],
  });
  const front = await listen(HOST, 0, devFront(server.app, server.inbox, [appUrl]));
  const apiUrl = `http://${HOST}:${front.port}`;

  async function createAccount(email?: string): Promise<Account> {
    const user = await server.newSession(email);
    return { ...user, seed: (records) => upload(user.api, records) };
  }

  return {
    ...server,
    appUrl,
    /** Where phones call the API. */
    apiUrl,
    codesUrl: apiUrl + CODES_PATH,
    appFile: (url: string) =>
      path.join(APP_BUILD, decodeURIComponent(new URL(url).pathname).replace(/\/$/, '/index.html')),

    createAccount,
    /** A copy of the dev server's sample account, with peers of its own. */
    async showcase(): Promise<Account> {
      const copy = randomUUID();
      const own = (email: string) => createAccount(`${copy}.${email}`);
      await fillShowcase(async (email) => (await own(email)).api, server.clock.now());
      return own(SAMPLE_LOGIN.email);
    },
    freshCode: (email: string) =>
      freshCode(server.connect, async () => codesIn(server.inbox), email),
    /** Undoes what one test could do to the next. */
    async reset() {
      server.clock.advance({ seconds: (Date.now() - server.clock.now()) / 1000 });
      await server.db.delete(rateCounters);
    },

    async close() {
      await Promise.all([files.close(), front.close(), provider.close()]);
      await server.close();
    },
  };
}
