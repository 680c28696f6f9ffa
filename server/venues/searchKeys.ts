import { EARTH_RADIUS, type Position } from '../../domain/geo';
import { fold } from '../../domain/kana';
import type { MatchGrade } from '../../domain/venueSearch';

/** Stands before and after each name in the search text. No name holds one. */
export const EDGE = '\n';
const AT_START = 0x5bd1e995;
const AT_END = 0x27d4eb2f;
const RADIAN = Math.PI / 180;

export function searchTextOf(name: string, reading: string): string {
  return ['', ...new Set([fold(name), fold(reading)].filter(Boolean)), ''].join(EDGE);
}

/** What the search text of a venue contains if `text` matches it at `grade` or better. */
export function needleFor(text: string, grade: MatchGrade): string {
  return { whole: EDGE + text + EDGE, start: EDGE + text, part: text }[grade];
}

/**
 * Each pair of UTF-16 units as an integer, and a variant of it for a pair at either edge of a name.
 * A text has all the bigrams of any needle in it; the reverse needn't hold, so searches recheck.
 */
export function bigramsOf(text: string): number[] {
  const bigrams = new Set<number>();
  for (let at = 0; at + 1 < text.length; at++) {
    if (text[at] === EDGE || text[at + 1] === EDGE) continue;
    const pair = (text.charCodeAt(at) << 16) | text.charCodeAt(at + 1);
    bigrams.add(pair);
    if (text[at - 1] === EDGE) bigrams.add(pair ^ AT_START);
    if (text[at + 2] === EDGE) bigrams.add(pair ^ AT_END);
  }
  return [...bigrams];
}

/** A PostgreSQL point on Mercator's map, where unlike in degrees a circle on the ground is round. */
export function mapPointOf({ lat, lng }: Position): string {
  return `(${lng * RADIAN},${Math.asinh(Math.tan(lat * RADIAN))})`;
}

export function mapLengthOf(metres: number, at: Position): number {
  return metres / EARTH_RADIUS / Math.cos(at.lat * RADIAN);
}
