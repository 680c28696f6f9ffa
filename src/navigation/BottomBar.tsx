import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { TabBar } from '../components/ui';
import { useAccount } from '../context/AppContext';
import { useStrings } from '../context/LanguageContext';
import { useAddedYou } from '../hooks/useAddedYou';
import { showsTabBar } from './routes';
import { TABS } from './tabs';

export default function BottomBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const strings = useStrings();
  const addedYou = useAddedYou();
  const answeredCodes = useStore(
    useAccount().keptCodes,
    ({ codes }) => codes.filter(({ status }) => status !== 'waiting').length,
  );
  const current = state.routes[state.index];
  if (!showsTabBar(current && getFocusedRouteNameFromRoute(current))) return null;

  return (
    <TabBar
      items={TABS.map(({ name, icon, selectedIcon }, index) => ({
        title: strings.tabs[name],
        icon,
        selectedIcon,
        selected: index === state.index,
        badge: name === 'exchange' ? addedYou.length + answeredCodes : undefined,
        onPress() {
          // On the open tab, its stack answers this by going back to its first screen.
          navigation.emit({
            type: 'tabPress',
            target: state.routes[index]?.key,
            canPreventDefault: true,
          });
          if (index !== state.index) navigation.navigate(name);
        },
      }))}
    />
  );
}
