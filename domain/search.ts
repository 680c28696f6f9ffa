import { fold } from './kana';
import { kanaPattern } from './romaji';

/** An item with its text folded once. A match within the first `mainLength` of it ranks first. */
export interface Searchable<T> {
  item: T;
  folded: string;
  mainLength: number;
}

/** One folded word of a query, and the kana that it may spell if it is romaji. */
export interface Term {
  word: string;
  kana: RegExp | undefined;
}

/** Where a word was found, in the text as the user wrote it. */
export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

const WORD_BREAK = /[\s,、，､]+/;
const EXCERPT_LEAD = 8;
const EXCERPT_TAIL = 40;

export function termsOf(query: string): Term[] {
  const words = query.split(WORD_BREAK).map(fold).filter(Boolean);
  return words.map((word) => ({ word, kana: kanaPattern(word) }));
}

/** How far one must read before every term has begun, or -1 if one never occurs. */
function reach(terms: readonly Term[], folded: string): number {
  let furthest = 0;
  for (const { word, kana } of terms) {
    let at = folded.indexOf(word);
    const spelt = kana ? folded.search(kana) : -1;
    if (spelt >= 0 && (at < 0 || spelt < at)) at = spelt;
    if (at < 0) return -1;
    if (at > furthest) furthest = at;
  }
  return furthest;
}

/** Whether all that matches `terms` is sure to have matched `earlier`. */
function narrows(terms: readonly Term[], earlier: readonly Term[]): boolean {
  return earlier.every((before) =>
    terms.some(({ word, kana }) => (kana ? word === before.word : word.includes(before.word))),
  );
}

/** Every word must occur, as typed or as the kana that it spells. */
export function matches(query: string, text: string): boolean {
  return reach(termsOf(query), fold(text)) >= 0;
}

export function searchable<T>(
  item: T,
  mainTexts: string[],
  otherTexts: string[] = [],
): Searchable<T> {
  // No word holds a line break, so none can match across two texts.
  const main = fold(mainTexts.join('\n'));
  const folded = otherTexts.length > 0 ? [main, fold(otherTexts.join('\n'))].join('\n') : main;
  return { item, folded, mainLength: main.length };
}

/**
 * Finds the matching items: those matched by their main text first, and otherwise in the given
 * order. While a query grows, only its last matches are looked through.
 */
export function createSearch<T>(entries: readonly Searchable<T>[]): (query: string) => T[] {
  let last = { terms: termsOf(''), found: entries };
  return (query) => {
    const terms = termsOf(query);
    const found: Searchable<T>[] = [];
    const first: T[] = [];
    const rest: T[] = [];
    for (const entry of narrows(terms, last.terms) ? last.found : entries) {
      const at = reach(terms, entry.folded);
      if (at < 0) continue;
      found.push(entry);
      (at < entry.mainLength ? first : rest).push(entry.item);
    }
    last = { terms, found };
    return first.concat(rest);
  };
}

/** The most characters whose folded form is no longer than `foldedLength`. */
function unfoldedLength(chars: string[], foldedLength: number): number {
  let low = 0;
  let high = chars.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fold(chars.slice(0, middle).join('')).length <= foldedLength) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function excerptOf({ word, kana }: Term, text: string): Excerpt | undefined {
  const folded = fold(text);
  const found = folded.includes(word) ? word : kana?.exec(folded)?.[0];
  if (!found) return undefined;
  const index = folded.indexOf(found);
  const chars = [...text];
  const start = unfoldedLength(chars, index);
  const end = Math.max(start + 1, unfoldedLength(chars, index + found.length));
  const from = Math.max(0, start - EXCERPT_LEAD);
  const to = end + EXCERPT_TAIL;
  const cut = (a: number, b: number): string => chars.slice(a, b).join('').replaceAll('\n', ' ');
  return {
    before: (from > 0 ? '…' : '') + cut(from, start),
    match: cut(start, end),
    after: cut(end, to) + (to < chars.length ? '…' : ''),
  };
}
