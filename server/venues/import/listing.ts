import { createHash } from 'node:crypto';
import type { Position } from '../../../domain/geo';
import type { VenueCategory } from '../../../domain/wire/venue';

export type SourceKind = 'osm' | 'licence';

export interface VenueDetails extends Partial<Position> {
  name: string;
  reading: string;
  address: string;
  phone: string;
  category: VenueCategory;
}

/** What one row of one file says about a venue. */
export interface Listing extends VenueDetails {
  kind: SourceKind;
  /** Other spellings, used only to recognise the venue in another source. */
  aliases: string[];
  /** Such as `node/123`. */
  osmId?: string;
}

export type Premises = Pick<Listing, 'osmId' | 'name' | 'address' | 'lat' | 'lng' | 'phone'>;

export type SkipReason =
  | 'not a place to eat or drink'
  | 'no amenity tag'
  | 'no fixed premises'
  | 'unnamed'
  | 'closed'
  | 'a note or a total'
  | 'repeats another row';

/** 128 bits, in a form that PostgreSQL takes as a uuid. */
function digest(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 32);
}

/** Listings with one identity are one venue, in whichever files they are. */
export function identityOf({ osmId, name, address, lat, lng, phone }: Premises): string {
  return digest(osmId ?? [name, address, lat, lng, address || lat !== undefined ? '' : phone]);
}

/** Changes whenever anything that the listing says does. */
export function fingerprintOf(listing: Listing): string {
  const { osmId, name, reading, address, phone, lat, lng, category, aliases } = listing;
  return digest([osmId, name, reading, address, phone, lat, lng, category, aliases]);
}
