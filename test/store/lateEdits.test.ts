import { expect, test } from 'vitest';
import { planShopMerge } from '../../domain/merge';
import { shopInput } from '../support/phone';
import { daysPass, mergeFriends, nicknames, server, syncAll, twoPhones } from './setting';

async function duplicates() {
  const [one, two] = await twoPhones();
  const x = await one.addFriend({ nickname: 'ガク', drinks: ['焼酎'], memo: 'Xのメモ' });
  const y = await one.addFriend({ nickname: '岳さん', drinks: ['ビール'], memo: 'Yのメモ' });
  await syncAll(one, two);
  return { one, two, x, y };
}

const LATE = {
  drinks: ['焼酎', 'ワイン'],
  memo: 'Xのメモ\nあとから',
  birthday: { month: 2, day: 3 },
};
const JOINED = {
  ...LATE,
  drinks: ['ビール', '焼酎', 'ワイン'],
  memo: 'Yのメモ\nXのメモ\nあとから',
};

test.each([0, 40])(
  'what a phone writes on a merged-away friend reaches the one that stays, %i days on',
  async (days) => {
    const { one, two, x, y } = await duplicates();
    await mergeFriends(one, x, y);
    await one.sync();
    await two.editFriend(x, LATE);
    await daysPass(days);
    await syncAll(one, two, one);
    for (const { book } of [one, two]) expect(book.people()).toMatchObject([{ id: y, ...JOINED }]);
  },
);

test('a merge made offline takes in what had been written before it, and keeps its chosen name', async () => {
  const { one, two, x, y } = await duplicates();
  await two.editFriend(x, { ...LATE, nickname: 'がっくん' });
  server.clock.advance({ minutes: 5 });
  await one.editFriend(x, { reading: 'がく' });
  await mergeFriends(one, x, y);
  await syncAll(two, one);
  for (const { book } of [one, two])
    expect(book.people()).toMatchObject([{ ...JOINED, nickname: '岳さん', reading: 'がく' }]);
});

test('words that were carried over can be removed for good', async () => {
  const { one, two, x, y } = await duplicates();
  await mergeFriends(one, x, y);
  await two.editFriend(x, LATE);
  await one.sync();
  await two.sync();
  await two.editFriend(y, { memo: '書き直した' });
  server.clock.advance({ minutes: 5 });
  await syncAll(one, two);
  expect([one, two].map(({ book }) => book.person(y)!.memo)).toEqual(['書き直した', '書き直した']);
});

test('a merge into a friend whom another phone has merged away loses neither memo', async () => {
  const { one, two, x, y } = await duplicates();
  await mergeFriends(one, x, y);
  await mergeFriends(two, await two.addFriend({ memo: 'Wのメモ' }), x);
  await syncAll(one, two);
  expect(one.book.people()).toMatchObject([{ id: y, memo: 'Yのメモ\nXのメモ\nWのメモ' }]);
});

test('after opposite merges, the one record left has what each phone wrote since', async () => {
  const { one, two, x, y } = await duplicates();
  await mergeFriends(one, x, y);
  await mergeFriends(two, y, x);
  await one.editFriend(y, { hobbies: ['釣り'] });
  await two.editFriend(x, { hobbies: ['将棋'] });
  await syncAll(one, two);
  expect(one.book.people().map(({ hobbies }) => [...hobbies].sort())).toEqual([['将棋', '釣り']]);
});

test('late words that don’t fit bring the merged friend back, and nothing is cut', async () => {
  const { one, two, x, y } = await duplicates();
  await mergeFriends(one, x, y);
  await one.editFriend(y, { memo: 'y'.repeat(1500) });
  await two.editFriend(x, { memo: 'x'.repeat(1500) });
  await syncAll(one, two);
  expect(nicknames(one)).toEqual(['ガク', '岳さん']);
  expect([x, y].map((id) => one.book.person(id)!.memo.length)).toEqual([1500, 1500]);
});

test('what a phone writes on a merged-away shop reaches the one that stays', async () => {
  const [one, two] = await twoPhones();
  const [sourceId, targetId] = [await one.addShop({}), await one.addShop({ memo: '月曜定休' })];
  await syncAll(one, two);
  const { values } = planShopMerge(one.book.shop(targetId)!, one.book.shop(sourceId)!);
  await one.account.records.mergeShops({ targetId, sourceId, values });
  await two.account.records.saveShop({
    id: sourceId,
    before: shopInput({}),
    values: shopInput({ phone: '03-0000-0123', memo: '現金のみ' }),
  });
  await syncAll(one, two);
  expect(one.book.shops()).toMatchObject([{ phone: '03-0000-0123', memo: '月曜定休\n現金のみ' }]);
});
