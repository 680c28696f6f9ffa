import { z } from 'zod';
import type { Position } from '../geo';
import { sharedShopSchema } from './shopShare';

export const VENUE_CATEGORIES = ['bar', 'izakaya', 'restaurant', 'cafe'] as const;
export type VenueCategory = (typeof VENUE_CATEGORIES)[number];

/** The fewest characters, once folded, that a name is looked up by. */
export const MIN_VENUE_QUERY = 2;

/** A venue obeys a shop's rules, so a picked one always saves. */
export const venueSchema = sharedShopSchema.extend({
  placeId: z.string(),
  category: z.enum(VENUE_CATEGORIES),
});
export type Venue = z.infer<typeof venueSchema>;

export interface VenueQuery extends Partial<Position> {
  /** With `q` and no radius, the whole country is searched and the position only ranks. */
  radius?: number;
  q?: string;
}

export function isDrinkingPlace(category: VenueCategory): boolean {
  return category === 'bar' || category === 'izakaya';
}
