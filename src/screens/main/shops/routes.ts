import type { Routes } from '../../../navigation/types';
import ShopsScreen from './ShopsScreen';

export interface ShopsParams {
  Shops: undefined;
  ShopDetail: { id: string };
  ShopEdit: { id?: string };
  StaffEdit: { shopId: string; id?: string };
  HereNow: undefined;
}

export const shopsRoutes: Routes<ShopsParams> = {
  Shops: { screen: ShopsScreen },
};
