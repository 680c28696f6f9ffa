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

/** The highest index in `folded` at which one of `terms` first occurs, or -1 if one is absent. */
function findMatchIndex(terms: readonly Term[], folded: string): number {
  let maxIndex = 0;
  for (const { word, kana } of terms) {
    let index = folded.indexOf(word);
    const kanaIndex = kana ? folded.search(kana) : -1;
    if (kanaIndex >= 0 && (index < 0 || kanaIndex < index)) index = kanaIndex;
    if (index < 0) return -1;
    if (index > maxIndex) maxIndex = index;
  }
  return maxIndex;
}

/** Whether all that matches `terms` is sure to have matched `earlier`. */
function narrows(terms: readonly Term[], earlier: readonly Term[]): boolean {
  return earlier.every((before) =>
    terms.some(({ word, kana }) => (kana ? word === before.word : word.includes(before.word))),
  );
}

/** Every word must occur, as typed or as the kana that it spells. */
export function matches(query: string, text: string): boolean {
  return findMatchIndex(termsOf(query), fold(text)) >= 0;
}

/** `mainTexts` starts with the item's name and its reading. */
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

/** Whether `index` is the start of the first or second line of `folded`: a name or its reading. */
function isStartOfName(folded: string, index: number): boolean {
  return index === 0 || (folded[index - 1] === '\n' && folded.indexOf('\n') === index - 1);
}

/**
 * Returns a search over `entries`. It ranks names and readings that start with the query first, then
 * other matches in the main text, then the rest; ties keep the order of `entries`. A query that
 * narrows the previous one scans only the previous matches.
 */
export function createSearch<T>(entries: readonly Searchable<T>[]): (query: string) => T[] {
  let previous = { terms: termsOf(''), matchedEntries: entries };
  return (query) => {
    const terms = termsOf(query);
    const matchedEntries: Searchable<T>[] = [];
    const nameMatches: T[] = [];
    const mainMatches: T[] = [];
    const otherMatches: T[] = [];
    for (const entry of narrows(terms, previous.terms) ? previous.matchedEntries : entries) {
      const matchIndex = findMatchIndex(terms, entry.folded);
      if (matchIndex < 0) continue;
      matchedEntries.push(entry);
      if (matchIndex >= entry.mainLength) otherMatches.push(entry.item);
      else if (isStartOfName(entry.folded, matchIndex)) nameMatches.push(entry.item);
      else mainMatches.push(entry.item);
    }
    previous = { terms, matchedEntries };
    return nameMatches.concat(mainMatches, otherMatches);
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
