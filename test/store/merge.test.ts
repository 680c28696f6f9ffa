import { expect, test } from 'vitest';
import { planFriendMerge, planShopMerge } from '../../domain/merge';
import { signedInPhone } from '../support/phone';
import { NIGHT, daysPass, mergeFriends, nicknames, server, syncAll, twoPhones } from './setting';

async function duplicates() {
  const [one, two] = await twoPhones();
  const shopId = await one.addShop({});
  const x = await one.addFriend(
    { nickname: 'ガク', drinks: ['びーる', '焼酎'], memo: 'Xのメモ' },
    'Xの秘密',
  );
  const y = await one.addFriend(
    { nickname: '岳さん', drinks: ['ビール'], memo: 'Yのメモ' },
    'Yの秘密',
  );
  await one.account.records.meet(x, { shopId, date: '2027-01-01' });
  await one.account.records.meet(y, { shopId, date: '2027-01-02' });
  await syncAll(one, two);
  return { one, two, x, y, shopId };
}

test('a merge joins chips, memos, hidden memos and encounters, and they outlast the purge', async () => {
  const { one, x, y, shopId } = await duplicates();
  await mergeFriends(one, x, y);
  await one.sync();
  await daysPass(31);
  await one.sync();

  expect(one.book.people()).toMatchObject([
    { id: y, nickname: '岳さん', drinks: ['ビール', '焼酎'], memo: 'Yのメモ\nXのメモ' },
  ]);
  expect(one.account.hiddenMemos.read(y)).toBe('Yの秘密\nXの秘密');
  expect(one.book.regularsAt(shopId)).toMatchObject([{ times: 2 }]);
});

test('only fields that both records fill differently are asked about', async () => {
  const { one, x, y } = await duplicates();
  await one.editFriend(x, { reading: 'がく', appearance: 'ひげ' });
  await one.editFriend(y, { appearance: 'ひげ' });
  const { conflicts, values } = planFriendMerge(
    one.book.person(y)!.friend,
    one.book.person(x)!.friend,
  );
  expect(conflicts.map(({ field }) => field)).toEqual(['nickname']);
  expect(values).toMatchObject({ reading: 'がく', appearance: 'ひげ' });
});

test('what an offline phone adds to the source lands on the target', async () => {
  const { one, two, x, y, shopId } = await duplicates();
  await mergeFriends(one, x, y);
  await two.account.records.meet(x, { shopId, date: NIGHT });
  await two.account.hiddenMemos.write(x, 'あとから');
  await syncAll(one, two);

  expect([one, two].map(({ book }) => book.visitsOf(y).length)).toEqual([3, 3]);
  expect(two.account.hiddenMemos.read(y)).toBe('あとから');
});

test('opposite merges on two phones leave one record, with everything', async () => {
  const { one, two, x, y } = await duplicates();
  await mergeFriends(one, x, y);
  await mergeFriends(two, y, x);
  await syncAll(one, two);

  const [survivor] = [x, y].sort();
  for (const { book } of [one, two]) {
    expect(book.people().map(({ id }) => id)).toEqual([survivor]);
    expect(book.person(survivor)!.memo.split('\n').sort()).toEqual(['Xのメモ', 'Yのメモ']);
    expect(book.visitsOf(survivor)).toHaveLength(2);
  }
});

test('deleting the target takes the source along only if that phone had seen the merge', async () => {
  const seen = await duplicates();
  await mergeFriends(seen.one, seen.x, seen.y);
  await seen.one.account.records.remove('friends', seen.y);
  await syncAll(seen.one, seen.two);
  expect(nicknames(seen.two)).toEqual([]);

  const { one, two, x, y } = await duplicates();
  await mergeFriends(one, x, y);
  await two.account.records.remove('friends', y);
  await syncAll(one, two);
  expect([nicknames(one), nicknames(two)]).toEqual([['ガク'], ['ガク']]);
});

test('a friend merged by mistake is restored with their own encounters and hidden memo', async () => {
  const { one, x, y } = await duplicates();
  const { hiddenMemos, records } = one.account;
  await mergeFriends(one, x, y);
  await hiddenMemos.write(y, '書き直した');
  expect(hiddenMemos.read(y)).toBe('書き直した');

  await records.restore('friends', x);
  expect([x, y].map((id) => [hiddenMemos.read(id), one.book.visitsOf(id).length])).toEqual([
    ['Xの秘密', 1],
    ['書き直した', 1],
  ]);

  await mergeFriends(one, x, y);
  expect(hiddenMemos.read(y)).toBe('書き直した\nXの秘密');
});

test.each([
  [
    '15 + 15 drinks',
    (mark: string) => ({ drinks: Array.from({ length: 15 }, (_, index) => mark + index) }),
  ],
  ['two 1,500-character memos', (mark: string) => ({ memo: mark.repeat(1500) })],
])('%s are not cut to fit: the merge is refused until they are trimmed', async (_case, values) => {
  const phone = await signedInPhone(server);
  const [x, y] = [await phone.addFriend(values('x')), await phone.addFriend(values('y'))];
  await expect(mergeFriends(phone, x, y)).rejects.toThrow(/tooManyChips|tooLong/);
  expect([x, y].map(phone.book.person)).toMatchObject([values('x'), values('y')]);
});

test('a merged shop’s position goes with the chosen address', async () => {
  const phone = await signedInPhone(server);
  const targetId = await phone.addShop({ address: '新宿', lat: 35.69, lng: 139.7 });
  const sourceId = await phone.addShop({
    address: '渋谷',
    lat: 35.65,
    lng: 139.69,
    phone: '03-0000-0123',
  });
  const { values, conflicts } = planShopMerge(
    phone.book.shop(targetId)!,
    phone.book.shop(sourceId)!,
  );
  await phone.account.records.mergeShops({
    targetId,
    sourceId,
    values: { ...values, ...conflicts[0].options[1].values },
  });
  expect(phone.book.shops()).toMatchObject([
    { id: targetId, address: '渋谷', lat: 35.65, phone: '03-0000-0123' },
  ]);
});

test('merging a restored friend again doesn’t repeat their memo', async () => {
  const phone = await signedInPhone(server);
  const targetId = await phone.addFriend({ memo: '一軒目' });
  const sourceId = await phone.addFriend({ memo: '二軒目' });
  await mergeFriends(phone, sourceId, targetId);
  await phone.account.records.restore('friends', sourceId);
  await mergeFriends(phone, sourceId, targetId);
  expect(phone.book.person(targetId)!.memo).toBe('一軒目\n二軒目');
});
