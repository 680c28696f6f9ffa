import type { MergeKind } from '../../../../domain/records';
import type { Routes } from '../../../navigation/types';
import ExchangeScreen from './ExchangeScreen';

export interface ExchangeParams {
  Exchange: undefined;
  ShareShop: { id: string };
  MergeTarget: { kind: MergeKind; sourceId: string };
  Merge: { kind: MergeKind; sourceId: string; targetId: string };
  ProfileEdit: undefined;
  PossibleDuplicates: undefined;
  RecentlyDeleted: undefined;
}

export const exchangeRoutes: Routes<ExchangeParams> = {
  Exchange: { screen: ExchangeScreen },
};
