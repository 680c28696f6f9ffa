import { expect, test, vi } from 'vitest';
import { tablesHolding } from '../support/database';
import { GOOD_SIGNAL, NO_SIGNAL, signedInPhone } from '../support/phone';
import { newEmail } from '../support/server';
import { editProfile, holdReply, nicknames, server, twoPhones } from './setting';

test('a 401 signs out with nothing lost', async () => {
  const email = newEmail();
  const phone = await signedInPhone(server, email);
  const id = await phone.addFriend({ nickname: '未送信の人' }, '秘密');
  await server.connect(JSON.parse(phone.keychain!).token).auth.signOut();

  expect(await phone.account.sync.now()).toBe('unauthorized');
  await vi.waitFor(() =>
    expect(phone.stores.session.getState()).toEqual({ account: undefined, expired: true }),
  );
  await phone.signIn(email);
  await phone.sync();
  expect(await tablesHolding(server.db, '未送信の人')).toEqual(['records']);
  expect(phone.account.hiddenMemos.read(id)).toBe('秘密');
});

test('another account on the same phone neither sees nor sends the first one’s records', async () => {
  const phone = await signedInPhone(server);
  const id = await phone.addFriend({ nickname: '前の人の友' }, '秘密');
  phone.network = NO_SIGNAL;
  await phone.stores.session.signOut();
  phone.network = GOOD_SIGNAL;
  await phone.signIn(newEmail());
  await phone.sync();

  expect([nicknames(phone), phone.account.hiddenMemos.read(id)]).toEqual([[], '']);
  expect(await tablesHolding(server.db, '前の人の友')).toEqual([]);
});

test('a reply that lands after switching accounts is dropped', async () => {
  const [other, phone] = await twoPhones();
  await other.addFriend({ nickname: '遅れた返事' });
  await other.sync();
  const held = holdReply(phone, '/sync');
  const syncing = phone.account.sync.now();
  const release = await held;
  await phone.stores.session.signOut({ erase: true });
  await phone.signIn(newEmail());
  release();
  await syncing;

  expect(nicknames(phone)).toEqual([]);
  expect([...phone.disk.values.values()].join()).not.toContain('遅れた返事');
});

test('a copy left behind says what exists nowhere else, and can be erased', async () => {
  const phone = await signedInPhone(server);
  const { session } = phone.stores;
  const { userId } = phone.account;
  await editProfile(phone, { nickname: 'はる', hobbies: ['盆栽'] });
  await phone.sync();
  await phone.addFriend({}, '秘密');
  await session.signOut();
  expect(await session.copies()).toMatchObject([
    { userId, nickname: 'はる', unsentChanges: 1, hiddenMemos: 1, privateFields: ['hobbies'] },
  ]);

  await session.eraseCopy(userId);
  expect([...phone.disk.values.keys()].join()).not.toContain(userId);
});

test('a token that outlived an uninstall is discarded', async () => {
  const phone = await signedInPhone(server);
  phone.disk.values.clear();
  await phone.relaunch();
  expect([phone.account, phone.keychain]).toEqual([undefined, undefined]);
});
