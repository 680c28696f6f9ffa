import { isReading, toHiragana } from './kana';

/** A stretch of a name, with how it sounds if that is known. */
interface Piece {
  text: string;
  sound: string | undefined;
}

/** A name as it is being typed, remembering the kana that each run of kanji was converted from. */
export type Spelling = readonly Piece[];

const SPOKEN = /[\p{L}\p{N}]/u;
/** On a romaji keyboard, a final ん is still an n when the word is converted. */
const PENDING_N = /^[nｎ]$/;

/** For text of unknown origin: kana sound as written, symbols are silent, the rest is unknown. */
export function spellingOf(name: string): Spelling {
  return [...name].map((text) => {
    if (isReading(text)) return { text, sound: text };
    return { text, sound: SPOKEN.test(text) ? undefined : '' };
  });
}

export function nameOf(spelling: Spelling): string {
  return spelling.map(({ text }) => text).join('');
}

/** Stops at the first unknown piece, or a pasted 山田 with さん after it would be filed under さ. */
export function readingOf(spelling: Spelling): string {
  let sounds = '';
  for (const { sound } of spelling) {
    if (sound === undefined) break;
    sounds += sound;
  }
  return toHiragana(sounds.normalize('NFKC')).trim();
}

function soundOf(pieces: Spelling): string | undefined {
  const sounds = pieces.map(({ text, sound }, index) =>
    index > 0 && PENDING_N.test(text) ? 'ん' : sound,
  );
  return sounds.includes(undefined) ? undefined : sounds.join('');
}

/**
 * The spelling after the text has changed to `name`. A phone reports no more than the new text, so
 * whatever takes the place of kana in one step, and isn't kana itself, counts as their conversion.
 */
export function respell(spelling: Spelling, name: string): Spelling {
  let changed = name;
  let start = 0;
  for (const { text } of spelling) {
    if (!changed.startsWith(text)) break;
    changed = changed.slice(text.length);
    start++;
  }
  let end = spelling.length;
  for (const { text } of spelling.slice(start).reverse()) {
    if (!changed.endsWith(text)) break;
    changed = changed.slice(0, -text.length);
    end--;
  }

  const sound = isReading(changed) ? undefined : soundOf(spelling.slice(start, end));
  const pieces = sound ? [{ text: changed, sound }] : spellingOf(changed);
  return [...spelling.slice(0, start), ...pieces, ...spelling.slice(end)];
}
