import { exchangeRoutes } from '../screens/main/exchange/routes';
import { meRoutes } from '../screens/main/me/routes';
import { mergeRoutes } from '../screens/main/merge/routes';
import { peopleRoutes } from '../screens/main/people/routes';
import { profileRoutes } from '../screens/main/profile/routes';
import { shopsRoutes } from '../screens/main/shops/routes';
import type { Routes, StackParams } from './types';

export const ROUTES: Routes<StackParams> = {
  ...peopleRoutes,
  ...shopsRoutes,
  ...exchangeRoutes,
  ...meRoutes,
  ...profileRoutes,
  ...mergeRoutes,
};

const FORMS = Object.entries(ROUTES).flatMap(([name, { form }]) => (form ? name : []));

export function showsTabBar(screenName: string | undefined): boolean {
  return !FORMS.some((name) => name === screenName);
}
