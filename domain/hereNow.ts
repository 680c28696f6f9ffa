import type { Book } from './book/book';
import { lastNightOf } from './book/whosWho';
import { likelyShops } from './duplicates';
import { NEARBY_RADIUS, distanceBetween, positionOf, type Position } from './geo';
import { fold } from './kana';
import { nightOf } from './night';
import type { Shop } from './records';
import { compareText } from './text';
import { isDrinkingPlace, isVenueText, type Venue } from './wire/venue';

const RECENT_SHOPS = 5;
const MATCHING_SHOPS = 20;
/** In metres: how far a fix taken indoors may lie from where the map has the place. */
const SAME_PLACE = 150;

export function distanceTo(
  place: Partial<Position>,
  from: Position | undefined,
): number | undefined {
  const to = positionOf(place);
  return from && to && distanceBetween(from, to);
}

/**
 * The shop that is surely this venue: one saved from it, or one of the same name at the same spot or
 * address, as when it was typed in or came from a friend. A name alone may be another branch.
 */
export function savedShopFor(book: Book, venue: Venue): Shop | undefined {
  const sameSpot = (shop: Shop): boolean =>
    (distanceTo(shop, positionOf(venue)) ?? Infinity) <= SAME_PLACE ||
    (shop.address !== '' && fold(shop.address) === fold(venue.address));
  return likelyShops(book, { name: venue.name, placeId: venue.placeId }).find((shop) =>
    shop.placeId ? shop.placeId === venue.placeId : sameSpot(shop),
  );
}

/** Those with no position come last. */
function nearestFirst(
  shops: readonly Shop[],
  from: Position | undefined,
  within = Infinity,
): Shop[] {
  return shops
    .map((shop) => ({ shop, distance: distanceTo(shop, from) ?? Number.MAX_VALUE }))
    .filter(({ distance }) => distance <= within)
    .sort((a, b) => a.distance - b.distance)
    .map(({ shop }) => shop);
}

/** Tonight's shop, then by the last night on which someone was met there, or else it was saved. */
function recentAmong(book: Book, shops: readonly Shop[], tonight: Shop | undefined): Shop[] {
  return shops
    .map((shop) => ({
      shop,
      current: Number(shop === tonight),
      night:
        lastNightOf(book.regularsAt(shop.id)) ??
        nightOf(Date.parse(shop.createdAt ?? shop.updatedAt)),
    }))
    .sort((a, b) => b.current - a.current || compareText(b.night, a.night))
    .slice(0, RECENT_SHOPS)
    .map(({ shop }) => shop);
}

export interface Whereabouts {
  position?: Position;
  /** What is in the search box. */
  text: string;
  tonight?: Shop;
}

export type PlaceHeading = 'own' | 'recent' | 'drinking' | 'other';

export interface PlaceSection {
  heading: PlaceHeading;
  places: (Shop | Venue)[];
}

/** The user's own shops that they may be standing in. This needs no connection. */
export function ownShopsHere(book: Book, { position, text, tonight }: Whereabouts): PlaceSection {
  if (isVenueText(text)) {
    const places = nearestFirst(book.findShops(text), position).slice(0, MATCHING_SHOPS);
    return { heading: 'own', places };
  }
  const nearby = nearestFirst(book.shops(), position, NEARBY_RADIUS);
  if (nearby.length > 0) return { heading: 'own', places: nearby };
  const maybeHere = book.shops().filter((shop) => distanceTo(shop, position) === undefined);
  return { heading: 'recent', places: recentAmong(book, maybeHere, tonight) };
}

/** Own shops, then bars and izakaya, then the rest. A saved venue is listed once, as the shop. */
export function placeSections(
  book: Book,
  own: PlaceSection,
  venues: readonly Venue[],
): PlaceSection[] {
  const shops = new Set(own.places);
  const drinking: Venue[] = [];
  const other: Venue[] = [];
  for (const venue of venues) {
    const saved = savedShopFor(book, venue);
    if (saved) shops.add(saved);
    else (isDrinkingPlace(venue.category) ? drinking : other).push(venue);
  }
  const sections: PlaceSection[] = [
    { heading: shops.size > own.places.length ? 'own' : own.heading, places: [...shops] },
    { heading: 'drinking', places: drinking },
    { heading: 'other', places: other },
  ];
  return sections.filter(({ places }) => places.length > 0);
}
