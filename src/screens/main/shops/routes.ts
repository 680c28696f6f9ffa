import type { Position } from '../../../../domain/geo';
import type { Venue } from '../../../../domain/wire/venue';
import type { Routes } from '../../../navigation/types';
import RegularsScreen from './detail/RegularsScreen';
import ShopDetailScreen from './detail/ShopDetailScreen';
import ShopEditScreen from './edit/ShopEditScreen';
import StaffEditScreen from './edit/StaffEditScreen';
import HereNowScreen from './hereNow/HereNowScreen';
import ShopsScreen from './list/ShopsScreen';

/** What a shop's form starts with. */
export interface ShopStart {
  /** Looked up as soon as the form opens. */
  name?: string;
  venue?: Venue;
  position?: Position;
  /** Here now was still waiting for the position, so the form carries on. */
  fixAwaited?: boolean;
  /** Saving checks in, as long as it is still this night. A draft may be finished days later. */
  hereOn?: string;
}

export interface ShopsParams {
  Shops: undefined;
  ShopDetail: { id: string };
  Regulars: { shopId: string };
  ShopEdit: { id?: string } & ShopStart;
  StaffEdit: { shopId: string; id?: string };
  HereNow: undefined;
}

export const shopsRoutes: Routes<ShopsParams> = {
  Shops: { screen: ShopsScreen },
  ShopDetail: { screen: ShopDetailScreen },
  Regulars: { screen: RegularsScreen },
  ShopEdit: { screen: ShopEditScreen, form: true },
  StaffEdit: { screen: StaffEditScreen, form: true },
  HereNow: { screen: HereNowScreen },
};
