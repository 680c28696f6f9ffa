import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { recentlyDeleted } from '../../domain/deletion';
import { encounterInputSchema } from '../../domain/fields';
import { tablesHolding } from '../support/database';
import { NIGHT, daysPass, nicknames, server, syncAll, twoPhones } from './setting';

async function regularAtShop() {
  const [one, two] = await twoPhones();
  const { records } = one.account;
  const word = randomUUID();
  const shopId = await one.addShop({ name: '酒場ABC' }, '店の秘密');
  const friendId = await one.addFriend({ nickname: 'がく', memo: word }, `秘密${word}`);
  await records.saveEncounter({
    id: randomUUID(),
    values: { friendId, shopId, date: NIGHT, note: word },
  });
  await records.saveStaff({
    id: randomUUID(),
    values: { shopId, name: '源さん', reading: '', role: '', memo: '' },
  });
  await syncAll(one, two);
  return { one, two, shopId, friendId, word };
}

test('encounters kept from a deleted shop have no shop; dropped ones are gone; a restore undoes both', async () => {
  const { one, shopId, friendId } = await regularAtShop();
  const { records } = one.account;
  const shopNames = () => one.book.visitsOf(friendId).map(({ shop }) => shop?.name);

  for (const [dropEncounters, left] of [
    [false, [undefined]],
    [true, []],
  ] as const) {
    await records.remove('shops', shopId, { dropEncounters });
    expect([shopNames(), one.book.shops(), one.book.findStaff('源')]).toEqual([left, [], []]);
    await records.restore('shops', shopId);
    expect(shopNames()).toEqual(['酒場ABC']);
    expect(one.book.staffAt(shopId)).toHaveLength(1);
    expect(one.account.hiddenMemos.read(shopId)).toBe('店の秘密');
  }
});

test('a later edit on a phone that missed the deletion doesn’t bring a friend back', async () => {
  const { one, two, friendId } = await regularAtShop();
  await one.account.records.remove('friends', friendId);
  await two.editFriend(friendId, { memo: 'あとから' });
  await syncAll(one, two);
  expect([nicknames(one), nicknames(two)]).toEqual([[], []]);

  await one.account.records.restore('friends', friendId);
  expect(one.book.person(friendId)!.memo).toBe('あとから');
});

test('after 30 days a deleted friend’s words are gone from the server and from the phone', async () => {
  const { one, friendId, word } = await regularAtShop();
  await one.account.records.remove('friends', friendId);
  await one.sync();
  await daysPass(29);
  await one.sync();
  expect(recentlyDeleted(one.book, one.account.now())).toMatchObject([
    { name: 'がく', daysLeft: 1 },
  ]);

  await daysPass(2);
  await one.sync();
  expect(recentlyDeleted(one.book, one.account.now())).toEqual([]);
  expect(await tablesHolding(server.db, word)).toEqual([]);
  expect([...one.disk.values.values()].join()).not.toContain(word);
});

test('a restore made in time but synced after the purge brings back the friend and their encounters', async () => {
  const { one, two, friendId, word } = await regularAtShop();
  await one.account.records.remove('friends', friendId);
  await syncAll(one, two);
  await one.account.records.restore('friends', friendId);
  await daysPass(40);
  await syncAll(two, one);

  for (const { book } of [one, two]) {
    expect(book.person(friendId)).toMatchObject({ nickname: 'がく', memo: word });
    expect(book.visitsOf(friendId)).toMatchObject([{ encounter: { date: NIGHT, note: word } }]);
  }
  expect(one.account.hiddenMemos.read(friendId)).toBe(`秘密${word}`);
});

test('a friend deleted after the phone’s clock fell back a year can be restored for 30 days', async () => {
  const { one, friendId } = await regularAtShop();
  await one.clock.advance(-365 * 86_400_000);
  await one.account.records.remove('friends', friendId);
  await one.sync();
  expect(recentlyDeleted(one.book, one.account.now())).toMatchObject([{ daysLeft: 30 }]);
});

/** Opens an encounter's form on one phone, then deletes the encounter on the other. */
async function deleteEncounterUnderOpenForm() {
  const { one, two, friendId } = await regularAtShop();
  const { encounter } = one.book.visitsOf(friendId)[0];
  const form = { id: encounter.id, before: encounterInputSchema.parse(encounter) };
  await two.account.records.remove('encounters', encounter.id);
  await syncAll(two, one);
  return { one, two, friendId, form };
}

test('saving a new note restores an encounter that another phone has just deleted', async () => {
  const { one, two, friendId, form } = await deleteEncounterUnderOpenForm();
  await one.account.records.saveEncounter({ ...form, values: { ...form.before, note: '転職' } });
  await syncAll(one, two);
  expect(two.book.visitsOf(friendId)).toMatchObject([{ encounter: { note: '転職' } }]);
});

test('saving an unchanged form leaves a deleted encounter deleted', async () => {
  const { one, friendId, form } = await deleteEncounterUnderOpenForm();
  await one.account.records.saveEncounter({ ...form, values: form.before });
  expect(one.book.visitsOf(friendId)).toEqual([]);
});
