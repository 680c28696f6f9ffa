import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startInbox } from '../../dev/server/inbox';
import { edit } from '../../domain/reconcile';
import { inTransaction } from '../../server/db/database';
import { smtpMailer } from '../../server/mail/mailer';
import { administer, createTestDatabase } from '../support/database';
import { newEmail, signInByCode, startTestServer, type TestServer } from '../support/server';
import { settingsFor, spawnServer } from '../support/serverProcess';
import { aFriend, minutesLater, pullAll } from '../support/wireRecords';
import { midWrite } from './stall';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const aPush = () => ({ cursor: null, changes: { friends: [aFriend(), aFriend(), aFriend()] } });

describe('the server’s process', () => {
  test('killed mid-sync, it keeps no half of the push, and the retry goes through', async () => {
    const doomed = spawnServer(settingsFor(server));
    const [{ connect }, user, request] = [await doomed.ready(), await server.newSession(), aPush()];
    const pushing = midWrite(
      server.db,
      () => connect(user.token).records.sync(request),
      () => {
        doomed.kill('SIGKILL');
        return doomed.exitCode;
      },
    );
    await expect(pushing).rejects.toMatchObject({ kind: 'offline' });
    expect(
      (await server.db.$client.query('select from records where owner_id = $1', [user.userId]))
        .rows,
    ).toEqual([]);
    expect((await user.api.records.sync(request)).changes).toMatchObject(request.changes);
  });

  test('on SIGTERM to `npm run server` it finishes the sync under way, takes no more, and exits 0', async () => {
    const stopping = spawnServer(settingsFor(server), [
      'npm',
      'run',
      '--no-update-notifier',
      'server',
    ]);
    const [{ connect }, user, request] = [
      await stopping.ready(),
      await server.newSession(),
      aPush(),
    ];
    const api = connect(user.token);
    const reply = await midWrite(
      server.db,
      () => api.records.sync(request),
      async () => {
        stopping.kill('SIGTERM');
        await stopping.printed(/stopping/);
        await expect(api.profile.get()).rejects.toMatchObject({ kind: 'offline' });
      },
    );
    expect(reply.changes).toMatchObject(request.changes);
    expect(await stopping.exitCode).toBe(0);
  });

  test('two instances start together on an empty database and serve one account without a gap', async () => {
    const database = await createTestDatabase({ migrated: false });
    onTestFinished(database.drop);
    const start = () => spawnServer(settingsFor({ ...server, database })).ready();
    const [one, two] = await Promise.all([start(), start()]);

    const email = newEmail();
    await one.connect().auth.requestCode({ email });
    const { token } = await two
      .connect()
      .auth.signIn({ email, code: server.inbox.latestCode(email)! });
    const through = (turn: number) => (turn % 2 ? one : two).connect(token);

    const shared = aFriend();
    const patches = [{ memo: 'a' }, { reading: 'あ' }, { appearance: 'b' }, { drinks: ['c'] }];
    const friends = [
      ...patches.map((patch) => edit('friends', shared, patch, minutesLater(1))),
      ...Array.from({ length: 60 }, () => aFriend()),
    ];
    let pushing = true;
    const pushes = Promise.all(
      friends.map((friend, turn) =>
        through(turn).records.sync({ cursor: null, changes: { friends: [friend] } }),
      ),
    ).finally(() => (pushing = false));

    // A phone that pulls all the while must not step over a push that commits late.
    const seen = new Map();
    for (let cursor: string | null = null, turn = 0, last = false; !last; turn++) {
      last = !pushing;
      const news: Awaited<ReturnType<typeof pullAll>> = await pullAll(through(turn), cursor);
      news.pulled.forEach((record, id) => seen.set(id, record));
      cursor = news.cursor;
    }
    await pushes;
    expect(seen.size).toBe(61);
    expect(seen.get(shared.id)).toMatchObject(Object.assign({}, ...patches));
  });
});

describe('the database', () => {
  const cutConnections = () =>
    administer(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${server.database.name}' and application_name <> 'holder'`,
    );
  const untilHealthy = () =>
    vi.waitUntil(async () => (await server.request('GET', '/health')).status === 200, {
      timeout: 30_000,
    });

  test('connections cut mid-sync fail that request alone, and the retry goes through', async () => {
    const [{ api }, request] = [await server.newSession(), aPush()];
    await expect(
      midWrite(server.db, () => api.records.sync(request), cutConnections),
    ).rejects.toMatchObject({ kind: 'server' });
    await untilHealthy();
    expect((await api.records.sync(request)).changes).toMatchObject(request.changes);
  });

  test('connections that die just as they are taken don’t empty the pool', async () => {
    const pool = server.db.$client;
    for (let cut = 0; cut < 12; cut++) {
      pool.once('acquire', (client) => client.connection.stream.destroy());
      await expect(inTransaction(server.db, async () => 'done')).rejects.toThrow();
    }
    expect(await inTransaction(server.db, async () => 'done')).toBe('done');
  });

  test('while it is away, health says so and nobody is signed out', async () => {
    const { api, profile } = await server.newSession();
    await administer(`alter database ${server.database.name} allow_connections false`);
    await cutConnections();
    await vi.waitUntil(() => server.db.$client.totalCount === 0, { timeout: 30_000 });
    expect((await server.request('GET', '/health')).status).toBe(503);
    await expect(api.profile.get()).rejects.toMatchObject({ kind: 'server' });
    await administer(`alter database ${server.database.name} allow_connections true`);
    expect(await api.profile.get()).toEqual(profile);
  });
});

test('with SMTP down the user is told, the last code still works, and the tries cost nothing', async () => {
  const inbox = await startInbox();
  const own = await startTestServer({ mailer: smtpMailer(inbox.url, 'najimi@example.com') });
  onTestFinished(own.close);
  const { auth } = own.connect();
  const email = newEmail();
  await auth.requestCode({ email });
  await inbox.close();

  for (let retry = 0; retry < 12; retry++) {
    await expect(auth.requestCode({ email })).rejects.toMatchObject({
      kind: 'server',
      code: 'mail_unavailable',
    });
  }
  const { userId } = await auth.signIn({ email, code: inbox.latestCode(email)! });

  const reopened = await startInbox({ port: inbox.port });
  onTestFinished(reopened.close);
  expect((await signInByCode(own.connect, reopened, email)).userId).toBe(userId);
});
