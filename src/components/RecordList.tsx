import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useRefresh } from '../hooks/useRefresh';
import { PullToRefresh } from './ui';

/** Holding the first row in place would hide someone who is added above it. */
const NO_ANCHOR = { disabled: true };

interface Props<T> extends FlashListProps<T> {
  ref?: Ref<FlashListRef<T>>;
}

/** A long list of the user's own records, which syncs when it is pulled. */
export default function RecordList<T>(props: Props<T>): ReactElement {
  const refresh = useRefresh();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_ANCHOR}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      {...props}
    />
  );
}
