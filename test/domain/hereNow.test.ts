import { describe, expect, test } from 'vitest';
import { createBookKeeper } from '../../domain/book/book';
import { FEATURED_REGULARS, featuredRegulars } from '../../domain/book/whosWho';
import { ownShopsHere, savedShopFor, type Whereabouts } from '../../domain/hereNow';
import type { Changes } from '../../domain/records';
import type { Venue } from '../../domain/wire/venue';
import { aFriend, aShop, anEncounter } from '../support/wireRecords';

const bookOf = (records: Changes) => createBookKeeper().apply(records);
const north = (metres: number) => ({ lat: 35 + metres / 111_195, lng: 139 });

describe('my own shops in Here now', () => {
  const gaku = aFriend();
  const near = aShop({ name: '酒場 near', ...north(20) });
  const edge = aShop({ name: 'edge', ...north(495) });
  const beyond = aShop({ name: '酒場 beyond', ...north(505) });
  const unplaced = aShop({ name: '酒場 anywhere', createdAt: '2026-02-01T12:00:00.000Z' });
  const book = bookOf({
    shops: [near, edge, beyond, unplaced],
    friends: [gaku],
    encounters: [anEncounter(gaku, beyond, { date: '2026-03-01' })],
  });
  const listed = (where: Partial<Whereabouts>) => ownShopsHere(book, { text: '', ...where });

  test('are those within 500 m, the nearest first', () => {
    expect(listed({ position: north(0) })).toEqual({ heading: 'own', places: [near, edge] });
  });

  test('are the recent ones without a fix, tonight’s first', () => {
    expect(listed({ tonight: near })).toEqual({
      heading: 'recent',
      places: [near, beyond, unplaced, edge],
    });
  });

  test('are those that could be anywhere when none is near', () => {
    expect(listed({ position: north(9000) })).toEqual({ heading: 'recent', places: [unplaced] });
  });

  test('are found by name at any distance', () => {
    expect(listed({ position: north(0), text: '酒場' }).places).toEqual([near, beyond, unplaced]);
  });
});

describe('a venue', () => {
  const venue: Venue = {
    name: 'Bar 霧',
    reading: '',
    address: '新宿3-1',
    phone: '',
    placeId: 'kiri',
    category: 'bar',
    ...north(0),
  };

  test.each([
    ['the shop saved from it, though renamed', { name: 'いつもの', placeId: 'kiri' }, true],
    ['a namesake entered on the spot', { name: 'ｂａｒ霧', ...north(60) }, true],
    ['a namesake at its address', { name: 'Bar 霧', address: '新宿３-１' }, true],
    ['a branch across town', { name: 'Bar 霧', ...north(900) }, false],
    ['a namesake that could be anywhere', { name: 'Bar 霧' }, false],
    ['the bar upstairs', { name: 'Bar 月', ...north(0) }, false],
    ['a branch next door', { name: 'Bar 霧', placeId: 'other', ...north(30) }, false],
  ])('beside %s', (_, fields, same) => {
    const shop = aShop(fields);
    expect(savedShopFor(bookOf({ shops: [shop] }), venue)).toBe(same ? shop : undefined);
  });
});

test('someone first met tonight is featured, however many regulars rank above', () => {
  const shop = aShop();
  const newcomer = aFriend();
  const regulars = Array.from({ length: 20 }, () => aFriend());
  const book = bookOf({
    shops: [shop],
    friends: [...regulars, newcomer],
    encounters: [
      ...[...regulars, ...regulars].map((friend) => anEncounter(friend, shop)),
      anEncounter(newcomer, shop, { date: '2026-06-07' }),
    ],
  });
  const featured = featuredRegulars(book.regularsAt(shop.id), '2026-06-07');
  expect(featured.slice(FEATURED_REGULARS).map(({ person }) => person.id)).toEqual([newcomer.id]);
});
