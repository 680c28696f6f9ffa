import type { ChipTrait, Traits } from './fields';

/** Enough to complete what is typed, and few enough to look through at every keystroke. */
const MOST = 200;

/** The chips that the user has given people, the commonest first. */
export function mostUsedChips(people: readonly Traits[], trait: ChipTrait): string[] {
  const uses = new Map<string, number>();
  for (const person of people)
    for (const chip of person[trait]) uses.set(chip, (uses.get(chip) ?? 0) + 1);
  return [...uses]
    .sort(([, a], [, b]) => b - a)
    .slice(0, MOST)
    .map(([chip]) => chip);
}
