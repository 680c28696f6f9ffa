import type { IconName } from '../components/ui';
import type { ScreenName, TabName } from './types';

interface Tab {
  name: TabName;
  root: ScreenName;
  icon: IconName;
  selectedIcon: IconName;
}

export const TABS: readonly Tab[] = [
  { name: 'people', root: 'People', icon: 'people-outline', selectedIcon: 'people' },
  { name: 'shops', root: 'Shops', icon: 'beer-outline', selectedIcon: 'beer' },
  { name: 'exchange', root: 'Exchange', icon: 'qr-code-outline', selectedIcon: 'qr-code' },
  { name: 'me', root: 'Me', icon: 'person-outline', selectedIcon: 'person' },
];
