import { venueSchema, type Venue, type VenueQuery } from '../../domain/wire/venue';
import type { Client } from './client';

export interface VenuesApi {
  search(query: VenueQuery, signal?: AbortSignal): Promise<Venue[]>;
}

export function venuesApi({ ask }: Client): VenuesApi {
  return {
    search: (params, signal) => ask(venueSchema.array(), { url: '/venues', params, signal }),
  };
}
