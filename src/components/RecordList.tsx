import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { useRefresh } from '../hooks/useRefresh';
import { PullToRefresh } from './ui';

/** Anchoring the first visible row would hide a row that is inserted above it. */
const NO_ANCHOR = { disabled: true };
/** How far beyond the viewport rows are rendered, in points. */
const DRAW_DISTANCE = 250;
/** Opening a list and typing a search then render little more than the visible rows. */
const DRAW_DISTANCE_AT_TOP = 20;

interface Props<T> extends FlashListProps<T> {
  ref?: RefObject<FlashListRef<T> | null>;
}

/** A virtualized list of the user's own records, with pull-to-refresh. */
export default function RecordList<T>({ ref, onScroll, ...props }: Props<T>): ReactElement {
  const refresh = useRefresh();
  const ownRef = useRef<FlashListRef<T>>(null);
  const listRef = ref ?? ownRef;
  const [isScrolled, setIsScrolled] = useState(false);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      drawDistance={isScrolled ? DRAW_DISTANCE : DRAW_DISTANCE_AT_TOP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_ANCHOR}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      onScroll={(event) => {
        setIsScrolled(event.nativeEvent.contentOffset.y > 0);
        onScroll?.(event);
      }}
      {...props}
    />
  );
}
