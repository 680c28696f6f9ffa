import { useStore } from 'zustand';
import type { Person } from '../../domain/book/filing';
import { useAccount } from '../context/AppContext';

/** Unlike `useBook`, this doesn't re-render when only shops, staff or encounters change. */
export function usePeople(): readonly Person[] {
  return useStore(useAccount().notebook, ({ book }) => book.people());
}
