import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** The ref for a list that is searched. Each new query shows its results from the top. */
export function useResultsList<T>(query: string): RefObject<FlashListRef<T> | null> {
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  return list;
}
