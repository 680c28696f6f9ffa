// Created once, whereas `toLocaleString` creates a formatter on each call.
const formatter = new Intl.NumberFormat('en');

/** "5,000", in English and Japanese alike. */
export function formatCount(count: number): string {
  return formatter.format(count);
}
