import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSearch, excerptOf, matches, searchable, termsOf } from '../../domain/search';

test.each([
  ['ういすきー', 'ウイスキー'],
  ['ﾋﾞｰﾙ', 'ビール'],
  ['abc', '酒場ＡＢＣ'],
  ['ばえ', 'さかばえーびーしー'],
  ['やまだたろう', 'ヤマダ　タロウ'],
  ['じょんすみす', 'ジョン・スミス'],
  ['めがね　阪神', '阪神ファン、赤いメガネ'],
  ['%', '100%'],
  ['(', '健(けん)'],
  ['\\', 'a\\b'],
  ['wine', 'Wine'],
  ['gaku', 'がく'],
  ['ＧＡＫＵ', 'ガク'],
  ['がｋ', 'がく'],
  ['haiboru', 'ハイボール'],
  ['biiru', 'ビール'],
  ['bi-ru', 'ビール'],
  ['kota', 'こうた'],
])('%s finds %s', (query, text) => {
  expect(matches(query, text)).toBe(true);
});

test.each([
  ['ういすきー', 'wine'],
  ['%', 'ビール'],
  ['.', 'ビール'],
  ['[あ]', 'あ'],
  ['a|b', 'a'],
  ['かく', 'がく'],
  ['めがね 巨人', '赤いメガネ 阪神'],
  ['gaku', 'かく'],
  ['shinj', 'しんや'],
])('%s does not find %s', (query, text) => {
  expect(matches(query, text)).toBe(false);
});

test.each([
  ['shinji', 'しんじ'],
  ['sinzi', 'しんじ'],
  ['shinnji', 'しんじ'],
  ['kenichi', 'けんいち'],
  ['shinya', 'しんや'],
  ['kanna', 'かんな'],
  ['hattori', 'はっとり'],
  ['matcha', 'まっちゃ'],
  ['kyouko', 'きょうこ'],
  ['tsuyoshi', 'つよし'],
  ['namba', 'なんば'],
  ['jun', 'じゅん'],
  ['fumi', 'ふみ'],
  ['issei', 'いっせい'],
  ['ryo', 'りょう'],
])('%s finds %s at every keystroke', (romaji, kana) => {
  const typed = [...romaji].map((_, index) => romaji.slice(0, index + 1));
  expect(typed.filter((query) => !matches(query, kana))).toEqual([]);
});

test('any text finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => matches(text, text)),
    { seed: 1 },
  );
});

test('a match in the main text ranks first, and no word spans two texts', () => {
  const entries = [
    searchable('memo', ['たろう'], ['ワイン好き']),
    searchable('drink', ['ワイン']),
    searchable('split', ['ワ', 'イン']),
  ];
  expect(createSearch(entries)('わいん')).toEqual(['drink', 'memo']);
});

test.each(['は', 'ha'])('%s lists names that start so before a drink that does', (query) => {
  const entries = [
    searchable('drink', ['葵', 'あおい', 'ハイボール']),
    searchable('middle of reading', ['青橋', 'あおはし']),
    searchable('reading', ['林', 'はやし']),
    searchable('nickname', ['ハル', '']),
  ];
  expect(createSearch(entries)(query)).toEqual([
    'reading',
    'nickname',
    'drink',
    'middle of reading',
  ]);
});

test('an excerpt shows the match as it was written', () => {
  const [term] = termsOf('びーる');
  expect(excerptOf(term, '先月の終わりに会ったときは、黒ﾋﾞｰﾙを\n飲んでいた')).toEqual({
    before: '…会ったときは、黒',
    match: 'ﾋﾞｰﾙ',
    after: 'を 飲んでいた',
  });
});

test('what was typed before never changes what a query finds', () => {
  const keys = [...'たなかんーうｶﾞtankou '];
  const text = fc.string({ unit: fc.constantFrom(...keys), maxLength: 6 });
  const typing = fc.array(fc.constantFrom(...keys, 'Backspace'));
  fc.assert(
    fc.property(fc.array(fc.tuple(text, text), { minLength: 40 }), typing, (texts, typed) => {
      const entries = texts.map(([main, other], place) => searchable(place, [main], [other]));
      const find = createSearch(entries);
      let query = '';
      for (const key of typed) {
        query = key === 'Backspace' ? query.slice(0, -1) : query + key;
        expect(find(query)).toEqual(createSearch(entries)(query));
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
