import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { KINDS, STAMPED_FIELDS } from '../../domain/records';
import { syncReplySchema } from '../../domain/wire/sync';
import { NO_RATE_LIMITS, startTestServer, type TestServer } from '../support/server';
import { aFriend, aShop, aStaffMember, anEncounter, pullAll } from '../support/wireRecords';
import { walkRoutes } from './routes';

const IMPOSSIBLE_TIMES = [
  '2026-02-30T00:00:00.000Z',
  '2026-01-01T24:00:00Z',
  '2026-01-01T00:00:00+99:99',
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00.000Z',
];
const ODD_VALUES = [
  ...IMPOSSIBLE_TIMES,
  '',
  '\0',
  'a\0b',
  '\ud800',
  'a\udc00b',
  '\ud83c\0\udf7a',
  '__proto__',
  null,
  true,
  -1,
  1e308,
  5e-324,
  [],
  ['\0'],
  ['a\ud800'],
  {},
  { '\0': '\0' },
];

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ limits: NO_RATE_LIMITS, mailer: { send: async () => {} } });
});
afterAll(() => server.close());

const sync = (token: string, changes: unknown, cursor: string | null = null) =>
  server.request('POST', '/sync', { token, body: { cursor, changes } });

describe('bad input', () => {
  test('broken JSON gets a 400 that says so, on every route that takes a body', async () => {
    const { token } = await server.newSession();
    for (const { name, method, pathWith } of walkRoutes(server.app).filter(
      ({ takesBody }) => takesBody,
    )) {
      for (const body of ['{"a":', '{"a":"\0"}', '<html>']) {
        const reply = await server.request(method, pathWith('x'), { token, body });
        expect(reply, name).toMatchObject({
          status: 400,
          body: { error: { code: 'invalid_json' } },
        });
      }
    }
  });

  test.each([
    { 'Content-Type': 'text/plain' },
    { 'Content-Type': 'application/json; charset=unheard-of' },
    { 'Content-Encoding': 'gzip' },
    { 'Content-Encoding': 'unheard-of' },
  ] as Record<string, string>[])(
    'a body sent with %j is refused in the usual shape',
    async (headers) => {
      const { token } = await server.newSession();
      const reply = await server.request('POST', '/sync', { token, body: {}, headers });
      expect(reply.body.error.code).toBe('invalid_request');
    },
  );

  test('nothing in a path or a query gives a 500', async () => {
    const texts = [
      '%00',
      'a%00b',
      '%ED%A0%80',
      '%',
      '%E3%81',
      "'--",
      ...IMPOSSIBLE_TIMES.map(encodeURIComponent),
    ];
    for (const { name, method, pathWith } of walkRoutes(server.app)) {
      const { token } = await server.newSession();
      for (const text of texts) {
        const path = `${pathWith(text)}?since=${text}&q=${text}&state=${text}&lang=${text}`;
        expect(
          (await server.request(method, path, { token })).status,
          `${name} ${text}`,
        ).toBeLessThan(500);
      }
    }
  });

  test('no value of any field of a body gives a 500', async () => {
    const { token, api, email } = await server.newSession();
    const visibleFields = ['nickname', 'drinks', 'birthday'];
    const bodies: [string, string, () => Promise<object>][] = [
      ['POST', '/auth/code', async () => ({ email, locale: 'ja' })],
      ['POST', '/auth/signin', async () => ({ email, code: '123456' })],
      ['POST', '/auth/signin', async () => ({ ticket: 'a', verifier: 'b' })],
      ['POST', '/exchanges', async () => ({ shareId: 'AAAAAAAA' })],
      ['POST', '/shop-shares', async () => ({ name: 'a', address: 'b', lat: 1 })],
      ['POST', '/sync', async () => ({ cursor: null, changes: {} })],
      [
        'PUT',
        '/profile',
        async () => ({
          updatedAt: (await api.profile.get()).updatedAt,
          visibleFields,
          nickname: 'a',
          drinks: [],
          birthday: null,
        }),
      ],
    ];
    for (const [method, path, valid] of bodies) {
      for (const field of Object.keys(await valid())) {
        for (const value of ODD_VALUES) {
          const body = { ...(await valid()), [field]: value };
          expect(
            (await server.request(method, path, { token, body })).status,
            JSON.stringify(body),
          ).toBeLessThan(500);
        }
      }
    }
  });

  test('NUL bytes and lone surrogates are dropped, and the rest of the text is kept', async () => {
    const { token } = await server.newSession();
    const { body } = await sync(token, {
      friends: [aFriend({ nickname: 'け\0ん', memo: '🍺\ud83cと\udf7a𠮷' })],
    });
    expect(body.changes.friends).toMatchObject([{ nickname: 'けん', memo: '🍺と𠮷' }]);
  });

  test('impossible dates and things that are no records are rejected one by one', async () => {
    const { token } = await server.newSession();
    const good = aFriend({ birthday: { month: 2, day: 29 } });
    const bad = [
      ...IMPOSSIBLE_TIMES.map((updatedAt) => aFriend({ updatedAt })),
      aFriend({ birthday: { month: 2, day: 30 } }),
      aFriend({ birthday: { month: 2, day: 29, year: 2001 } }),
      ...ODD_VALUES,
    ];
    const encounters = [anEncounter(good, aShop(), { date: '2026-02-30' })];
    const reply = syncReplySchema.parse(
      (await sync(token, { friends: [...bad, good], encounters })).body,
    );
    expect(reply.rejected).toHaveLength(bad.length + 1);
    expect(reply.changes).toMatchObject({ friends: [good], encounters: [] });
  });

  test('whatever a record holds, it is either rejected or stored so that phones can read it', async () => {
    const { token, api } = await server.newSession();
    const valid = {
      friends: aFriend,
      shops: aShop,
      staff: () => aStaffMember(aShop()),
      encounters: () => anEncounter(aFriend(), aShop()),
    };
    const values = [
      ...ODD_VALUES,
      ...fc.sample(fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }), { seed: 1, numRuns: 50 }),
    ];
    let accepted = 0;
    for (const kind of KINDS) {
      const fields = ['id', 'updatedAt', 'stamps', ...STAMPED_FIELDS[kind]];
      const list = fields.flatMap((field) =>
        values.map((value) => ({ ...valid[kind](), [field]: value })),
      );
      accepted +=
        list.length -
        syncReplySchema.parse((await sync(token, { [kind]: list })).body).rejected.length;
    }
    expect(accepted).toBeGreaterThan(100);
    expect((await pullAll(api)).pulled.size).toBe(accepted);
  });
});
