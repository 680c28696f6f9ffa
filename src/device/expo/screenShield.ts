import { randomUUID } from 'expo-crypto';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ShieldScreen } from '../screenShield';

export const shieldScreen: ShieldScreen = () => {
  // iOS tells the app before it pictures the screen, and the lock closes in time. Android doesn't.
  if (Platform.OS !== 'android') return () => undefined;
  const holder = randomUUID();
  void preventScreenCaptureAsync(holder);
  return () => void allowScreenCaptureAsync(holder);
};
