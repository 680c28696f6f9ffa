import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ProviderName } from '../../domain/wire/social';
import { useStores } from '../context/AppContext';

const RETRY_MS = 4000;

/** Keeps asking until it knows: someone who misses their button would open a second account. */
export function useProviders(): UseQueryResult<ProviderName[]> {
  return useQuery({
    queryKey: ['providers'],
    queryFn: useStores().signIn.providers,
    refetchInterval: ({ state }) => !state.data && RETRY_MS,
  });
}
