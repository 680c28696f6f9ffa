import type { VenueCategory } from '../../../../domain/wire/venue';
import type { SkipReason } from '../listing';
import * as words from './words';

const OSM_AMENITIES = new Map<string, VenueCategory>([
  ['bar', 'bar'],
  ['biergarten', 'bar'],
  ['nightclub', 'bar'],
  // Japan's mappers tag an izakaya as a pub.
  ['pub', 'izakaya'],
  ['izakaya', 'izakaya'],
  ['restaurant', 'restaurant'],
  ['fast_food', 'restaurant'],
  ['food_court', 'restaurant'],
  ['cafe', 'cafe'],
  ['ice_cream', 'cafe'],
]);

function drinkingPlaceIn(text: string, alsoBar: RegExp): VenueCategory | undefined {
  if (words.IZAKAYA.test(text)) return 'izakaya';
  return words.BAR.test(text.replace(words.SOBER_BAR, ' ')) || alsoBar.test(text)
    ? 'bar'
    : undefined;
}

export function classifyOsm(
  amenity: string,
  cuisine: string,
  name: string,
): VenueCategory | undefined {
  const tagged = amenity
    .split(';')
    .map((value) => OSM_AMENITIES.get(value.trim().toLowerCase()))
    .find(Boolean);
  if (!tagged) return undefined;
  if (/izakaya|居酒屋/i.test(`${cuisine} ${name}`)) return 'izakaya';
  if (tagged === 'bar' || amenity === 'fast_food') return tagged;
  return (
    drinkingPlaceIn(name, words.BAR_NAME) ?? (words.IZAKAYA_FARE.test(name) ? 'izakaya' : tagged)
  );
}

export interface LicensedBusiness {
  /** 営業の種類: the licence's legal class. */
  trade: string;
  /** 業態: free text, and often blank. */
  style: string;
  name: string;
  address: string;
}

/** A store's deli counter holds a restaurant's licence. Its other licences give it away. */
export type StoreSign = 'store' | 'meat' | 'fish';

export function storeSignOf({ trade, style }: LicensedBusiness): StoreSign | undefined {
  if (/コンビニ|スーパー/.test(trade + style)) return 'store';
  if (trade.includes('食肉販売')) return 'meat';
  return trade.includes('魚介類販売') ? 'fish' : undefined;
}

function mayServeGuests(trade: string): boolean {
  if (!trade || trade.includes('飲食') || drinkingPlaceIn(trade, words.BAR_TRADE)) return true;
  return (words.DINING.test(trade) || words.CAFE.test(trade)) && !words.COUNTER_SALES.test(trade);
}

/** 弁当屋 only sells; 一般食堂、弁当屋 also has seats. */
function onlySells(business: string): boolean {
  const items = business
    .replace(words.TAKEAWAY_REMARK, '')
    .split(/[、,・/& ]|及び|および|\((?=イートイン|店内)/);
  const others = items.filter((item) => !words.COUNTER_SALES.test(item));
  return others.length < items.length && !others.some((item) => words.SEATED.test(item));
}

export function classifyLicence({
  trade,
  style,
  name,
  address,
}: LicensedBusiness): { category: VenueCategory } | { skipped: SkipReason } {
  if (!mayServeGuests(trade)) return { skipped: 'not a place to eat or drink' };
  // Every kitchen has this class of licence, so only what a city adds to it says anything.
  const business = `${trade.replace(/飲食店(?:営業)?/, '')} ${style}`;
  const byBusiness = drinkingPlaceIn(business, words.BAR_TRADE);
  if (!byBusiness && words.NOT_FOR_GUESTS.test(business)) {
    return { skipped: 'not a place to eat or drink' };
  }
  if (
    words.ROVING.test(business) ||
    words.ROVING_NAME.test(name) ||
    words.ROVING_ADDRESS.test(address) ||
    (!byBusiness && words.OCCASIONAL.test(business))
  ) {
    return { skipped: 'no fixed premises' };
  }

  // Some cities file grills and izakaya under one heading.
  const isGrill = words.GRILL.test(business) && words.GRILL.test(name);
  const byName = drinkingPlaceIn(name, words.BAR_NAME);
  if (byName) return { category: byName };
  if (byBusiness && !isGrill) {
    return { category: words.IZAKAYA_FARE.test(name) ? 'izakaya' : byBusiness };
  }

  const isCafe = words.CAFE.test(`${business} ${name}`);
  if (
    (!isCafe && onlySells(business)) ||
    (words.NOT_A_VENUE_NAME.test(name) && !words.CAFE.test(name))
  ) {
    return { skipped: 'not a place to eat or drink' };
  }
  if (!isGrill && words.IZAKAYA_FARE.test(`${business} ${name}`)) return { category: 'izakaya' };
  return { category: isCafe ? 'cafe' : 'restaurant' };
}
