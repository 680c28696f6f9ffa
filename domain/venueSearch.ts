import { NEARBY_RADIUS, distanceBetween, positionOf, type Position } from './geo';
import { fold } from './kana';
import { compareText } from './text';
import { isDrinkingPlace, type Venue, type VenueQuery } from './wire/venue';

/** Bars and izakaya have one cap and the rest another, so neither crowds the other out. */
export const NEARBY_GROUP_CAP = 50;
export const LOOKUP_CAP = 30;

export const MATCH_GRADES = ['whole', 'start', 'part'] as const;
export type MatchGrade = (typeof MATCH_GRADES)[number];

// A lookup ranks by distance, and a poorer match counts as this many times farther away. Grade
// alone would bury the branch next door under every namesake in the country.
const GRADE_WEIGHT: Record<MatchGrade, number> = { whole: 1, start: 4, part: 16 };
/** Added to every distance, so that among neighbours the grade decides. */
const SHORT_WALK = 300;
/** A venue with no position ranks after those in town and before those in other regions. */
const UNKNOWN_DISTANCE = 50_000;

export interface NearbySearch {
  kind: 'nearby';
  /** Folded, and empty when nothing narrows the search. */
  text: string;
  from: Position;
  radius: number;
}

export interface LookupSearch {
  kind: 'lookup';
  text: string;
  from?: Position;
}

export function searchFor(query: VenueQuery): NearbySearch | LookupSearch {
  const from = positionOf(query);
  const text = fold(query.q ?? '');
  return from && (query.radius !== undefined || !text)
    ? { kind: 'nearby', text, from, radius: query.radius ?? NEARBY_RADIUS }
    : { kind: 'lookup', text, from };
}

function gradeOf({ name, reading }: Venue, text: string): MatchGrade | undefined {
  if (!text) return 'part';
  const names = [fold(name), fold(reading)];
  if (names.includes(text)) return 'whole';
  if (names.some((folded) => folded.startsWith(text))) return 'start';
  return names.some((folded) => folded.includes(text)) ? 'part' : undefined;
}

/** The answer to `query` among `venues`, which need only include those that could make the cut. */
export function rankVenues(venues: readonly Venue[], query: VenueQuery): Venue[] {
  const search = searchFor(query);
  const ranked = venues
    .flatMap((venue) => {
      const grade = gradeOf(venue, search.text);
      if (!grade) return [];
      const position = positionOf(venue);
      const distance = search.from && position && distanceBetween(search.from, position);
      if (search.kind === 'lookup') {
        return { venue, rank: ((distance ?? UNKNOWN_DISTANCE) + SHORT_WALK) * GRADE_WEIGHT[grade] };
      }
      return distance !== undefined && distance <= search.radius ? { venue, rank: distance } : [];
    })
    .sort((a, b) => a.rank - b.rank || compareText(a.venue.placeId, b.venue.placeId))
    .map(({ venue }) => venue);

  if (search.kind === 'lookup') return ranked.slice(0, LOOKUP_CAP);
  return [true, false].flatMap((drinking) =>
    ranked
      .filter(({ category }) => isDrinkingPlace(category) === drinking)
      .slice(0, NEARBY_GROUP_CAP),
  );
}
