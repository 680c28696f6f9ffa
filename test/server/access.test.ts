import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createLog } from '../../server/log';
import { readAllTables, tablesHolding } from '../support/database';
import { NO_RATE_LIMITS, startTestServer, type TestServer } from '../support/server';
import { aFriend } from '../support/wireRecords';
import { walkRoutes } from './routes';

/** Any route that isn't named here must ask for a session. */
const OPEN_TO_GUESTS = [
  'GET /health',
  'GET /privacy',
  'POST /auth/code',
  'POST /auth/signin',
  'GET /auth/providers',
  'POST /auth/social',
  'GET /auth/callback/:provider',
  'POST /auth/callback/:provider',
  'GET /exports/:token',
];

let server: TestServer;
let logged = '';
beforeAll(async () => {
  const log = createLog({ write: (line) => void (logged += line) });
  server = await startTestServer({ limits: NO_RATE_LIMITS, log });
});
afterAll(() => server.close());

describe('access', () => {
  const deadTokens: Record<string, () => Promise<string | undefined>> = {
    'no token': async () => undefined,
    'a made-up token': async () => 'made-up',
    'a signed-out token': async () => {
      const { api, token } = await server.newSession();
      return api.auth.signOut().then(() => token);
    },
    'a deleted account’s token': async () => {
      const { api, token } = await server.newSession();
      return api.account.delete().then(() => token);
    },
    'a token unused for 180 days': async () => {
      const { token } = await server.newSession();
      server.clock.advance({ days: 180 });
      return token;
    },
  };

  test.each(Object.keys(deadTokens))(
    '%s gets 401 from every route but the guests’',
    async (name) => {
      const token = await deadTokens[name]!();
      const open: string[] = [];
      for (const route of walkRoutes(server.app)) {
        const { status } = await server.request(route.method, route.pathWith('AAAAAAAA'), {
          token,
        });
        if (status !== 401) open.push(route.name);
      }
      expect(open.sort()).toEqual([...OPEN_TO_GUESTS].sort());
    },
  );

  test('no route shows or changes another account, whichever of its ids it is given', async () => {
    const [victim, peer] = [await server.newSession(), await server.newSession()];
    const friend = aFriend({ memo: 'the victim’s memo' });
    const { cursor } = await victim.api.records.sync({
      cursor: null,
      changes: { friends: [friend] },
    });
    await victim.api.profile.put({ ...victim.profile, nickname: 'the victim’s name' });
    await victim.api.exchanges.create(peer.profile.shareId);
    const victimsRows = async () =>
      Object.values(await readAllTables(server.db))
        .flat()
        .filter((row) => {
          const { owner_id, user_id, id } = row as Record<string, unknown>;
          return (owner_id ?? user_id ?? id) === victim.userId;
        });
    const before = await victimsRows();

    for (const { name, method, takesBody, pathWith } of walkRoutes(server.app)) {
      for (const id of [victim.userId, victim.profile.id, friend.id]) {
        const { token, profile } = await server.newSession();
        const ids = { id, userId: id, ownerId: id, ownerUserId: id, profileId: id, shareId: id };
        const changes = {
          friends: [{ ...aFriend({ updatedAt: '2099-01-01T00:00:00.000Z' }), ...ids }],
        };
        const body = {
          ...profile,
          ...ids,
          nickname: 'x',
          name: 'x',
          changes,
          cursor: id === victim.profile.id ? cursor : null,
        };
        const path = `${pathWith(id)}?${new URLSearchParams(ids)}`;
        const { status, text } = await server.request(method, path, {
          token,
          body: takesBody ? body : undefined,
        });
        expect(status, name).toBeLessThan(500);
        for (const secret of [
          'the victim’s',
          victim.email,
          victim.profile.shareId,
          peer.profile.id,
        ]) {
          expect(text, name).not.toContain(secret);
        }
      }
    }
    expect(before.length).toBeGreaterThan(5);
    expect(await victimsRows()).toEqual(before);
  });
});

describe('privacy', () => {
  test('no table holds a hidden memo, a private field or a shared shop’s memo, even if sent', async () => {
    const { token, profile } = await server.newSession();
    const secret = 'ないしょ';
    const replies = await Promise.all([
      server.request('PUT', '/profile', {
        token,
        body: { ...profile, hobbies: [secret], hiddenMemo: secret },
      }),
      server.request('POST', '/shop-shares', {
        token,
        body: { name: 'ABC', memo: secret, hiddenMemo: secret },
      }),
      server.request('POST', '/sync', {
        token,
        body: {
          changes: {
            friends: [
              {
                ...aFriend(),
                hiddenMemo: secret,
                published: { hiddenMemo: secret },
                stamps: { [secret]: profile.updatedAt },
              },
            ],
          },
        },
      }),
    ]);
    expect(replies).toMatchObject([{ status: 200 }, { status: 200 }, { body: { rejected: [] } }]);
    expect(await tablesHolding(server.db, secret)).toEqual([]);
  });

  test('hiding a field erases it', async () => {
    const { api, profile } = await server.newSession();
    const shown = await api.profile.put({
      ...profile,
      visibleFields: ['hobbies'],
      hobbies: ['盆栽'],
    });
    expect(await tablesHolding(server.db, '盆栽')).toEqual(['profiles']);
    await api.profile.put({ ...shown, visibleFields: [] });
    expect(await tablesHolding(server.db, '盆栽')).toEqual([]);
  });

  test('the log holds no token, code, email, ID, memo, search text or position, even on failure', async () => {
    logged = '';
    const { api, token, email, profile } = await server.signIn();
    await api.profile.find(profile.shareId);
    await api.venues.search({ q: 'whisky', lat: 35.123456, lng: 139.654321 });
    await server.request('POST', '/sync', { token, body: '{"memo": "owes me' });
    await server.request('GET', `/nowhere/${email}`);
    await server.db.$client.query(
      `alter table records add constraint broken check (false) not valid`,
    );
    const failing = api.records.sync({
      cursor: null,
      changes: { friends: [aFriend({ memo: 'owes me' })] },
    });
    await expect(failing).rejects.toMatchObject({ kind: 'server' });
    await server.db.$client.query('alter table records drop constraint broken');

    expect(logged).toContain('"route":"/profiles/:shareId"');
    expect(logged).toContain('request failed');
    expect(logged).not.toMatch(new RegExp(`\\b${server.inbox.latestCode(email)}\\b`));
    for (const secret of [token, email, profile.shareId, 'owes me', 'whisky', '35.123456']) {
      expect(logged).not.toContain(secret);
    }
  });
});
