import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { tablesHolding } from '../support/database';
import { newEmail, startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.clock.advance({ days: 1 }));
afterAll(() => server.close());

const ask = (email: string, locale?: string) =>
  server.request('POST', '/auth/code', { body: { email, locale } });
const attempt = (email: string, code: string) =>
  server.request('POST', '/auth/signin', { body: { email, code } });
const wrong = (code: string) => (code === '000000' ? '000001' : '000000');
const statuses = (replies: { status: number }[]) => replies.map(({ status }) => status).sort();
const times = <T>(count: number, work: () => Promise<T>) =>
  Promise.all(Array.from({ length: count }, work));

async function codeFor(email: string) {
  expect((await ask(email)).status).toBe(204);
  return server.inbox.latestCode(email)!;
}

describe('email sign-in', () => {
  test('the mailed code opens a new account whose profile shows nickname and reading only', async () => {
    const { profile } = await server.signIn();
    expect(profile).toEqual({
      id: expect.any(String),
      shareId: expect.stringMatching(/^[A-Z2-9]{8}$/),
      visibleFields: ['nickname', 'reading'],
      updatedAt: expect.any(String),
    });
  });

  test('a second phone gets the same account and a session of its own', async () => {
    const first = await server.signIn();
    const second = await server.signIn(first.email);
    expect(second).toMatchObject({ userId: first.userId, profile: first.profile });
    await first.api.auth.signOut();
    await expect(first.api.auth.signOut()).rejects.toMatchObject({ kind: 'unauthorized' });
    await expect(second.api.auth.signOut()).resolves.toBeUndefined();
  });

  test('case, spaces and full-width characters are forgiven in address and code', async () => {
    const { userId } = await server.signIn('ken@example.com');
    await ask(' Ｋｅｎ＠Example.COM　');
    const code = server.inbox.latestCode('ken@example.com')!;
    const wide = [...code].map((digit) => '０１２３４５６７８９'[Number(digit)]).join(' ');
    expect((await attempt('KEN@example.com ', wide)).body.userId).toBe(userId);
  });

  test('the mail is in the phone’s language', async () => {
    await ask(newEmail(), 'ja-JP');
    await ask(newEmail(), 'fr');
    const [japanese, other] = server.inbox.mails.slice(-2);
    expect(japanese!.subject).toBe(`${japanese!.code} なじみのログインコード`);
    expect(other!.subject).toBe(`${other!.code} is your Najimi sign-in code`);
  });

  test('no table holds a code, a token, or an address that never signed in', async () => {
    const email = newEmail();
    const code = await codeFor(email);
    expect(await tablesHolding(server.db, `"${code}"`)).toEqual([]);
    expect(await tablesHolding(server.db, email)).toEqual([]);
    const { token } = (await attempt(email, code)).body;
    expect(await tablesHolding(server.db, token)).toEqual([]);
    expect(await tablesHolding(server.db, email)).toEqual(['users']);
  });

  test('a code works for ten minutes, and for its own address only', async () => {
    const [early, late] = [newEmail(), newEmail()];
    const [earlyCode, lateCode] = [await codeFor(early), await codeFor(late)];
    expect((await attempt(newEmail(), earlyCode)).status).toBe(400);
    server.clock.advance({ minutes: 9 });
    expect((await attempt(early, earlyCode)).status).toBe(200);
    server.clock.advance({ minutes: 1 });
    expect(await attempt(late, lateCode)).toMatchObject({
      status: 400,
      body: { error: { code: 'wrong_code' } },
    });
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right code answers %i', async (tries, status) => {
    const email = newEmail();
    const code = await codeFor(email);
    await times(tries, () => attempt(email, wrong(code)));
    expect((await attempt(email, code)).status).toBe(status);
  });

  test('twenty parallel tries of one code sign in once, and lock nobody out', async () => {
    const email = newEmail();
    const code = await codeFor(email);
    expect(statuses(await times(20, () => attempt(email, code)))).toEqual([
      200,
      ...Array(19).fill(400),
    ]);
    expect((await attempt(email, await codeFor(email))).status).toBe(200);
  });

  test('of fifty parallel wrong guesses only five are compared with the code', async () => {
    const email = newEmail();
    const code = await codeFor(email);
    await times(50, () => attempt(email, wrong(code)));
    const { rows } = await server.db.$client.query(
      `select used from rate_counters where rate = 'wrongCodesPerEmail' order by resets_at desc limit 1`,
    );
    expect(rows).toEqual([{ used: 5 }]);
    expect((await attempt(email, code)).status).toBe(400);
  });

  test('a resend doesn’t reset the failures: ten an hour, thirty a day', async () => {
    const email = newEmail();
    for (let hour = 0; hour < 3; hour++) {
      for (const tries of [4, 4, 2]) {
        const code = await codeFor(email);
        expect(statuses(await times(tries, () => attempt(email, wrong(code))))).toEqual(
          Array(tries).fill(400),
        );
      }
      expect((await attempt(email, await codeFor(email))).status).toBe(429);
      server.clock.advance({ hours: 1 });
    }
    expect((await attempt(email, await codeFor(email))).status).toBe(429);
    server.clock.advance({ days: 1 });
    expect((await attempt(email, await codeFor(email))).status).toBe(200);
  });

  test('one address gets ten mails an hour, and is told how long to wait', async () => {
    const email = newEmail();
    const replies = await times(12, () => ask(email));
    expect(statuses(replies)).toEqual([...Array(10).fill(204), 429, 429]);
    expect(server.inbox.mails.filter(({ to }) => to === email)).toHaveLength(10);
    const refused = replies.find(({ status }) => status === 429)!;
    server.clock.advance({ seconds: Number(refused.headers.get('Retry-After')) });
    expect((await ask(email)).status).toBe(204);
  });

  test('a whole bar signs in from behind one network address', async () => {
    const guests = await times(60, () => server.signIn());
    expect(new Set(guests.map(({ userId }) => userId)).size).toBe(60);
  });

  test.each([
    '',
    'ken',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'a\0@example.com',
  ])('%j is refused as an address', async (email) => {
    expect(await ask(email)).toMatchObject({
      status: 400,
      body: { error: { message: 'email: invalidEmail' } },
    });
  });
});
