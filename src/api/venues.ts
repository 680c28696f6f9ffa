import {
  venueCreditSchema,
  venueSchema,
  type Venue,
  type VenueCredit,
  type VenueQuery,
} from '../../domain/wire/venue';
import type { Client } from './client';

export interface VenuesApi {
  search(query: VenueQuery, signal?: AbortSignal): Promise<Venue[]>;
  /** The credit that each source of the server's venues asks for. */
  credits(): Promise<VenueCredit[]>;
}

export function venuesApi({ ask }: Client): VenuesApi {
  return {
    search: (params, signal) => ask(venueSchema.array(), { url: '/venues', params, signal }),
    credits: () => ask(venueCreditSchema.array(), { url: '/venues/credits' }),
  };
}
