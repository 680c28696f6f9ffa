import type { Regular } from './visits';

/** How many regulars a shop's own screen lists, so that its staff stay one flick away. */
export const FEATURED_REGULARS = 6;

export function lastNightOf(regulars: readonly Regular[]): string | undefined {
  let last: string | undefined;
  for (const { latest } of regulars) if (!last || latest.date > last) last = latest.date;
  return last;
}

/** The first few, and as many again of those further down who were met tonight. */
export function featuredRegulars(regulars: readonly Regular[], night: string): Regular[] {
  return regulars
    .filter(({ latest }, place) => place < FEATURED_REGULARS || latest.date === night)
    .slice(0, 2 * FEATURED_REGULARS);
}

/** The regulars as they are now, in the order that they had before. Newcomers follow. */
export function inOrderOf(before: readonly Regular[], now: readonly Regular[]): readonly Regular[] {
  if (before === now) return now;
  const unplaced = new Map(now.map((regular) => [regular.person.id, regular]));
  const placed = before.flatMap(({ person }) => {
    const regular = unplaced.get(person.id);
    unplaced.delete(person.id);
    return regular ?? [];
  });
  return [...placed, ...unplaced.values()];
}
