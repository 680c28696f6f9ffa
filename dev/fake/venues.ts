import { venueQuerySchema } from '../../domain/wire/venue';
import type { VenuesApi } from '../../src/api/venues';
import { SAMPLE_CREDIT, searchSampleVenues } from '../venues';
import { accept, type Calls } from './calls';

export function fakeVenues({ asUser }: Calls): VenuesApi {
  return {
    search: (query) => asUser(() => searchSampleVenues(accept(venueQuerySchema, query))),
    credits: () => asUser(() => [SAMPLE_CREDIT]),
  };
}
