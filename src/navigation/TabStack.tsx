import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { TabBarShown } from '../components/ui';
import CrashScreen from '../screens/CrashScreen';
import { ROUTES, showsTabBar } from './routes';
import type { ScreenName } from './types';

const Stack = createNativeStackNavigator();

interface Props {
  root: ScreenName;
}

export default function TabStack({ root }: Props): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <Stack.Navigator
        initialRouteName={root}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <TabBarShown value={showsTabBar(route.name)}>{children}</TabBarShown>
        )}
      >
        {Object.entries(ROUTES).map(([name, { screen }]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </ErrorBoundary>
  );
}
