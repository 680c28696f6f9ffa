import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { freshCode } from '../../dev/app/freshCode';
import { httpBackend } from '../../dev/app/httpBackend';
import { EMPTY_LOGIN, SAMPLE_LOGIN } from '../../dev/samples/logins';
import { SHINJUKU } from '../../dev/samples/shinjuku';
import { lanAddress } from '../../dev/server/network';
import { databaseRemedy } from '../../dev/server/remedy';
import { listen } from '../../server/http/listen';
import { administer, createTestDatabase, readAllTables } from '../support/database';
import { startTestServer } from '../support/server';

const STARTING = { timeout: 90_000, interval: 200 };

/** What `npm run dev` runs, on free ports. */
function runDev(env: Record<string, string>, ...args: string[]) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts', ...args], {
    env: { ...process.env, NODE_ENV: undefined, PORT: '0', APP_PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([status]) => ({ status, output: output.trim() }));
  const stop = () => (child.kill(), ended);
  onTestFinished(async () => void (await stop()));
  const printed = (label: string) =>
    vi.waitUntil(() => output.match(new RegExp(`^ +${label} +(\\S+)`, 'm'))?.[1], STARTING);
  return { ended, stop, printed, output: () => output };
}

async function refusalOf(env: Record<string, string>) {
  const { status, output } = await runDev(env).ended;
  expect(status).toBe(1);
  expect(output.split('\n').length).toBeLessThanOrEqual(6);
  return output;
}

/** The address of a database that doesn't exist yet. */
async function missingDatabase() {
  const { name, url, drop } = await createTestDatabase({ migrated: false });
  await drop();
  onTestFinished(() => administer(`drop database if exists ${name} with (force)`));
  return { name, url };
}

const withLogin = (url: string, username: string, password: string) =>
  Object.assign(new URL(url), { username, password }).href;

async function logIn(apiUrl: string, email: string) {
  const { services, readCodes } = httpBackend(apiUrl, `${apiUrl}/dev/codes`);
  const { connect } = services;
  const { token } = await connect().auth.signIn(await freshCode(connect, readCodes!, email));
  const api = connect(token);
  return { api, ...(await api.records.sync({ cursor: null, changes: {} })) };
}

test('npm run dev creates the database, seeds it once, and serves the API and the app', async () => {
  const { url: DATABASE_URL } = await missingDatabase();
  const first = runDev({ DATABASE_URL });
  const [apiUrl, appUrl] = await Promise.all([first.printed('API'), first.printed('App')]);
  expect(await first.printed(SAMPLE_LOGIN.label)).toBe(SAMPLE_LOGIN.email);

  expect((await logIn(apiUrl, EMPTY_LOGIN.email)).changes.friends ?? []).toEqual([]);
  const { api, changes } = await logIn(apiUrl, SAMPLE_LOGIN.email);
  expect(changes.friends).toHaveLength(68);
  expect((await api.exchanges.linked()).linkedIds).toHaveLength(3);
  expect(await api.venues.search({ ...SHINJUKU, radius: 500 })).not.toEqual([]);
  expect(first.output()).toMatch(/Sign-in code for sample@example.com: \d{6}/);

  const readableBy = async (Origin: string) => {
    const { headers } = await fetch(`${apiUrl}/dev/codes`, { headers: { Origin } });
    return headers.has('Access-Control-Allow-Origin');
  };
  expect([await readableBy(appUrl), await readableBy('https://example.com')]).toEqual([
    true,
    false,
  ]);

  const page = await vi.waitFor(() => fetch(appUrl), STARTING);
  expect(await page.text()).toContain('<title>Najimi</title>');
  await first.stop();
  await expect(fetch(appUrl)).rejects.toThrow();

  const second = runDev({ DATABASE_URL });
  expect((await logIn(await second.printed('API'), SAMPLE_LOGIN.email)).changes).toEqual(changes);
}, 240_000);

test('npm run dev:fake needs no database', async () => {
  const { name, url } = await missingDatabase();
  const fake = runDev({ DATABASE_URL: withLogin(url, name, 'unknown') }, '--fake');
  const appUrl = await fake.printed('App');
  expect((await vi.waitFor(() => fetch(appUrl), STARTING)).status).toBe(200);
}, 180_000);

describe('npm run dev says what to do in a few lines', () => {
  test("about a database with accounts that it didn't seed, which it leaves untouched", async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    await server.newSession();
    const before = await readAllTables(server.db);
    for (const attempt of ['first', 'second']) {
      expect(await refusalOf({ DATABASE_URL: server.database.url }), attempt).toContain(
        "has accounts, but npm run dev didn't seed it",
      );
    }
    expect(await readAllTables(server.db)).toEqual(before);
  });

  test("when PostgreSQL isn't answering", async () => {
    const { server, port, close } = await listen('127.0.0.1', 0);
    onTestFinished(close);
    server.on('connection', (socket) => socket.destroy());
    const output = await refusalOf({ DATABASE_URL: `postgres://me:secret@127.0.0.1:${port}/x` });
    expect(output).toContain(`PostgreSQL isn't answering at 127.0.0.1:${port}`);
    expect(output).toContain('npm run dev:fake');
    expect(output).not.toContain('secret');
  });

  test('when the role is missing', async () => {
    const { name, url } = await missingDatabase();
    const output = await refusalOf({ DATABASE_URL: withLogin(url, name, 'secret') });
    expect(output).toContain('refused the login');
    expect(output).toContain(`ROLE "${name}" LOGIN CREATEDB`);
    expect(output).not.toContain('secret');
  });

  // Whether a server checks passwords at all is up to its owner, so these aren't run against it.
  test.each([
    { code: '28P01', message: 'password authentication failed for user "postgres"' },
    { code: '28000', message: 'role "postgres" does not exist' },
    { message: 'SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string' },
  ])('when the login is refused with $message', (error) => {
    const url = new URL('postgres://postgres:postgres@localhost:5432/najimi_dev');
    expect(databaseRemedy(error, url).message).toContain(
      `ROLE "postgres" LOGIN CREATEDB PASSWORD 'postgres';`,
    );
  });

  test('when its port is taken', async () => {
    const { port, close } = await listen('127.0.0.1', 0);
    onTestFinished(close);
    const { url } = await missingDatabase();
    expect(await refusalOf({ DATABASE_URL: url, PORT: String(port) })).toBe(
      `Port ${port} is in use. Stop what has it, or set PORT to another.`,
    );
  });

  test.each([
    ['localhost:5432', 'must start with postgres://'],
    ['postgres://me:pass#word@localhost/najimi_dev', 'Percent-encode'],
  ])('when DATABASE_URL is %s', async (DATABASE_URL, advice) => {
    expect(await refusalOf({ DATABASE_URL })).toContain(advice);
  });
});

test('--lan goes by an address that a phone can reach', () => {
  const lo = [{ family: 'IPv4', internal: true, address: '127.0.0.1' }];
  const wifi = [
    { family: 'IPv6', internal: false, address: '2001:db8::7' },
    { family: 'IPv4', internal: false, address: '192.0.2.7' },
  ];
  expect(lanAddress({ lo, wifi })).toBe('192.0.2.7');
  expect(() => lanAddress({ lo })).toThrow('needs a network');
});
