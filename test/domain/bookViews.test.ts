import { expect, test } from 'vitest';
import { sampleAccount } from '../../dev/samples/account';
import { createDice } from '../../dev/samples/dice';
import { personName, shopName } from '../../dev/samples/names';
import { createBookKeeper, type Book } from '../../domain/book/book';
import { byKind, type Changes } from '../../domain/records';

const DELETED_AT = '2026-02-01T00:00:00.000Z';

function answersOf(book: Book, ids: string[]) {
  const [people, shops] = [book.people(), book.shops()];
  const queries = ['さ', 'ka', ...shops.map(({ name }) => name)];
  return JSON.stringify([
    people,
    shops,
    ids.map((id) => [book.person(id), book.visitsOf(id), book.regularsAt(id), book.staffAt(id)]),
    queries.map((query) => [book.findPeople(query), book.findStaff(query), book.findShops(query)]),
  ]);
}

test.each([1, 2, 3, 4, 5])('a book kept up to date reads like one just opened: seed %i', (seed) => {
  const dice = createDice(seed);
  const { friends, shops, staff, encounters } = sampleAccount(
    { friends: 7, shops: 5, encounters: 20 },
    seed,
  );
  const ids = [...friends, ...shops].map(({ id }) => id);
  const fate = (others: { id: string }[]) =>
    dice.pick([
      {},
      {},
      { deletedAt: DELETED_AT, deletedWith: [dice.pick(others).id] },
      { deletedAt: DELETED_AT, mergedInto: dice.pick(others).id },
    ]);
  const anyShop = () => ({ shopId: dice.pick(shops).id });
  const changes: (() => Changes)[] = [
    () => ({
      friends: dice
        .some(friends, 1, 2)
        .map((friend) => ({ ...friend, reading: personName(dice).reading, ...fate(friends) })),
    }),
    () => ({
      shops: [
        {
          ...dice.pick(shops),
          ...shopName(dice),
          ...fate(shops),
          dropsEncounters: dice.chance(0.5),
        },
      ],
    }),
    () => ({ staff: [{ ...dice.pick(staff), ...anyShop() }] }),
    () => ({ encounters: dice.some(encounters, 1, 3).map((one) => ({ ...one, ...anyShop() })) }),
  ];

  const keeper = createBookKeeper();
  for (let step = 0; step < 200; step++) {
    const book = keeper.apply(dice.pick(changes)());
    if (dice.chance(0.2)) continue;
    const stored = byKind((kind) => [...book.tables.records[kind].values()]) as Changes;
    expect(answersOf(book, ids)).toBe(answersOf(createBookKeeper().apply(stored), ids));
  }
});
