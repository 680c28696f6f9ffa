import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Settling, TabBar } from '../components/ui';
import { useAccount } from '../context/AppContext';
import { useStrings } from '../context/LanguageContext';
import { useAddedYou } from '../hooks/useAddedYou';
import { showsTabBar } from './routes';
import { TABS } from './tabs';

export default function BottomBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const strings = useStrings();
  const addedYou = useAddedYou();
  const answeredCodes = useStore(
    useAccount().keptCodes,
    ({ codes }) => codes.filter(({ status }) => status !== 'waiting').length,
  );
  const current = state.routes[state.index];
  const shown = showsTabBar(current && getFocusedRouteNameFromRoute(current));

  // The bar comes back where Save was, in time for the second half of a double tap.
  return (
    <Settling after={shown}>
      {shown && (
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
      )}
    </Settling>
  );
}
