import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import BottomBar from './BottomBar';
import { TABS } from './tabs';
import TabStack from './TabStack';
import type { TabParams } from './types';
import { useReminderTaps } from './useReminderTaps';

const Tabs = createBottomTabNavigator<TabParams>();

export default function TabNavigator(): ReactElement {
  useReminderTaps();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <BottomBar {...props} />}
    >
      {TABS.map(({ name, root }) => (
        <Tabs.Screen key={name} name={name}>
          {() => <TabStack root={root} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
