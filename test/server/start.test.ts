import { describe, expect, onTestFinished, test } from 'vitest';
import { readSettings, settingsSchema } from '../../server/settings';
import { readAllTables } from '../support/database';
import { startTestServer } from '../support/server';
import { settingsFor, spawnServer } from '../support/serverProcess';

const NEEDED = {
  DATABASE_URL: 'postgres://localhost/najimi',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Najimi <najimi@example.com>',
  PUBLIC_URL: 'https://api.example.com/',
};

describe('starting the server', () => {
  test('without settings, it names each one that it needs', async () => {
    const server = spawnServer({});
    expect(await server.exitCode).toBe(1);
    for (const name of Object.keys(NEEDED)) expect(server.output()).toContain(name);
  });

  test('by default it listens on loopback and trusts no proxy', () => {
    expect(readSettings(settingsSchema, { ...NEEDED, PORT: ' ' })).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      TRUST_PROXY: 0,
      PUBLIC_URL: 'https://api.example.com',
    });
  });

  test.each([
    ['1', 1],
    ['loopback', 'loopback'],
  ])('TRUST_PROXY=%s is understood', (TRUST_PROXY, expected) => {
    expect(readSettings(settingsSchema, { ...NEEDED, TRUST_PROXY }).TRUST_PROXY).toBe(expected);
  });

  test.each([
    ['PORT', 'abc'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', 'yes'],
    ['DATABASE_URL', 'postgres://user:pass#word@localhost/najimi'],
    ['SMTP_URL', 'mail.example.com'],
    ['PUBLIC_URL', 'api.example.com'],
  ])('%s=%s is refused by name', (name, value) => {
    expect(() => readSettings(settingsSchema, { ...NEEDED, [name]: value })).toThrow(
      `${name} must`,
    );
  });

  test('a database from a newer version is left untouched, with a message', async () => {
    const newer = await startTestServer();
    onTestFinished(newer.close);
    // Long expired, so that a purge would show.
    newer.clock.advance({ days: -365 });
    await newer.newSession();
    await newer.db.$client.query(
      `insert into drizzle.__drizzle_migrations (hash, created_at) select 'next', max(created_at) + 1 from drizzle.__drizzle_migrations`,
    );
    const before = await readAllTables(newer.db);

    const server = spawnServer(settingsFor(newer));
    expect(await server.exitCode).toBe(1);
    expect(server.output()).toContain('written by a newer version');
    expect(await readAllTables(newer.db)).toEqual(before);
  });
});
