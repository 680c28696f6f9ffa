import { isAlive, livingHome } from '../alive';
import type { Changes, Shop, Staff } from '../records';
import { createSearch, searchable } from '../search';
import { personClues, searchableBy, staffClues, type StaffAtShop } from './clues';
import { byFiling, filingOf, personOf, type Person } from './filing';
import { createTables, type Tables } from './tables';
import { createViews } from './views';
import { newestFirst, regularsAmong, type Regular, type Visit } from './visits';

/**
 * An account's records as the user sees them: living ones only, merges followed, lists in kana
 * order. Answers are remembered, so asking on every render is cheap.
 */
export interface Book {
  tables: Omit<Tables, 'apply'>;
  people(): readonly Person[];
  shops(): readonly Shop[];
  /** The id of a merged record leads to the one it was merged into. */
  person(id: string): Person | undefined;
  shop(id: string): Shop | undefined;
  personLinkedTo(profileId: string): Person | undefined;
  /** Newest first. */
  visitsOf(personId: string): readonly Visit[];
  regularsAt(shopId: string): readonly Regular[];
  staffAt(shopId: string): readonly Staff[];
  findPeople(query: string): Person[];
  findStaff(query: string): StaffAtShop[];
  findShops(query: string): Shop[];
}

export interface BookKeeper {
  /** Takes in new versions of records. The book it returns is a new object, so that screens redraw. */
  apply(changes: Changes): Book;
  /** Works out, a step at a time, what the first search and the first "By shop" will need. */
  prepare(): Iterator<unknown>;
}

export function createBookKeeper(): BookKeeper {
  const tables = createTables();
  const { records } = tables;
  /** These read one friend or shop alone, so no encounter disturbs them. */
  const ownViews = createViews();
  const views = createViews();

  const filedPerson = ownViews.ofEach((id) => {
    const friend = records.friends.get(id);
    return friend && personOf(friend);
  });
  const person: Book['person'] = (id) => {
    const home = livingHome(records.friends, id);
    return home && filedPerson(home.id);
  };
  const people = ownViews.sorted(() => records.friends.keys(), person, byFiling);
  const linked = ownViews.ofAll(
    () =>
      new Map(
        people()
          .filter(({ friend }) => friend.linkedProfileId)
          .map((one) => [one.friend.linkedProfileId, one]),
      ),
  );

  const shop: Book['shop'] = (id) => livingHome(records.shops, id);
  const shopEntries = ownViews.sorted(
    () => records.shops.keys(),
    (id: string) => {
      const home = shop(id);
      return (
        home && {
          id: home.id,
          ...filingOf(home.id, home.name, home.reading),
          ...searchable(home, [home.name, home.reading]),
        }
      );
    },
    byFiling,
  );
  const shops = ownViews.ofAll(() => shopEntries().map(({ item }) => item));
  const shopSearch = ownViews.ofAll(() => createSearch(shopEntries()));

  const visitsOf = views.ofEach((id) =>
    tables
      .encountersOf(id)
      .filter((encounter) => isAlive(encounter, records))
      .sort(newestFirst)
      .map((encounter) => ({ encounter, shop: shop(encounter.shopId) })),
  );
  const regularsAt = views.ofEach((id) =>
    regularsAmong(
      tables.encountersOf(id).filter((encounter) => isAlive(encounter, records)),
      person,
    ),
  );
  const staffAt = views.ofEach((id) =>
    tables
      .staffOf(id)
      .filter((staff) => isAlive(staff, records))
      .map((staff) => ({ staff, ...filingOf(staff.id, staff.name, staff.reading) }))
      .sort(byFiling)
      .map(({ staff }) => staff),
  );

  const personEntry = views.ofEach((id) => {
    const found = person(id);
    return found && searchableBy(found, personClues(found, visitsOf(id)));
  });
  const personSearch = views.ofAll(() =>
    createSearch(
      people()
        .map(({ id }) => personEntry(id))
        .filter((entry) => entry !== undefined),
    ),
  );
  const staffEntriesAt = views.ofEach((id) => {
    const at = shop(id);
    return at
      ? staffAt(id).map((staff) =>
          searchableBy({ staff, shop: at }, staffClues({ staff, shop: at })),
        )
      : [];
  });
  const staffSearch = views.ofAll(() =>
    createSearch(shops().flatMap(({ id }) => staffEntriesAt(id))),
  );

  const book: Book = {
    tables,
    people,
    shops,
    person,
    shop,
    visitsOf,
    regularsAt,
    staffAt,
    personLinkedTo: (profileId) => linked().get(profileId),
    findPeople: (query) => personSearch()(query),
    findStaff: (query) => staffSearch()(query),
    findShops: (query) => shopSearch()(query),
  };

  return {
    apply(changes) {
      const { changed, related } = tables.apply(changes);
      ownViews.forget(changed);
      views.forget(related);
      return { ...book };
    },
    *prepare() {
      for (const { id } of people()) yield personEntry(id);
      for (const { id } of shops()) yield [regularsAt(id), staffEntriesAt(id)];
    },
  };
}
