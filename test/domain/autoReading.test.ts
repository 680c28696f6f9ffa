import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nameOf, readingOf, respell, type Spelling } from '../../domain/autoReading';
import { isReading } from '../../domain/kana';

const typing = (steps: string[]) => steps.reduce<Spelling>(respell, []);

test.each([
  ['kana', 'が がく', 'がく'],
  ['katakana', 'ジョン ジョン・スミス', 'じょん・すみす'],
  ['half-width katakana', 'ｶ ｶﾞ ｶﾞｸ', 'がく'],
  ['a conversion', 'た たな たなか 田中', 'たなか'],
  ['flick input', 'た ち た たな たなか 田中', 'たなか'],
  ['a voicing key', 'か が がく 岳', 'がく'],
  ['a romaji keyboard', 't た たn たな たなk たなか 田中', 'たなか'],
  ['a final n', 'ｋ け けｎ 健', 'けん'],
  ['going through candidates', 'たなか 田中 田仲 タナカ 棚か 田中', 'たなか'],
  ['a shorter candidate', 'ひろし 博司 博', 'ひろし'],
  ['さん typed before converting', 'みさきさん 美咲さん', 'みさきさん'],
  ['さん typed afterwards', 'みさき 美咲 美咲さ 美咲さん', 'みさきさん'],
  ['two conversions', 'たなか 田中 田中たろう 田中太郎', 'たなかたろう'],
  ['converting in two parts', 'たなかたろう 田中たろう 田中太郎', 'たなかたろう'],
  ['a surname put in front', 'たろう 太郎 さ太郎 さとう太郎 佐藤太郎', 'さとうたろう'],
  ['deleting the last word', 'たなか 田中 田中たろう 田中太郎 田中太 田中', 'たなか'],
  ['starting again', 'たなか 田中 田  すずき 鈴木', 'すずき'],
  ['a rare kanji', 'よしだ 𠮷田', 'よしだ'],
  ['converting to Latin letters', 'ぼぶ Bob', 'ぼぶ'],
  ['an emoji in front', '🍺 🍺た 🍺たろう', 'たろう'],
  ['pasted kanji', '山田 山田さ 山田さん', ''],
  ['a Latin name, capitalised by the keyboard', 'a an ana Ana', ''],
])('the reading follows %s', (_, steps, reading) => {
  expect(readingOf(typing(steps.split(' ')))).toBe(reading);
});

test('whatever is typed, the name is kept as it is and the reading is kana', () => {
  const text = fc.string({ unit: fc.constantFrom(...'たなカｶﾞ゛ー田中𠮷nａ7🍺 ・'), maxLength: 6 });
  fc.assert(
    fc.property(fc.array(text, { minLength: 1 }), (steps) => {
      const spelling = typing(steps);
      expect(nameOf(spelling)).toBe(steps.at(-1));
      expect(isReading(readingOf(spelling))).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
