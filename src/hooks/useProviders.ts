import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ProviderName } from '../../domain/wire/social';
import { useStores } from '../context/AppContext';

export function useProviders(): UseQueryResult<ProviderName[]> {
  return useQuery({ queryKey: ['providers'], queryFn: useStores().signIn.providers });
}
