import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sampleAccount } from '../../dev/samples/account';
import { upload } from '../../dev/samples/upload';
import { launch } from '../../src/store/launch';
import { GOOD_SIGNAL, NO_SIGNAL, signedInPhone } from '../support/phone';
import { newEmail, startTestServer } from '../support/server';
import { daysPass, holdReply, nicknames, server, syncAll, twoPhones } from './setting';

const DAY = 86_400_000;

test('an edit is sent by itself shortly afterwards, alone', async () => {
  const [one, two] = await twoPhones();
  await one.addFriend({ nickname: 'あき' });
  await one.sync();
  one.sent.splice(0);

  await one.addFriend({ nickname: 'がく' });
  await one.clock.advance(1000);
  await two.sync();
  expect(one.sent.map(({ body }) => JSON.parse(body).changes)).toMatchObject([
    { friends: [{ nickname: 'がく' }] },
  ]);
  expect(nicknames(two)).toEqual(['あき', 'がく']);
});

test('with no signal, retries come further and further apart until one gets through', async () => {
  const phone = await signedInPhone(server);
  phone.network = NO_SIGNAL;
  await phone.addFriend({});
  phone.sent.splice(0);
  const triedAt = [];
  for (let second = 1; second <= 20; second++) {
    await phone.clock.advance(1000);
    if (phone.sent.splice(0).length > 0) triedAt.push(second);
  }
  expect(triedAt).toEqual([1, 3, 7, 15]);

  phone.network = GOOD_SIGNAL;
  await phone.clock.advance(11_000);
  expect([phone.account.notebook.getState().unsent, phone.account.sync.getState().failure]).toEqual(
    [0, undefined],
  );
});

test('the app syncs on launch, on reconnecting and on returning to the foreground', async () => {
  const [one, two] = await twoPhones();
  two.stores = await new Promise((onOpen, onFailure) =>
    onTestFinished(launch(two.services, { onOpen, onFailure })),
  );
  const causes = [
    () => two.clock.advance(100),
    () => two.signal('connection', true),
    () => two.signal('foreground', true),
  ];
  for (const [index, cause] of causes.entries()) {
    await one.addFriend({});
    await one.sync();
    await cause();
    await vi.waitFor(
      () =>
        expect([nicknames(two).length, two.account.sync.getState().running]).toEqual([
          index + 1,
          false,
        ]),
      20_000,
    );
  }
});

test('an edit made while its record is being pushed isn’t marked sent', async () => {
  const [one, two] = await twoPhones();
  const id = await one.addFriend({ memo: '前' });
  const held = holdReply(one, '/sync');
  const syncing = one.account.sync.now();
  const release = await held;
  await one.editFriend(id, { memo: '後' });
  one.network = NO_SIGNAL;
  release();
  await syncing;
  await one.relaunch();
  expect(one.account.notebook.getState().unsent).toBe(1);

  one.network = GOOD_SIGNAL;
  await syncAll(one, two);
  expect(two.book.person(id)!.memo).toBe('後');
});

test.each([200, 302, 401, 511])(
  'a Wi-Fi login page answering %i counts as offline',
  async (status) => {
    const phone = await signedInPhone(server);
    await phone.addFriend({});
    phone.network = async () => ({ status, data: '<html>Free Wi-Fi</html>' });

    expect(await phone.account.sync.now()).toBe('offline');
    expect(phone.account.notebook.getState().unsent).toBe(1);
    await expect(phone.account.links.end(randomUUID())).rejects.toMatchObject({ kind: 'offline' });
  },
);

test('the later edit wins although the phones’ clocks are a day off either way', async () => {
  const email = newEmail();
  const fast = await signedInPhone(server, email, { skew: DAY });
  const slow = await signedInPhone(server, email, { skew: -DAY });
  await syncAll(fast, slow);
  const id = await fast.addFriend({});
  await syncAll(fast, slow);

  await fast.editFriend(id, { memo: '先' });
  server.clock.advance({ minutes: 5 });
  await slow.editFriend(id, { memo: '後' });
  await syncAll(slow, fast);
  expect([fast, slow].map(({ book }) => book.person(id)!.memo)).toEqual(['後', '後']);
});

test('a phone that was away for 90 days catches up over several pages and sends what it wrote', async () => {
  const [home, away] = await twoPhones();
  const gone = await home.addFriend({ nickname: '消えた人' });
  await syncAll(home, away);
  const written = await away.addFriend({ nickname: '旅先の人' });
  await home.account.records.remove('friends', gone);
  await home.account.online((api) =>
    upload(api, sampleAccount({ friends: 600, shops: 20, encounters: 4000 })),
  );
  await home.sync();
  await daysPass(90);

  await syncAll(away, home);
  expect(away.book.tables.records).toEqual(home.book.tables.records);
  expect([
    away.book.people().length,
    away.book.person(gone),
    home.book.person(written)?.nickname,
  ]).toEqual([601, undefined, '旅先の人']);
});

test('a record that the server refuses stays on the phone, is named, and holds up nothing else', async () => {
  const small = await startTestServer({ limits: { accountRecords: 1 } });
  onTestFinished(small.close);
  const phone = await signedInPhone(small);
  const [first, second] = [
    await phone.addFriend({ nickname: 'あき' }),
    await phone.addFriend({ nickname: 'がく' }),
  ];
  await phone.sync();
  await phone.editFriend(first, { memo: '届く' });
  await phone.sync();

  await phone.relaunch();
  expect(nicknames(phone)).toEqual(['あき', 'がく']);
  expect(phone.account.notebook.getState()).toMatchObject({
    unsent: 1,
    refused: [{ kind: 'friends', id: second, code: 'account_full' }],
  });
});
