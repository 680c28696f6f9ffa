import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { readSettings } from '../../server/settings';
import { TEST_LOGINS } from '../samples/logins';
import { startBackend } from './backend';
import { startMetro } from './metro';
import { LOOPBACK, claimPort, lanAddress, lanAt } from './network';
import { devSettingsSchema } from './settings';

function printTable(rows: [label: string, value: string | undefined][]): void {
  const lines = rows.flatMap(([label, value]) => (value ? `  ${label.padEnd(18)}${value}` : []));
  console.log(`${lines.join('\n')}\n`);
}

async function develop(): Promise<number> {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean', default: false }, fake: { type: 'boolean' } },
  });
  const settings = readSettings(devSettingsSchema, process.env);
  const network = values.lan ? lanAt(settings.LAN_ADDRESS ?? lanAddress()) : LOOPBACK;

  // Expo would offer another port, which the API wouldn't know to let in.
  const { port, close } = await claimPort(network, settings.APP_PORT, 'APP_PORT');
  const appUrls = ['localhost', '127.0.0.1', network.host].map((host) => `http://${host}:${port}`);
  const backend = values.fake
    ? undefined
    : await startBackend({
        databaseUrl: settings.DATABASE_URL,
        port: settings.PORT,
        network,
        appUrls,
      });
  await close();

  console.log('\nNajimi is starting. The first page takes a minute to build.\n');
  printTable([
    ['App', appUrls[0]],
    ['App in Expo Go', network.lan ? `exp://${network.host}:${port}` : undefined],
    ['API', backend?.api ?? 'in memory'],
    ['Mail inbox', backend?.inbox],
    ['Sign-in provider', backend?.provider],
  ]);
  console.log('Test logins, one tap each in the dev panel:\n');
  printTable(TEST_LOGINS.map(({ label, email }) => [label, email]));
  if (network.lan) console.log('Anyone on this network can sign in to any account here.\n');

  const metro = startMetro(network, port, backend?.api);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit'])
    process.on(signal, () => metro.kill());
  await once(metro, 'exit');
  return metro.exitCode ?? 0;
}

develop().then(
  (status) => process.exit(status),
  (error: Error) => {
    console.error(`\n${error.message}\n`, error.cause ?? '');
    process.exit(1);
  },
);
