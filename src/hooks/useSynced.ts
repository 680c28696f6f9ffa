import { useStore } from 'zustand';
import type { Friend } from '../../domain/records';
import { useAccount } from '../context/AppContext';

/** Whether the exchange that a friend came from still stands. */
export function useSynced(friend: Friend | undefined): boolean {
  return useStore(useAccount().links, ({ profiles }) =>
    profiles.has(friend?.linkedProfileId ?? ''),
  );
}
