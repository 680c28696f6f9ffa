import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { pickLanguage } from './domain/language';
import { KitProvider } from './src/components/ui';
import { AppProvider } from './src/context/AppContext';
import { LanguageProvider } from './src/context/LanguageContext';
import { useLaunch } from './src/hooks/useLaunch';
import Navigation from './src/navigation/Navigation';
import LaunchFailedScreen from './src/screens/LaunchFailedScreen';
import type { Services } from './src/services';
import { fontAssets } from './src/theme';

interface Props {
  services: Services;
}

export default function App({ services }: Props): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const { stores, chosenLanguage, failure, retry } = useLaunch(services);
  const ready = Boolean((fontsLoaded || fontError) && (stores || failure));

  useEffect(() => {
    if (ready) hideSplashScreen();
  }, [ready]);

  if (!ready) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <LanguageProvider language={chosenLanguage ?? pickLanguage(services.system.languageTags())}>
        {stores ? (
          <AppProvider services={services} stores={stores}>
            <KitProvider clock={services.clock} datePicker={services.datePicker}>
              <Navigation />
            </KitProvider>
          </AppProvider>
        ) : (
          <KitProvider clock={services.clock} datePicker={services.datePicker}>
            <LaunchFailedScreen failure={failure} onRetry={retry} />
          </KitProvider>
        )}
      </LanguageProvider>
    </SafeAreaProvider>
  );
}
