import type { ReactElement } from 'react';
import { useAccount } from '../../../context/AppContext';
import { useBook } from '../../../hooks/useBook';
import type { ScreenProps } from '../../../navigation/types';
import MergeView from './MergeView';
import { pairUp } from './pairing';

export default function MergeScreen({ navigation, route }: ScreenProps<'Merge'>): ReactElement {
  const { sourceId, targetId } = route.params;

  /** Back to where the merge began, which shows the record that stays. */
  function leave(): void {
    const cameFrom = navigation.getState().routes.at(-2)?.name;
    navigation.pop(cameFrom === 'MergeTarget' ? 2 : 1);
  }

  return (
    <MergeView
      pairing={pairUp(useAccount(), useBook(), route.params)}
      onSwap={() => navigation.setParams({ sourceId: targetId, targetId: sourceId })}
      onMerged={leave}
    />
  );
}
