import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { LIMITS } from '../../domain/fields';
import type { Position } from '../../domain/geo';
import { cleanText } from '../../domain/text';
import { rankVenues } from '../../domain/venueSearch';
import { isVenueText, type Venue } from '../../domain/wire/venue';
import { useAccount, useServices } from '../context/AppContext';
import { useRetryOnReconnect } from './useRetryOnReconnect';

const TYPING_PAUSE_MS = 200;
const FRESH_MS = 5 * 60_000;

interface Search {
  /** As typed. Fewer than two characters count as none. */
  text: string;
  from?: Position;
  /** Left out, the name is looked up across the country. */
  radius?: number;
}

/**
 * The venues for a search. Replies are filed under what was asked, so a late one never shows. While
 * one is awaited, the last one stands in, cut down to those that also answer the new search.
 */
export function useVenues({ text, from, radius }: Search): UseQueryResult<Venue[]> {
  const { clock } = useServices();
  const { online } = useAccount();
  const name = [...cleanText(text)].slice(0, LIMITS.shopName).join('');
  const q = isVenueText(name) ? name : undefined;
  const query = { ...from, radius: from && radius, q };
  const askable = Boolean(q ?? query.radius);

  async function search({ signal }: { signal: AbortSignal }): Promise<Venue[]> {
    // The next keystroke aborts the signal, and the call then never goes out.
    if (q) await new Promise<void>((resume) => clock.after(TYPING_PAUSE_MS, resume));
    return online((api) => api.venues.search(query, signal));
  }

  const venues = useQuery({
    queryKey: ['venues', query],
    queryFn: askable ? search : skipToken,
    placeholderData: (last) => (askable && last ? rankVenues(last, query) : undefined),
    staleTime: FRESH_MS,
  });
  useRetryOnReconnect(venues);
  return venues;
}
