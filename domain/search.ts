import { fold } from './kana';
import { kanaPatterns } from './romaji';

/** An item with its text folded once. A match within `main` ranks first. */
export interface Searchable<T> {
  item: T;
  main: string;
  all: string;
}

/** Where a word was found, in the text as the user wrote it. */
export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

const WORD_BREAK = /[\s,、，､]+/;
const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|]/g;
const EXCERPT_LEAD = 8;
const EXCERPT_TAIL = 40;

/** One pattern for each word of a query, to be tried on folded text. */
export function termsOf(query: string): RegExp[] {
  const words = query.split(WORD_BREAK).map(fold).filter(Boolean);
  return words.map(
    (word) => new RegExp([word.replace(REGEXP_SYNTAX, '\\$&'), ...kanaPatterns(word)].join('|')),
  );
}

function hasAll(terms: readonly RegExp[], folded: string): boolean {
  for (const term of terms) if (!term.test(folded)) return false;
  return true;
}

/** Every word must occur, as typed or as the kana that it spells. */
export function matches(query: string, text: string): boolean {
  return hasAll(termsOf(query), fold(text));
}

export function searchable<T>(
  item: T,
  mainTexts: string[],
  otherTexts: string[] = [],
): Searchable<T> {
  // No word holds a line break, so none can match across two texts.
  const main = fold(mainTexts.join('\n'));
  return { item, main, all: [main, fold(otherTexts.join('\n'))].join('\n') };
}

/** The matching items: those matched by their main text first, and otherwise in the given order. */
export function search<T>(query: string, entries: readonly Searchable<T>[]): T[] {
  const terms = termsOf(query);
  const first: T[] = [];
  const rest: T[] = [];
  for (const { item, main, all } of entries) {
    if (hasAll(terms, all)) (hasAll(terms, main) ? first : rest).push(item);
  }
  return first.concat(rest);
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

export function excerptOf(term: RegExp, text: string): Excerpt | undefined {
  const found = term.exec(fold(text));
  if (!found) return undefined;
  const chars = [...text];
  const start = unfoldedLength(chars, found.index);
  const end = Math.max(start + 1, unfoldedLength(chars, found.index + found[0].length));
  const from = Math.max(0, start - EXCERPT_LEAD);
  const to = end + EXCERPT_TAIL;
  const cut = (a: number, b: number): string => chars.slice(a, b).join('').replaceAll('\n', ' ');
  return {
    before: (from > 0 ? '…' : '') + cut(from, start),
    match: cut(start, end),
    after: cut(end, to) + (to < chars.length ? '…' : ''),
  };
}
