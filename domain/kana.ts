export const INDEX_ROWS = [
  'あ',
  'か',
  'さ',
  'た',
  'な',
  'は',
  'ま',
  'や',
  'ら',
  'わ',
  'other',
] as const;
export type IndexRow = (typeof INDEX_ROWS)[number];

/** The syllabary, in the order of `INDEX_ROWS`. A kana's column is its vowel. */
const GOJUON = [
  'あいうえお',
  'かきくけこ',
  'さしすせそ',
  'たちつてと',
  'なにぬねの',
  'はひふへほ',
  'まみむめも',
  'や ゆ よ',
  'らりるれろ',
  'わゐ ゑをん',
];
const COLUMNS = 'あいうえおん';
const PLACES = new Map(
  GOJUON.flatMap((line, row) =>
    [...line].map(
      (kana, column) => [kana, { row: INDEX_ROWS[row], vowel: COLUMNS[column] }] as const,
    ),
  ),
);

const SMALL = 'ぁぃぅぇぉゕゖっゃゅょゎ';
const LARGE = 'あいうえおかけつやゆよわ';
const VOICING_MARKS = '\u3099\u309a';
const KATAKANA = /[ァ-ヶヽヾ]+/g;
const KATAKANA_OFFSET = 0x60;
const GAPS = /[ \t・]/g;
const READING = /^[ぁ-ゖ\u3099-ゞァ-ヾ･-ﾟ \u00a0\u3000]*$/;

/** Unlike wanakana's, this keeps ー, so that ビール and びーる fold alike. */
export function toHiragana(text: string): string {
  return text.replace(KATAKANA, (run) => {
    let hiragana = '';
    for (let at = 0; at < run.length; at++)
      hiragana += String.fromCharCode(run.charCodeAt(at) - KATAKANA_OFFSET);
    return hiragana;
  });
}

/** Removes what a search ignores: width, case, hiragana against katakana, spaces and ・. */
export function fold(text: string): string {
  return toHiragana(text.normalize('NFKC').toLowerCase()).replace(GAPS, '');
}

/** Kana of either width, ー, iteration marks, ・ and spaces. */
export function isReading(text: string): boolean {
  return READING.test(text);
}

function enlarge(kana: string): string {
  return LARGE[SMALL.indexOf(kana)] ?? kana;
}

/**
 * A string whose plain `<` order is dictionary order (JIS X 4061): base kana first, then voicing,
 * then ー before small before ゝ before full size.
 */
export function sortKey(text: string): string {
  let bases = '';
  let voicings = '';
  let sizes = '';
  let base = '';
  for (const char of toHiragana(fold(text).normalize('NFD'))) {
    const mark = VOICING_MARKS.indexOf(char);
    if (mark >= 0) {
      voicings = voicings.slice(0, -1) + String(mark + 1);
      continue;
    }
    if (char === 'ー') {
      base = PLACES.get(base)?.vowel ?? char;
      sizes += '0';
    } else if (char === 'ゝ') {
      base ||= char;
      sizes += '2';
    } else {
      base = enlarge(char);
      sizes += base === char ? '3' : '1';
    }
    bases += base;
    voicings += '0';
  }
  return `${bases}\u0001${voicings}${sizes}`;
}

export function rowOfSortKey(key: string): IndexRow {
  return PLACES.get(key.charAt(0))?.row ?? 'other';
}

export function indexRow(text: string): IndexRow {
  return rowOfSortKey(sortKey(text));
}
