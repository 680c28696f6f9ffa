import { useStore } from 'zustand';
import type { Book } from '../../domain/book/book';
import { useAccount } from '../context/AppContext';

export function useBook(): Book {
  return useStore(useAccount().notebook, (state) => state.book);
}
