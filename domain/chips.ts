import { fold } from './kana';
import { cleanText } from './text';

/** Spaces and ・ are not among them: "red wine" and ジン・トニック are one chip each. */
const SEPARATORS = /[,，、､;；\t\r\n]/;

function split(text: string): string[] {
  return text.split(SEPARATORS).map(cleanText).filter(Boolean);
}

/** Each chip once, in its first spelling. Nothing is cut to fit a limit: the schema reports that. */
export function unionChips(...lists: readonly (readonly string[])[]): string[] {
  const spellings = new Map<string, string>();
  for (const chip of lists.flat()) {
    const key = fold(chip);
    if (!spellings.has(key)) spellings.set(key, chip);
  }
  return [...spellings.values()];
}

/** `chips` with those that were typed or pasted as `text`. */
export function addChips(chips: readonly string[], text: string): string[] {
  return unionChips(chips, split(text));
}

/** A separator that arrives by one keystroke may be part of text that isn't converted to kanji yet. */
export function isPastedList(before: string, after: string): boolean {
  return !SEPARATORS.test(before) && after.length !== before.length + 1 && split(after).length > 1;
}

/** The candidates, in their order, that aren't chosen yet and hold what is being typed. */
export function suggestChips(
  candidates: readonly string[],
  chosen: readonly string[],
  typed: string,
): string[] {
  const taken = new Set(chosen.map(fold));
  const query = fold(typed);
  return candidates.filter((candidate) => {
    const key = fold(candidate);
    return !taken.has(key) && key.includes(query);
  });
}
