import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/AppContext';

/** Runs a failed read again when the connection returns. */
export function useRetryOnReconnect({ isError, refetch }: UseQueryResult): void {
  const { signals } = useServices();
  useEffect(
    () => (isError ? signals.onConnection((connected) => connected && void refetch()) : undefined),
    [signals, isError, refetch],
  );
}
