import { expect, test } from 'vitest';
import { createBookKeeper } from '../../domain/book/book';
import {
  distinctionEdits,
  findDuplicatePairs,
  likelyFriends,
  likelyShops,
} from '../../domain/duplicates';
import type { Changes, Friend } from '../../domain/records';
import { MADE_AT, aFriend, aShop } from '../support/wireRecords';

const bookOf = (records: Changes) => createBookKeeper().apply(records);
const noneEnded = () => false;

test.each([
  [{ nickname: 'けんちゃん' }, { nickname: 'ケン' }, true],
  [{ nickname: 'ｹﾝｸﾝ' }, { nickname: 'けん さん' }, true],
  [{ nickname: '岳さん', reading: 'がくさん' }, { nickname: 'ガク' }, true],
  [{ nickname: '佐藤', reading: 'さとう' }, { nickname: '左藤', reading: 'サトウ' }, true],
  [{ nickname: 'Ｂｏｂ' }, { nickname: 'bob' }, true],
  [{ nickname: 'さん' }, { nickname: 'サン' }, true],
  [{ nickname: 'さん' }, { nickname: 'ちゃん' }, false],
  [{ nickname: 'けん' }, { nickname: 'けんじ' }, false],
  [{ nickname: '山田' }, { nickname: '田中' }, false],
  [{ nickname: '山田' }, { nickname: ' ' }, false],
])('friends %j and %j look alike: %s', (saved, typed, alike) => {
  expect(likelyFriends(bookOf({ friends: [aFriend(saved)] }), typed)).toHaveLength(Number(alike));
});

test('a linked friend is found by the link first, and by the typed and the published name', () => {
  const linked = aFriend({
    nickname: '帽子の人',
    linkedProfileId: 'p',
    published: { nickname: 'ゆうじ' },
  });
  const book = bookOf({ friends: [aFriend({ nickname: 'あい' }), linked] });
  const found = (signs: Partial<Friend>) =>
    likelyFriends(book, signs).map(({ nickname }) => nickname);
  expect(found({ nickname: 'あい', linkedProfileId: 'p' })).toEqual(['ゆうじ', 'あい']);
  expect(found({ nickname: '帽子の人' })).toEqual(['ゆうじ']);
  expect(found({ nickname: 'ユウジ' })).toEqual(['ゆうじ']);
  expect(found(linked)).toEqual([]);
});

test.each([
  [{ name: '酒場ＡＢＣ' }, { name: '酒場 abc' }, 'name'],
  [{ phone: '03-1234-5678' }, { phone: '＋81 (0)3 1234 5678' }, 'phone'],
  [{ placeId: 'a' }, { placeId: 'a' }, 'place'],
  [{ placeId: 'a', lat: 35, lng: 139 }, { lat: 35, lng: 139 }, 'position'],
  [{ placeId: 'a', lat: 35, lng: 139 }, { placeId: 'b', lat: 35, lng: 139 }, undefined],
  [{ phone: 'なし' }, { phone: 'なし' }, undefined],
])('shops %j and %j share: %s', (a, b, likeness) => {
  const [first, second] = [aShop({ name: 'あ', ...a }), aShop({ name: 'か', ...b })];
  expect(findDuplicatePairs(bookOf({ shops: [first, second] }), noneEnded)[0]?.likeness).toBe(
    likeness,
  );
  expect(likelyShops(bookOf({ shops: [first] }), second)).toEqual(likeness ? [first] : []);
});

test('namesakes with different links are no pair until one link has ended', () => {
  const book = bookOf({
    friends: ['p', 'q'].map((linkedProfileId) => aFriend({ linkedProfileId })),
  });
  expect(findDuplicatePairs(book, noneEnded)).toEqual([]);
  expect(findDuplicatePairs(book, (id) => id === 'p')).toHaveLength(1);
});

test('200 namesakes make 199 pairs', () => {
  const friends = Array.from({ length: 200 }, () => aFriend());
  expect(findDuplicatePairs(bookOf({ friends }), noneEnded)).toHaveLength(199);
});

test('saying "not the same" again and again brings up every pair once', () => {
  const keeper = createBookKeeper();
  let book = keeper.apply({ friends: Array.from({ length: 6 }, () => aFriend()) });
  const asked: string[] = [];
  for (let turn = 0; turn < 15; turn++) {
    const [{ first, second }] = findDuplicatePairs(book, noneEnded);
    asked.push([first.id, second.id].sort().join());
    const friends = distinctionEdits(book, 'friends', [first.id, second.id], true).map(
      ({ id, patch }) => ({ ...book.person(id)!.friend, ...patch }),
    );
    book = keeper.apply({ friends });
  }
  expect(new Set(asked).size).toBe(15);
  expect(findDuplicatePairs(book, noneEnded)).toEqual([]);
});

test('"not the same" outlasts a merge of either record', () => {
  const [target, other] = [aFriend(), aFriend()];
  const source = aFriend({ deletedAt: MADE_AT, mergedInto: target.id });
  for (const friends of [
    [target, other, { ...source, distinctFrom: [other.id] }],
    [target, source, { ...other, distinctFrom: [source.id] }],
  ]) {
    expect(findDuplicatePairs(bookOf({ friends }), noneEnded)).toEqual([]);
  }
});
