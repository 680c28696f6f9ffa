import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { edit } from '../../domain/reconcile';
import type { Friend } from '../../domain/records';
import { PUSH_PAGE } from '../../domain/wire/sync';
import { DEFAULT_LIMITS } from '../../server/limits/limits';
import { newEmail, startTestServer, type TestServer, type TestUser } from '../support/server';
import { MADE_AT, aFriend, aShop, minutesLater } from '../support/wireRecords';

const LIMITS = {
  requestsPerAccount: { count: 40, minutes: 1 },
  codesPerAddress: { count: 2, minutes: 60 },
  unknownIdsPerAccount: { count: 5, minutes: 15 },
  unknownIdsPerAddress: { count: 8, minutes: 15 },
  newIdsPerAccount: { count: 2, minutes: 60 },
  accountRecords: 5,
  accountBytes: 13_000,
};

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ limits: LIMITS });
});
beforeEach(() => server.clock.advance({ days: 1 }));
afterAll(() => server.close());

/** How many of the parallel requests got each status. */
async function tally(count: number, send: (index: number) => Promise<{ status: number }>) {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(
    Array.from({ length: count }, (_, index) => send(index)),
  )) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

const push = ({ api }: TestUser, friends: Friend[]) =>
  api.records.sync({ cursor: null, changes: { friends } });
const refusal = (status: number, code: string) => ({ status, body: { error: { code } } });

describe('limits on size', () => {
  test('the largest page that a phone sends is well within them', () => {
    const mostBytesPerCharacter = 3;
    expect(DEFAULT_LIMITS.pushRecords).toBeGreaterThanOrEqual(PUSH_PAGE.records * 4);
    expect(DEFAULT_LIMITS.syncBodyBytes).toBeGreaterThanOrEqual(
      PUSH_PAGE.characters * mostBytesPerCharacter * 4,
    );
  });

  test('a body that is too large, too deep or too many records is refused', async () => {
    const { token } = await server.newSession();
    const post = (route: string, body: unknown) => server.request('POST', route, { token, body });
    expect(await post('/shop-shares', { name: 'a'.repeat(70_000) })).toMatchObject(
      refusal(413, 'too_large'),
    );
    expect(await post('/sync', { padding: 'a'.repeat(4_200_000) })).toMatchObject(
      refusal(413, 'too_large'),
    );
    expect(
      await post('/sync', {
        changes: { friends: Array(1001).fill({}), shops: Array(1000).fill({}) },
      }),
    ).toMatchObject(refusal(413, 'too_large'));
    expect(await post('/sync', '['.repeat(100_000) + ']'.repeat(100_000))).toMatchObject(
      refusal(400, 'too_deep'),
    );
  });

  test('a compressed body is measured unpacked', async () => {
    const { status } = await fetch(`${server.url}/sync`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Content-Encoding': 'gzip',
        Authorization: `Bearer ${(await server.newSession()).token}`,
      },
      body: gzipSync(JSON.stringify({ padding: 'a'.repeat(5_000_000) })),
    });
    expect(status).toBe(413);
  });

  test('a full account refuses new records by name, and still takes edits and deletions', async () => {
    const user = await server.newSession();
    const friends = Array.from({ length: 6 }, () => aFriend());
    const full = [{ kind: 'friends', id: friends[5]!.id, code: 'account_full' }];
    expect((await push(user, friends)).rejected).toMatchObject(full);
    const deleted = edit('friends', friends[0]!, { deletedAt: MADE_AT }, minutesLater(1));
    const reply = await push(user, [friends[5]!, deleted]);
    expect(reply.rejected).toMatchObject(full);
    expect(reply.changes.friends).toContainEqual(deleted);
  });

  test('an account is full by bytes too, with room left to edit', async () => {
    const user = await server.newSession();
    const memo = 'あ'.repeat(2000);
    const friends = [aFriend(), aFriend({ memo }), aFriend({ memo }), aFriend({ memo })];
    expect((await push(user, friends)).rejected).toMatchObject([
      { id: friends[3]!.id, code: 'account_full' },
    ]);
    expect(
      (await push(user, [edit('friends', friends[0]!, { memo }, minutesLater(1))])).rejected,
    ).toEqual([]);
  });

  test('parallel pushes can’t overfill an account', async () => {
    const user = await server.newSession();
    const replies = await Promise.all(Array.from({ length: 12 }, () => push(user, [aFriend()])));
    expect(replies.flatMap(({ rejected }) => rejected)).toHaveLength(7);
  });
});

describe('limits on rate', () => {
  const guess = ({ token }: TestUser) => server.request('GET', '/profiles/AAAAAAAA', { token });

  test('an account’s phones share its request rate, which holds up nobody else and recovers', async () => {
    const user = await server.newSession();
    const tokens = [user.token, (await server.newSession(user.email)).token];
    const counts = await tally(50, (index) =>
      server.request('GET', '/profile', { token: tokens[index % 2] }),
    );
    expect(counts).toEqual({ 200: 40, 429: 10 });
    await expect((await server.newSession()).api.profile.get()).resolves.toBeDefined();
    server.clock.advance({ minutes: 1 });
    expect(await user.api.profile.get()).toEqual(user.profile);
  });

  test('guessing IDs is cut off on all three routes, for a right guess too', async () => {
    const [guesser, target] = [await server.newSession(), await server.newSession()];
    const share = await target.api.shopShares.create(aShop());
    expect(await tally(20, () => guess(guesser))).toEqual({ 404: 5, 429: 15 });
    const limited = { kind: 'rateLimited' };
    await expect(guesser.api.profile.find(target.profile.shareId)).rejects.toMatchObject(limited);
    await expect(guesser.api.exchanges.create(target.profile.shareId)).rejects.toMatchObject(
      limited,
    );
    await expect(guesser.api.shopShares.find(share.shareId)).rejects.toMatchObject(limited);
    expect((await target.api.profile.find(guesser.profile.shareId)).id).toBe(guesser.profile.id);
  });

  test('a guesser gains little from more accounts', async () => {
    const [first, second] = [await server.newSession(), await server.newSession()];
    await tally(5, () => guess(first));
    expect(await tally(5, () => guess(second))).toEqual({ 404: 3, 429: 2 });
  });

  test('IDs that are found don’t count as guesses', async () => {
    const { api, profile } = await server.newSession();
    for (let scan = 0; scan < 12; scan++)
      expect((await api.profile.find(profile.shareId)).id).toBe(profile.id);
  });

  test('an account can make only so many IDs', async () => {
    const { api } = await server.newSession();
    await api.shopShares.create(aShop());
    await api.profile.changeShareId();
    await expect(api.shopShares.create(aShop())).rejects.toMatchObject({ kind: 'rateLimited' });
  });

  test.each([
    ['without a trusted proxy, a forwarded address is ignored', 0, '192.0.2.', { 204: 2, 429: 2 }],
    ['behind a proxy, each caller has its own count', 1, '192.0.2.', { 204: 4 }],
    ['one IPv6 network is one caller', 1, '2001:db8::', { 204: 2, 429: 2 }],
  ])('%s', async (_name, proxies, prefix, expected) => {
    server.app.set('trust proxy', proxies);
    const counts = await tally(4, (index) =>
      server.request('POST', '/auth/code', {
        body: { email: newEmail() },
        headers: { 'X-Forwarded-For': `${prefix}${index + 1}` },
      }),
    );
    expect(counts).toEqual(expected);
  });
});

test('the API’s page lists every limit', () => {
  const page = readFileSync(path.join(__dirname, '../../docs/api.md'), 'utf8');
  expect(Object.keys(DEFAULT_LIMITS).filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});
