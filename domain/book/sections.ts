import { INDEX_ROWS, type IndexRow } from '../kana';
import type { Shop } from '../records';
import type { Book } from './book';
import type { Person } from './filing';

export interface KanaSections {
  /** Each row that has anyone in it, followed by its people. */
  entries: (IndexRow | Person)[];
  /** Where each of those rows is among the entries. */
  starts: ReadonlyMap<IndexRow, number>;
}

export function kanaSections(people: readonly Person[]): KanaSections {
  const entries: KanaSections['entries'] = [];
  const starts = new Map<IndexRow, number>();
  let row: IndexRow | undefined;
  for (const person of people) {
    if (person.row !== row) {
      row = person.row;
      starts.set(row, entries.length);
      entries.push(row);
    }
    entries.push(person);
  }
  return { entries, starts };
}

/** Where an index tap leads: for a row with no one in it, the next that has, or else the last. */
export function nearestRow({ starts }: KanaSections, row: IndexRow): IndexRow | undefined {
  const onwards = INDEX_ROWS.slice(INDEX_ROWS.indexOf(row));
  return onwards.find((next) => starts.has(next)) ?? [...starts.keys()].at(-1);
}

export interface ShopSection {
  /** After the shops come those met at a deleted one, then those with no encounter. */
  place: Shop | 'unknownShop' | 'noShop';
  members: readonly { person: Person; times?: number }[];
}

/** Everyone, under each shop where they were met. A section is worked out only when it is reached. */
export function* shopSections(book: Book): Generator<ShopSection> {
  for (const shop of book.shops()) yield { place: shop, members: book.regularsAt(shop.id) };

  const everyone = book.people().map((person) => ({ person, visits: book.visitsOf(person.id) }));
  yield {
    place: 'unknownShop',
    members: everyone
      .map(({ person, visits }) => ({ person, times: visits.filter(({ shop }) => !shop).length }))
      .filter(({ times }) => times > 0),
  };
  yield { place: 'noShop', members: everyone.filter(({ visits }) => visits.length === 0) };
}
