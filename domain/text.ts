import stringify from 'safe-stable-stringify';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export function cleanText(text: string): string {
  return text.replace(UNSTORABLE, '').trim();
}

/** The length that limits apply to: code points, after trimming. */
export function textLength(text: string): number {
  return [...text.trim()].length;
}

/** Code-unit order. On Hermes, `localeCompare` is about nine times slower. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** The same text for equal values, whatever their key order. An absent value sorts first. */
export function canonical(value: unknown): string {
  return stringify(value) ?? '';
}

export function sameValue(a: unknown, b: unknown): boolean {
  return a === b || canonical(a) === canonical(b);
}

export function isBlank(value: unknown): boolean {
  return value === undefined || value === '' || (Array.isArray(value) && value.length === 0);
}
