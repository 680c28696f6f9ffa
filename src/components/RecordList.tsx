import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type RefObject } from 'react';
import { useRefresh } from '../hooks/useRefresh';
import { PullToRefresh } from './ui';

/** Holding the first row in place would hide someone who is added above it. */
const NO_ANCHOR = { disabled: true };

interface Props<T> extends FlashListProps<T> {
  ref?: RefObject<FlashListRef<T> | null>;
}

/** A long list of the user's own records, which syncs when it is pulled. */
export default function RecordList<T>({ ref, ...props }: Props<T>): ReactElement {
  const refresh = useRefresh();
  const ownRef = useRef<FlashListRef<T>>(null);
  const list = ref ?? ownRef;
  useScrollToTop(list);
  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_ANCHOR}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      {...props}
    />
  );
}
