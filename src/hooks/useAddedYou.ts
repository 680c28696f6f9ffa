import { useMemo } from 'react';
import { useStore } from 'zustand';
import { compareText } from '../../domain/text';
import type { LinkedProfile } from '../../domain/wire/exchange';
import { useAccount } from '../context/AppContext';
import { useBook } from './useBook';

/** The links for which there is no friend yet, the newest first. */
export function useAddedYou(): LinkedProfile[] {
  const profiles = useStore(useAccount().links, (links) => links.profiles);
  const book = useBook();
  return useMemo(
    () =>
      [...profiles.values()]
        .filter(({ id }) => !book.personLinkedTo(id))
        .sort((a, b) => compareText(b.linkedAt, a.linkedAt)),
    [profiles, book],
  );
}
