import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { VenueCredit } from '../../domain/wire/venue';
import { useAccount } from '../context/AppContext';

export function useVenueCredits(): UseQueryResult<VenueCredit[]> {
  const { online } = useAccount();
  return useQuery({
    queryKey: ['venueCredits'],
    queryFn: () => online((api) => api.venues.credits()),
    staleTime: Infinity,
  });
}
