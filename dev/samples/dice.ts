import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** Seeded chance: the same seed gives the same throws on every machine. */
export interface Dice {
  /** Both ends included. */
  int(min: number, max: number): number;
  chance(probability: number): boolean;
  pick<T>(items: readonly T[]): T;
  /** Favours the front of the list, as habit does. */
  favourite<T>(items: readonly T[]): T;
  /** Up to `max` different items. */
  some<T>(items: readonly T[], min: number, max: number): T[];
  uuid(): string;
}

export function createDice(seed: number): Dice {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start alike; a jump sets them apart.
  generator.unsafeJump?.();
  const int = (min: number, max: number): number =>
    unsafeUniformIntDistribution(min, max, generator);

  function among<T>(items: readonly T[], count: number): T {
    const item = items[int(0, Math.max(count, 1) - 1)];
    if (item === undefined) throw new RangeError('There is nothing to pick from.');
    return item;
  }
  const pick = <T>(items: readonly T[]): T => among(items, items.length);

  return {
    int,
    pick,
    chance: (probability) => int(0, 9999) < probability * 10_000,
    favourite: (items) => among(items, int(0, items.length)),
    some: (items, min, max) => [
      ...new Set(Array.from({ length: int(min, max) }, () => pick(items))),
    ],
    uuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => int(0, 15).toString(16)),
  };
}
