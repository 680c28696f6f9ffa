import { expect, test } from 'vitest';
import { backUp } from '../support/backup';
import { tablesHolding } from '../support/database';
import { signedInPhone } from '../support/phone';
import { newEmail } from '../support/server';
import { editProfile, nicknames, server, syncAll, twoPhones } from './setting';

test('after a restore from backup, phones send again what the server lacks, deletions too', async () => {
  const email = newEmail();
  const [one, two] = [await signedInPhone(server, email), await signedInPhone(server, email)];
  const [edited, deleted] = [
    await one.addFriend({ nickname: 'あき' }),
    await one.addFriend({ nickname: 'かお' }),
  ];
  await syncAll(one, two);
  const restore = await backUp(server.db);

  await one.editFriend(edited, { nickname: 'あきら' });
  await one.account.records.remove('friends', deleted);
  await one.addFriend({ nickname: 'さち' });
  await one.sync();
  await restore();
  // The phone that missed all that writes first, so the server's version moves on.
  await two.addFriend({ nickname: 'たく' });
  await syncAll(two, one);

  const fresh = await signedInPhone(server, email);
  await fresh.sync();
  for (const phone of [one, two, fresh])
    expect(nicknames(phone)).toEqual(['あきら', 'さち', 'たく']);
});

test.each([0, 1, 2, 3])(
  'a push that the restore undid is sent again, though the app was killed after %i writes',
  async (writes) => {
    const [one, two] = await twoPhones();
    await one.sync();
    const restore = await backUp(server.db);
    await one.addFriend({ nickname: 'がく' });
    one.killAfterWrites(writes);
    await one.account.sync.now();
    await restore();

    await one.relaunch();
    await syncAll(one, two);
    expect(nicknames(two)).toEqual(['がく']);
  },
);

test('a field that was hidden after the backup is hidden again at the next sync', async () => {
  const phone = await signedInPhone(server);
  await editProfile(phone, { nickname: 'はる', hobbies: ['盆栽'] });
  await phone.account.profile.setVisible('hobbies', true);
  await phone.sync();
  const restore = await backUp(server.db);
  await editProfile(phone, { nickname: 'ハルカ' });
  await phone.account.profile.setVisible('hobbies', false);
  await phone.sync();

  await restore();
  await phone.sync();
  expect(await tablesHolding(server.db, '盆栽')).toEqual([]);
  expect(await tablesHolding(server.db, 'ハルカ')).toEqual(['profiles']);
});
