import { afterAll, beforeAll, expect, test } from 'vitest';
import type { System } from '../../src/device/system';
import { signedInPhone } from '../support/phone';
import { newEmail, startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

let clipboard = '';
const system = {
  copy: async (text) => void (clipboard = text),
  paste: async () => clipboard,
} as System;
const phoneOf = (email: string) => signedInPhone(server, email, { services: { system } });

test('memos join a new phone’s own, even ahead of their records, with no request made', async () => {
  const email = newEmail();
  const [old, fresh] = [await phoneOf(email), await phoneOf(email)];
  const friend = await old.addFriend({}, '元カノの話は禁句');
  await old.sync();
  await fresh.sync();
  await fresh.account.hiddenMemos.write(friend, '下戸');
  const shop = await old.addShop({}, 'ツケ5000円');
  await old.sync();

  const requests = old.sent.length + fresh.sent.length;
  const key = await old.account.memoTransfer.copy();
  expect(await fresh.account.memoTransfer.paste(key)).toEqual({ added: 2 });
  expect(await fresh.account.memoTransfer.paste(key)).toEqual({ added: 0 });
  expect(old.sent.length + fresh.sent.length).toBe(requests);

  await fresh.sync();
  await fresh.relaunch();
  expect([friend, shop].map(fresh.account.hiddenMemos.read)).toEqual([
    '下戸\n元カノの話は禁句',
    'ツケ5000円',
  ]);
  expect(old.account.hiddenMemos.read(friend)).toBe('元カノの話は禁句');
});

test('another account takes none of them, even with the key', async () => {
  const [mine, theirs] = [await phoneOf(newEmail()), await phoneOf(newEmail())];
  await mine.addFriend({}, 'ひみつ');
  const key = await mine.account.memoTransfer.copy();
  expect(await theirs.account.memoTransfer.paste(key)).toEqual({ problem: 'otherAccount' });
  expect(theirs.account.hiddenMemos.getState().memos).toEqual([]);
});
