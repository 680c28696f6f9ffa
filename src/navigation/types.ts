import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ExchangeParams } from '../screens/main/exchange/routes';
import type { MeParams } from '../screens/main/me/routes';
import type { MergeParams } from '../screens/main/merge/routes';
import type { PeopleParams } from '../screens/main/people/routes';
import type { ProfileParams } from '../screens/main/profile/routes';
import type { ShopsParams } from '../screens/main/shops/routes';

type AllParams = PeopleParams &
  ShopsParams &
  ExchangeParams &
  MeParams &
  ProfileParams &
  MergeParams;

/** Every tab's stack can show every screen, so following a link never changes the tab. */
export type StackParams = Pick<AllParams, keyof AllParams>;
export type ScreenName = keyof StackParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;
export type StackNavigation = NativeStackNavigationProp<StackParams>;

export type Routes<Params> = {
  [Name in keyof Params & ScreenName]: {
    screen: ComponentType<ScreenProps<Name>>;
    /** A form hides the tab bar: its Save takes that place, and a stray tap can't leave it. */
    form?: boolean;
  };
};

export type TabName = 'people' | 'shops' | 'exchange' | 'me';
export type TabParams = Record<TabName, NavigatorScreenParams<StackParams> | undefined>;
