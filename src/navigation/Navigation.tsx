import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSignedIn } from '../context/AppContext';
import CrashScreen from '../screens/CrashScreen';
import { colors, tones } from '../theme';
import GuestNavigator from './GuestNavigator';
import TabNavigator from './TabNavigator';

const theme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.page,
    card: colors.page,
    primary: tones.accent,
  },
};

/** A read that needs the server fails at once without it, so that the screen can say so. */
function createQueryClient(): QueryClient {
  const atOnce = { retry: false, networkMode: 'always' } as const;
  return new QueryClient({ defaultOptions: { queries: atOnce, mutations: atOnce } });
}

export default function Navigation(): ReactElement {
  const signedIn = useSignedIn();
  const [queryClient] = useState(createQueryClient);
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
          {signedIn ? <TabNavigator /> : <GuestNavigator />}
        </NavigationContainer>
      </QueryClientProvider>
    </ErrorBoundary>
  );
}
