import { describe, expect, test } from 'vitest';
import { indexRow, sortKey } from '../../domain/kana';

const sorted = (words: string[]) =>
  [...words].reverse().sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));

test.each([
  ['か', ['がく', 'ｶﾞｸ', 'ヶ丘', 'か\u3099く', '　ガク']],
  ['あ', ['ヴィッキー', 'ぁ']],
  ['た', ['っ', 'ヅカ']],
  ['は', ['パンダ']],
  ['や', ['ョ', 'ゆう']],
  ['わ', ['をの', 'んど', 'ゐ', 'ヷ']],
  ['other', ['山田', 'Bob', '7', '🍺', 'ー', 'ゝ', '']],
])('files under %s: %j', (row, texts) => {
  expect(texts.map(indexRow)).toEqual(texts.map(() => row));
});

describe('dictionary order', () => {
  test.each([
    ['voicing only breaks a tie', ['かく', 'がく', 'かけ']],
    ['clear, then voiced, then half-voiced', ['はん', 'ばん', 'ぱん', 'はんだ']],
    ['a small kana comes before its large one', ['きゃく', 'きやく', 'きゃくま']],
    ['ー is the vowel before it', ['かーど', 'かあど', 'かい', 'こうひ', 'コーヒー']],
    ['ゝ is the kana before it', ['すすき', 'すゞき', 'すずき', 'すせ']],
    ['a shorter word comes first', ['あ', 'ああ', 'あい']],
    ['spaces and ・ are passed over', ['ジョンア', 'ジョン・スミス', 'じょん た']],
  ])('%s', (_rule, words) => {
    expect(sorted(words)).toEqual(words);
  });
});
