import { fold } from '../../../../domain/kana';
import { isDrinkingPlace } from '../../../../domain/wire/venue';
import type { Listing, SourceKind, VenueDetails } from '../listing';

/**
 * One venue from its listings. A mapper stood at the door, so OpenStreetMap has the position, the
 * name on the sign and the number that guests ring; a licence has the address and the reading.
 * Between listings of one kind, the earlier wins.
 */
export function bestOf(listings: readonly [Listing, ...Listing[]]): VenueDetails {
  const preferring = (kind: SourceKind): Listing[] =>
    listings.toSorted((a, b) => Number(b.kind === kind) - Number(a.kind === kind));
  const [mapped, licensed] = [preferring('osm'), preferring('licence')];
  const first = (among: Listing[], field: 'reading' | 'address' | 'phone'): string =>
    among.find((listing) => listing[field])?.[field] ?? '';

  // The fuller name tells a branch from its chain.
  const named = mapped.reduce((best, other) => {
    const [short, long] = [fold(best.name), fold(other.name)];
    return long !== short && long.includes(short) ? other : best;
  });
  const placed = mapped.find(({ lat }) => lat !== undefined);
  const categories = licensed.map(({ category }) => category);
  return {
    name: named.name,
    reading: first([named, ...licensed], 'reading'),
    address: first(licensed, 'address'),
    phone: first(mapped, 'phone'),
    lat: placed?.lat,
    lng: placed?.lng,
    category: categories.find(isDrinkingPlace) ?? (mapped[0] ?? named).category,
  };
}
