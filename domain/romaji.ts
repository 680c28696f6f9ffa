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
function withLooseVowels(kana: string): string {
  return [...kana]
    .map((char, index) => (index > 0 && 'あいうえお'.includes(char) ? `[${char}ー]` : char))
    .join('[ーう]?');
}

/** Regular expressions for the hiragana that a folded, perhaps half-typed, word may stand for. */
export function kanaPatterns(word: string): string[] {
  if (!SPELLABLE.test(word)) return [];
  const spellings = completions(word)
    .flatMap(hepburnReadings)
    // On a keyboard, `nn` is one ん.
    .flatMap((romaji) => [toKana(romaji), toKana(romaji.replaceAll('nn', 'ん'))]);
  return [...new Set(spellings)].filter((kana) => ALL_KANA.test(kana)).map(withLooseVowels);
}
