import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { PullToRefresh } from '../../../../components/ui';
import { useRefresh } from '../../../../hooks/useRefresh';

/** Holding the first row in place would hide someone who is added above it. */
const NO_ANCHOR = { disabled: true };

interface Props<T> extends FlashListProps<T> {
  ref?: Ref<FlashListRef<T>>;
}

export default function PeopleList<T>(props: Props<T>): ReactElement {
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
