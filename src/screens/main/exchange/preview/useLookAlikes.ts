import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Person } from '../../../../../domain/book/filing';
import { likelyFriends } from '../../../../../domain/duplicates';
import type { Traits } from '../../../../../domain/fields';
import { useAccount } from '../../../../context/AppContext';
import { useBook } from '../../../../hooks/useBook';

/** The friends whom a profile may belong to. A namesake linked to someone else is someone else. */
export function useLookAlikes({ nickname, reading }: Partial<Traits>): Person[] {
  const book = useBook();
  const linked = useStore(useAccount().links, ({ profiles }) => profiles);
  return useMemo(
    () =>
      likelyFriends(book, { nickname, reading }).filter(
        ({ friend }) => !linked.has(friend.linkedProfileId ?? ''),
      ),
    [book, linked, nickname, reading],
  );
}
