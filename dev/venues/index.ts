import { rankVenues } from '../../domain/venueSearch';
import type { Venue, VenueQuery } from '../../domain/wire/venue';
import { SAMPLE_VENUES } from './sampleVenues';

export { SAMPLE_CREDIT } from './sampleVenues';

/** `GET /venues` over the fixed list, for a query that has passed `venueQuerySchema`. */
export function searchSampleVenues(query: VenueQuery): Venue[] {
  return rankVenues(SAMPLE_VENUES, query);
}
