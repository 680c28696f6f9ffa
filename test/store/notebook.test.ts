import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { personClues, findReasons } from '../../domain/book/clues';
import { termsOf } from '../../domain/search';
import { shownValues } from '../../domain/published';
import { NO_SIGNAL, friendInput, signedInPhone } from '../support/phone';
import { NIGHT, nicknames, server, syncAll, twoPhones } from './setting';

test('people are listed in kana order, with "Other" last, and move when renamed', async () => {
  const phone = await signedInPhone(server);
  const bob = await phone.addFriend({ nickname: 'Bob' });
  for (const nickname of ['かけ', 'ガク', 'かく']) await phone.addFriend({ nickname });
  expect(nicknames(phone)).toEqual(['かく', 'ガク', 'かけ', 'Bob']);

  await phone.editFriend(bob, { reading: 'あぼぶ' });
  expect(nicknames(phone)).toEqual(['Bob', 'かく', 'ガク', 'かけ']);
});

test('400 friends with 2,000-character memos survive a restart under Android’s value limit', async () => {
  const phone = await signedInPhone(server);
  phone.network = NO_SIGNAL;
  const memos = Array.from({ length: 400 }, (_, index) => String(1000 + index) + '𠮷'.repeat(1996));
  for (const memo of memos) await phone.addFriend({ nickname: memo.slice(0, 4), memo }, memo);

  await phone.relaunch();
  expect(phone.book.people().map(({ memo }) => memo)).toEqual(memos);
  expect(phone.book.people().map(({ id }) => phone.account.hiddenMemos.read(id))).toEqual(memos);
  expect(phone.account.notebook.getState().unsent).toBe(400);
});

test('a double tap on Save or Met again makes one record', async () => {
  const phone = await signedInPhone(server);
  const { records } = phone.account;
  const shopId = await phone.addShop({});
  const submission = { id: randomUUID(), values: friendInput({}) };
  await Promise.all([1, 2].map(() => records.saveFriend(submission, { shopId, date: NIGHT })));
  await Promise.all([1, 2].map(() => records.meet(submission.id, { shopId, date: '2027-01-08' })));

  expect(phone.book.people()).toHaveLength(1);
  expect(phone.book.visitsOf(submission.id).map(({ encounter }) => encounter.date)).toEqual([
    '2027-01-08',
    NIGHT,
  ]);
});

test('saving a form keeps an edit that synced in while it was open', async () => {
  const [one, two] = await twoPhones();
  const id = await one.addFriend({ nickname: 'がく' });
  await syncAll(one, two);
  const before = shownValues(one.book.person(id)!.friend);

  await two.editFriend(id, { memo: '転職した' });
  await syncAll(two, one);
  await one.account.records.saveFriend({ id, before, values: { ...before, nickname: '岳さん' } });
  expect(one.book.person(id)).toMatchObject({ nickname: '岳さん', memo: '転職した' });
});

test('a shop’s regulars come most often met first, then most recently', async () => {
  const phone = await signedInPhone(server);
  const shopId = await phone.addShop({});
  for (const [nickname, days] of Object.entries({
    あき: ['01'],
    かお: ['05'],
    さち: ['02', '03'],
  })) {
    const id = await phone.addFriend({ nickname });
    for (const day of days)
      await phone.account.records.meet(id, { shopId, date: `2027-01-${day}` });
  }
  expect(
    phone.book.regularsAt(shopId).map(({ person, times }) => `${person.nickname} ${times}`),
  ).toEqual(['さち 2', 'かお 1', 'あき 1']);
});

test('a forgotten name is found by looks, memo, note and shop, never by hidden memo', async () => {
  const phone = await signedInPhone(server);
  const { records } = phone.account;
  const found = (query: string) => phone.book.findPeople(query).map(({ nickname }) => nickname);
  const shopId = await phone.addShop({ name: '酒場ABC' });
  const ken = await phone.addFriend(
    { nickname: 'けん', appearance: '赤いメガネ', memo: '阪神ファン' },
    '借金',
  );
  const friendId = await phone.addFriend({ nickname: 'がく', drinks: ['ハイボール'] });
  await phone.addFriend({ nickname: 'わか', drinks: ['ハイボール'], keywords: ['阪神'] });
  expect(found('abc ハイボール')).toEqual([]);

  await records.saveEncounter({
    id: randomUUID(),
    values: { friendId, shopId, date: NIGHT, note: '槍ヶ岳' },
  });
  await records.saveStaff({
    id: randomUUID(),
    values: { shopId, name: '源さん', reading: 'げん', role: '大将', memo: '' },
  });
  expect(['めがね 阪神', 'abc ハイボール', '槍', '阪神', '借金'].map(found)).toEqual([
    ['けん'],
    ['がく'],
    ['がく'],
    ['わか', 'けん'],
    [],
  ]);
  expect(phone.book.findStaff('abc 大将').map(({ staff }) => staff.name)).toEqual(['源さん']);
  expect(
    findReasons(termsOf('めがね 阪神'), personClues(phone.book.person(ken)!, [])),
  ).toMatchObject([
    { field: 'appearance', match: 'メガネ' },
    { field: 'memo', match: '阪神' },
  ]);

  const before = phone.book.shop(shopId)!;
  await records.saveShop({ id: shopId, before, values: { ...before, name: '月灯り' } });
  expect([found('abc'), found('月灯')]).toEqual([[], ['がく']]);
});

test('a check-in survives a restart and ends with the night', async () => {
  const phone = await signedInPhone(server, undefined, {
    skew: new Date('2027-01-08T01:30').getTime() - server.clock.now(),
  });
  const shopId = await phone.addShop({});
  await phone.account.tonight.checkIn(shopId);
  await phone.relaunch();
  phone.account.tonight.watchClock();
  expect(phone.account.tonight.getState()).toEqual({ night: NIGHT, shopId });

  await phone.clock.advance(3.5 * 3_600_000);
  expect(phone.account.tonight.getState()).toEqual({ night: '2027-01-08', shopId: undefined });
});
