import type { Routes } from '../../../navigation/types';
import MeScreen from './MeScreen';

export interface MeParams {
  Me: undefined;
}

export const meRoutes: Routes<MeParams> = {
  Me: { screen: MeScreen },
};
