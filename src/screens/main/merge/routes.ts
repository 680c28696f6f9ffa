import type { MergeKind } from '../../../../domain/records';
import type { Routes } from '../../../navigation/types';
import MergeScreen from './MergeScreen';
import MergeTargetScreen from './MergeTargetScreen';
import PossibleDuplicatesScreen from './PossibleDuplicatesScreen';
import RecentlyDeletedScreen from './RecentlyDeletedScreen';

export interface MergeParams {
  MergeTarget: { kind: MergeKind; sourceId: string };
  Merge: { kind: MergeKind; sourceId: string; targetId: string };
  PossibleDuplicates: undefined;
  RecentlyDeleted: undefined;
}

export const mergeRoutes: Routes<MergeParams> = {
  MergeTarget: { screen: MergeTargetScreen, form: true },
  Merge: { screen: MergeScreen, form: true },
  PossibleDuplicates: { screen: PossibleDuplicatesScreen },
  RecentlyDeleted: { screen: RecentlyDeletedScreen },
};
