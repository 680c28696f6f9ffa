import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Position } from '../../../domain/geo';
import type { Locator } from '../locator';
import { withSystemPrompt } from './systemPrompt';

/** A fix from the street outside is still good at the bottom of the stairs. */
const RECENT = { maxAge: 5 * 60_000, requiredAccuracy: 200 };

function positionFrom({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const locator: Locator = {
  async requestAccess() {
    const { granted, ios, android } = await withSystemPrompt(
      Location.requestForegroundPermissionsAsync,
    );
    if (!granted) return 'denied';
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse'
      ? 'approximate'
      : 'precise';
  },
  async recent() {
    try {
      const { granted } = await Location.getForegroundPermissionsAsync();
      const fix = granted ? await Location.getLastKnownPositionAsync(RECENT) : null;
      return fix ? positionFrom(fix) : undefined;
    } catch {
      return undefined;
    }
  },
  async current() {
    // Android can offer to turn location on. That is asked apart from the wait for a fix, so that
    // a no isn't taken for a return to the app, which would look, and ask, again.
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      await withSystemPrompt(Location.enableNetworkProviderAsync);
    }
    const fix = await Location.getCurrentPositionAsync({
      // The default is only good to 100 m, which in a nightlife district is dozens of bars.
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return positionFrom(fix);
  },
};
