import type { Routes } from '../../../navigation/types';
import ProfileEditScreen from './ProfileEditScreen';
import WhatOthersSeeScreen from './WhatOthersSeeScreen';

export interface ProfileParams {
  ProfileEdit: undefined;
  WhatOthersSee: undefined;
}

export const profileRoutes: Routes<ProfileParams> = {
  ProfileEdit: { screen: ProfileEditScreen, form: true },
  WhatOthersSee: { screen: WhatOthersSeeScreen },
};
