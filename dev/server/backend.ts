import { APP_RETURN_URL } from '../../domain/appIdentity';
import { createApp } from '../../server/app';
import { openSession } from '../../server/auth/sessions';
import { userIdForEmail } from '../../server/auth/users';
import { systemClock as clock } from '../../server/clock';
import { createLog } from '../../server/log';
import { smtpMailer } from '../../server/mail/mailer';
import { startPurging } from '../../server/purge';
import { connectOverHttp, type Api } from '../../src/api';
import { RETURN_PATH } from '../browser/names';
import { startLocalProvider } from '../provider';
import { fillShowcase } from '../samples/showcase';
import { loadSampleVenues } from '../venues/load';
import { openDevDatabase, seedOnce } from './database';
import { devFront } from './front';
import { startInbox } from './inbox';
import { claimPort, type Network } from './network';

/** Every tap on a test login asks for a code. */
const CODES = { count: 1000, minutes: 60 };

interface Options {
  databaseUrl: string;
  network: Network;
  port: number;
  /** The addresses that a browser may open the app at. */
  appUrls: string[];
}

type Addresses = Record<'api' | 'inbox' | 'provider', string>;

/** The real API with local stand-ins for what it calls. They run until the process ends. */
export async function startBackend(options: Options): Promise<Addresses> {
  const { databaseUrl, network, port, appUrls } = options;
  const db = await openDevDatabase(databaseUrl);
  const http = await claimPort(network, port, 'PORT');
  const publicUrl = `http://${network.host}:${http.port}`;
  const inbox = await startInbox({
    onMail: ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`),
  });
  const provider = await startLocalProvider(network.bind, network.host);
  const log = createLog().child({}, { level: 'warn' });
  const api = createApp({
    db,
    clock,
    publicUrl,
    providers: provider.providers,
    returnUrls: [APP_RETURN_URL, ...appUrls.map((url) => url + RETURN_PATH)],
    mailer: smtpMailer(inbox.url, 'Najimi <najimi@example.com>'),
    limits: { codesPerEmail: CODES, codesPerAddress: CODES },
    log,
  });
  http.server.on('request', devFront(api, inbox, appUrls));

  const connect = connectOverHttp({ baseURL: `http://127.0.0.1:${http.port}`, proxy: false });
  async function signIn(email: string): Promise<Api> {
    const userId = await userIdForEmail(db, email, clock.now());
    return connect((await openSession({ db, clock }, userId)).token);
  }
  await seedOnce(db, async () => {
    await loadSampleVenues(db);
    await fillShowcase(signIn, clock.now());
  });
  startPurging({ db, clock, log });
  return { api: publicUrl, inbox: inbox.url, provider: provider.url };
}
