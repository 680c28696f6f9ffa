import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { ShareCode } from '../../domain/shareCode';
import { useAccount } from '../context/AppContext';
import type { Found } from '../store/codes';
import { useRetryOnReconnect } from './useRetryOnReconnect';

/**
 * Looks a code up. It is kept from the start, since with a faint signal the user may pocket the
 * phone before any answer comes, and is let go only if the first answer is shown.
 */
export function useCodeLookup(code: ShareCode): UseQueryResult<Found> {
  const { codes, keptCodes, sync } = useAccount();
  const { shareId } = code;
  const promised = useRef(keptCodes.getState().codes.some((kept) => kept.shareId === shareId));

  const query = useQuery({
    queryKey: ['code', code],
    gcTime: 0,
    staleTime: Infinity,
    async queryFn() {
      await Promise.allSettled([keptCodes.keep(code)]);
      try {
        return await codes.lookUp(code);
      } catch (error) {
        promised.current = true;
        sync.soon();
        throw error;
      }
    },
  });
  useRetryOnReconnect(query);

  useEffect(() => {
    if (query.isSuccess && !promised.current) void Promise.allSettled([keptCodes.drop(shareId)]);
  }, [query.isSuccess, keptCodes, shareId]);

  return query;
}
