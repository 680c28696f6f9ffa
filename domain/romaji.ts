import { toKana } from 'wanakana';

const SPELLABLE = /^(?=.*[a-z])[a-zぁ-ゖー'-]{1,30}$/;
const ALL_KANA = /^[ぁ-ゖー]+$/;
const UNFINISHED = /[b-df-hj-np-tv-z]$/;
const SYLLABLE_ENDINGS = ['', 'a', 'i', 'u', 'e', 'o', 'hi'];

/** `nam` may go on as なま, なみ, なむ…, doubled as なっ, or before `b` as なん. */
function completions(word: string): string[] {
  if (!UNFINISHED.test(word)) return [word];
  return [
    ...SYLLABLE_ENDINGS.map((ending) => word + ending),
    word.replace(/(?!^)[^n]$/, 'っ'),
    word.replace(/(?!^)m$/, 'ん'),
  ];
}

/** `kenichi` is けにち or けんいち, `namba` is なんば, and `matcha` is まっちゃ. */
function hepburnReadings(word: string): string[] {
  const plain = word.replace(/m(?=[bp])/g, 'ん').replace(/t(?=ch)/g, 'っ');
  const splits = [...plain.matchAll(/(?!^)n(?=[aiueoy])/g)];
  return [
    plain,
    ...splits.map(({ index }) => `${plain.slice(0, index)}ん${plain.slice(index + 1)}`),
  ];
}

/** People leave long vowels out (`yuki`, `haiboru`) or double them (`biiru`). */
function withLooseVowel(kana: string): string {
  return `[ーう]?${'あいうえお'.includes(kana) ? `[${kana}ー]` : kana}`;
}

/** Spellings that start alike share that start, since Hermes tries each alternative at each place. */
function anyOf(spellings: string[], from = 0): string {
  const kanas = [...new Set(spellings.map((spelling) => spelling.charAt(from)))];
  if (kanas.includes('')) return '';
  const branches = kanas.map((kana) => {
    const goingOn = spellings.filter((spelling) => spelling[from] === kana);
    return (from > 0 ? withLooseVowel(kana) : kana) + anyOf(goingOn, from + 1);
  });
  return `(?:${branches.join('|')})`;
}

/** Matches the hiragana that a folded, perhaps half-typed, word may stand for. */
export function kanaPattern(word: string): RegExp | undefined {
  if (!SPELLABLE.test(word)) return undefined;
  const romaji = completions(word)
    .flatMap(hepburnReadings)
    // On a keyboard, `nn` is one ん.
    .flatMap((reading) => [reading, reading.replaceAll('nn', 'ん')]);
  const spellings = [...new Set(romaji)]
    .map((one) => toKana(one))
    .filter((kana) => ALL_KANA.test(kana));
  return spellings.length > 0 ? new RegExp(anyOf(spellings)) : undefined;
}
