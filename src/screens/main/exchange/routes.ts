import type { ShareCode } from '../../../../domain/shareCode';
import type { SharedShop } from '../../../../domain/wire/shopShare';
import type { Routes } from '../../../navigation/types';
import ExchangeScreen from './ExchangeScreen';
import AddedYouScreen from './preview/AddedYouScreen';
import CodePreviewScreen from './preview/CodePreviewScreen';
import MergeSharedShopScreen from './preview/MergeSharedShopScreen';
import MyIdScreen from './show/MyIdScreen';
import MyQrScreen from './show/MyQrScreen';
import ShareShopScreen from './show/ShareShopScreen';
import EnterIdScreen from './take/EnterIdScreen';
import ScanScreen from './take/ScanScreen';

export interface ExchangeParams {
  Exchange: undefined;
  MyQr: undefined;
  MyId: undefined;
  ShareShop: { id: string };
  Scan: undefined;
  EnterId: undefined;
  CodePreview: ShareCode & { fromSavedCodes?: boolean };
  AddedYou: { profileId: string };
  MergeSharedShop: { shareId: string; shop: SharedShop; targetId: string };
}

export const exchangeRoutes: Routes<ExchangeParams> = {
  Exchange: { screen: ExchangeScreen },
  MyQr: { screen: MyQrScreen },
  MyId: { screen: MyIdScreen },
  ShareShop: { screen: ShareShopScreen },
  Scan: { screen: ScanScreen, form: true },
  EnterId: { screen: EnterIdScreen, form: true },
  CodePreview: { screen: CodePreviewScreen, form: true },
  AddedYou: { screen: AddedYouScreen, form: true },
  MergeSharedShop: { screen: MergeSharedShopScreen, form: true },
};
