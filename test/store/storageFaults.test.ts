import { describe, expect, test } from 'vitest';
import { NewerData, StorageFailure } from '../../src/store/storage/failures';
import { FORMAT_VERSION } from '../../src/store/storage/format';
import type { Disk } from '../support/disk';
import { signedInPhone, type Phone } from '../support/phone';
import { newEmail } from '../support/server';
import { nicknames, server } from './setting';

const keyOf = (phone: Phone, bucket: string) => `najimi/${phone.account.userId}/${bucket}`;

test('a full disk fails the save, changes nothing, and the same save works once there is room', async () => {
  const phone = await signedInPhone(server);
  const id = await phone.addFriend({ nickname: 'がく' });
  phone.disk.full = true;
  await expect(phone.editFriend(id, { nickname: '岳' })).rejects.toThrow(StorageFailure);
  expect(await phone.account.sync.now()).toBe('storage');
  expect(nicknames(phone)).toEqual(['がく']);
  await phone.relaunch();
  expect(nicknames(phone)).toEqual(['がく']);

  phone.disk.full = false;
  await phone.editFriend(id, { nickname: '岳' });
  await phone.relaunch();
  expect(nicknames(phone)).toEqual(['岳']);
});

describe.each([
  [
    'is cut short',
    (disk: Disk, key: string) => disk.values.set(key, disk.values.get(key)!.slice(0, 99)),
  ],
  [
    'has the wrong shape',
    (disk: Disk, key: string) => disk.values.set(key, '{"version":1,"items":[7]}'),
  ],
  ['fails to read', (disk: Disk, key: string) => disk.failing.add(key)],
])('a stored value that %s', (_case, damage) => {
  test('is set aside; the rest loads, the server’s copy comes back, and the user is told once', async () => {
    const phone = await signedInPhone(server);
    for (let index = 0; index < 40; index++) await phone.addFriend({ nickname: `友${index}` });
    await phone.sync();
    const key = keyOf(phone, 'friends/1');
    damage(phone.disk, key);
    const damaged = phone.disk.values.get(key);

    await phone.relaunch();
    expect(nicknames(phone)).toHaveLength(32);
    await phone.addFriend({ nickname: '新しい人' });
    await phone.sync();
    expect(phone.account.syncProgress.getState().untold).toEqual(['friends/1']);

    await phone.account.syncProgress.update(() => ({ untold: [] }));
    await phone.relaunch();
    await phone.sync();
    expect(nicknames(phone)).toHaveLength(41);
    expect(phone.account.syncProgress.getState().untold).toEqual([]);
    expect(phone.disk.values.get(key)).toBe(damaged);
  });
});

test('a value that reads again later is joined with what was written meanwhile', async () => {
  const phone = await signedInPhone(server);
  const id = await phone.addFriend({ nickname: 'がく' }, '前の秘密');
  await phone.sync();
  await phone.editFriend(id, { memo: '未送信' });
  for (const bucket of ['friends/0', 'hiddenMemos/0']) phone.disk.failing.add(keyOf(phone, bucket));
  await phone.relaunch();
  await phone.sync();
  await phone.editFriend(id, { nickname: '岳' });
  await phone.account.hiddenMemos.write(id, '後の秘密');

  phone.disk.failing.clear();
  await phone.relaunch();
  expect(phone.book.people()).toMatchObject([{ nickname: '岳', memo: '未送信' }]);
  expect(phone.account.hiddenMemos.read(id)).toBe('前の秘密\n後の秘密');

  await phone.account.hiddenMemos.write(id, '整理した');
  await phone.relaunch();
  expect(phone.account.hiddenMemos.read(id)).toBe('整理した');
});

test('data from a newer version is left untouched, at launch and at sign-in', async () => {
  const email = newEmail();
  const phone = await signedInPhone(server, email);
  await phone.addFriend({});
  phone.disk.values.set(
    keyOf(phone, 'friends/0'),
    JSON.stringify({ version: FORMAT_VERSION + 1, rows: [] }),
  );
  const before = new Map(phone.disk.values);

  await expect(phone.relaunch()).rejects.toThrow(NewerData);
  phone.keychain = undefined;
  await phone.relaunch();
  await expect(phone.signIn(email)).rejects.toThrow(NewerData);
  expect(phone.disk.values).toEqual(before);
});
