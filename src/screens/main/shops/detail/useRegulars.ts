import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Regular } from '../../../../../domain/book/visits';
import { inOrderOf } from '../../../../../domain/book/whosWho';
import { useAccount } from '../../../../context/AppContext';

/** A shop's regulars. They keep their places while on screen, so that no row moves under the thumb. */
export function useRegulars(shopId: string): readonly Regular[] {
  const { notebook } = useAccount();
  const regulars = useStore(notebook, ({ book }) => book.regularsAt(shopId));
  const complete = useStore(notebook, (state) => state.complete);
  const [onArrival, setOnArrival] = useState(regulars);
  useFocusEffect(
    useCallback(() => {
      if (complete) setOnArrival(notebook.getState().book.regularsAt(shopId));
    }, [notebook, shopId, complete]),
  );
  return useMemo(() => inOrderOf(onArrival, regulars), [onArrival, regulars]);
}
