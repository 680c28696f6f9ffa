import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Shop } from '../../domain/records';
import { useAccount } from '../context/AppContext';
import type { IssuedShare } from '../store/shopShares';
import { useRetryOnReconnect } from './useRetryOnReconnect';

export function useShopShare(shop: Shop): UseQueryResult<IssuedShare> {
  const { shopShares } = useAccount();
  const query = useQuery({
    queryKey: ['shopShare', shop],
    queryFn: () => shopShares.share(shop),
    gcTime: 0,
  });
  useRetryOnReconnect(query);
  return query;
}
