import { useStore } from 'zustand';
import { useAccount } from '../context/AppContext';
import { useBook } from './useBook';

/** Call it only from a component that is mounted behind an open lock. */
export function useHiddenMemo(recordId: string): string {
  const { hiddenMemos } = useAccount();
  // A merge changes whose memos are read together.
  useBook();
  return useStore(hiddenMemos, () => hiddenMemos.read(recordId));
}
