import type { Encounter, Shop } from '../records';
import { compareText } from '../text';
import type { Person } from './filing';

/** A living encounter. Without `shop`, it was at an "Unknown shop". */
export interface Visit {
  encounter: Encounter;
  shop: Shop | undefined;
}

/** Someone met at one shop. */
export interface Regular {
  person: Person;
  times: number;
  latest: Encounter;
}

export function newestFirst(a: Encounter, b: Encounter): number {
  return (
    compareText(b.date, a.date) || compareText(b.updatedAt, a.updatedAt) || compareText(a.id, b.id)
  );
}

/** Most often met first, and among equals the most recently. */
export function regularsAmong(
  encounters: readonly Encounter[],
  personOf: (friendId: string) => Person | undefined,
): Regular[] {
  const regulars = new Map<Person, Regular>();
  for (const encounter of encounters) {
    const person = personOf(encounter.friendId);
    if (!person) continue;
    const regular = regulars.get(person) ?? { person, times: 0, latest: encounter };
    regular.times++;
    if (newestFirst(encounter, regular.latest) < 0) regular.latest = encounter;
    regulars.set(person, regular);
  }
  return [...regulars.values()].sort(
    (a, b) => b.times - a.times || newestFirst(a.latest, b.latest),
  );
}

/** The last thing noted about someone, given their visits newest first. */
export function lastNoteOf(visits: readonly Visit[]): string | undefined {
  return visits.find(({ encounter }) => encounter.note)?.encounter.note;
}
