import { z } from 'zod';
import { LIMITS } from '../fields';
import type { Position } from '../geo';
import { fold } from '../kana';
import { cleanText, textLength } from '../text';
import { sharedShopSchema } from './shopShare';

export const VENUE_CATEGORIES = ['bar', 'izakaya', 'restaurant', 'cafe'] as const;
export type VenueCategory = (typeof VENUE_CATEGORIES)[number];

/** The fewest characters, once folded, that a name is looked up by. */
const MIN_VENUE_QUERY = 2;

/** In metres. */
const MAX_VENUE_RADIUS = 5000;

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

/** Whether enough has been typed to send as `q`. */
export function isVenueText(text: string): boolean {
  return textLength(fold(cleanText(text))) >= MIN_VENUE_QUERY;
}

/** A parameter that is sent blank counts as left out. */
function parameter<T>(schema: z.ZodType<T>): z.ZodType<T | undefined> {
  return z
    .preprocess(
      (value) => (typeof value === 'string' ? cleanText(value) || undefined : value),
      schema.optional(),
    )
    .optional();
}

function numberFrom(min: number, max: number): z.ZodType<number> {
  const error = `must be a number from ${min} to ${max}`;
  return z.coerce.number(error).min(min, error).max(max, error);
}

export const venueQuerySchema: z.ZodType<VenueQuery> = z
  .object({
    lat: parameter(numberFrom(-90, 90)),
    lng: parameter(numberFrom(-180, 180)),
    radius: parameter(numberFrom(1, MAX_VENUE_RADIUS)),
    q: parameter(
      z
        .string('must be given once')
        .refine(
          (q) => isVenueText(q) && textLength(q) <= LIMITS.shopName,
          `must have ${MIN_VENUE_QUERY} to ${LIMITS.shopName} characters`,
        ),
    ),
  })
  .superRefine(({ lat, lng, q }, context) => {
    const refuse = (name: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    if (lat === undefined && lng !== undefined) refuse('lat', 'is needed with lng');
    else if (lng === undefined && lat !== undefined) refuse('lng', 'is needed with lat');
    else if (lat === undefined && q === undefined) refuse('q', 'is needed without lat and lng');
  });

/** What one source of venues asks to have shown. */
export const venueCreditSchema = z.object({
  /** Shown as it is, in any language. */
  text: z.string(),
  licence: z.string(),
  /** Where the licence's terms are. */
  url: z.string().optional(),
});
export type VenueCredit = z.infer<typeof venueCreditSchema>;

export function isDrinkingPlace(category: VenueCategory): boolean {
  return category === 'bar' || category === 'izakaya';
}
