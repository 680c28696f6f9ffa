import { useMemo } from 'react';
import {
  duplicateFriends,
  duplicateShops,
  type DuplicatePair,
} from '../../../../domain/duplicates';
import type { Book } from '../../../../domain/book/book';
import { useAccount } from '../../../context/AppContext';
import type { Mergeable } from './RecordRow';

export function useDuplicates(book: Book): DuplicatePair<Mergeable>[] {
  const { links } = useAccount();
  return useMemo(
    () => [...duplicateFriends(book, links.hasEnded), ...duplicateShops(book)],
    [book, links],
  );
}
