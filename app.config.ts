// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import { APP_ID } from './domain/appIdentity';
import { LANGUAGES } from './domain/language';
import { version } from './package.json';
import { permissionTexts } from './src/i18n/permissionTexts';
import { colors, tones } from './src/theme/tokens';

const LOCAL_API_URL = 'http://localhost:3000';

function apiUrl(): string {
  // Expo sets NODE_ENV to production whenever it bundles for a release.
  const isRelease = process.env.NODE_ENV === 'production';
  const given = process.env.API_URL || (isRelease ? undefined : LOCAL_API_URL);
  const url = z.url({ protocol: isRelease ? /^https$/ : /^https?$/ }).safeParse(given);
  if (url.success) return url.data;
  throw new Error(
    isRelease
      ? 'A release build needs API_URL to be an HTTPS address, such as https://api.example.com.'
      : `API_URL must be an HTTP or HTTPS address, such as ${LOCAL_API_URL}.`,
  );
}

export default (): ExpoConfig => ({
  name: 'Najimi',
  slug: 'najimi',
  version,
  scheme: APP_ID,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  primaryColor: tones.accent,
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, ja: { ios: permissionTexts.ja } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    infoPlist: {
      ...permissionTexts.en,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Hidden memos exist nowhere else, so the phone's backup must carry them.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.page },
    allowBackup: true,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template and libraries ask for these.
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/withAndroidBackupRules.ts',
    './plugins/withAndroidStorageSize.ts',
    './plugins/withoutPushEntitlement.ts',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: tones.accent }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    'expo-local-authentication',
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: colors.page },
    ],
  ],
  extra: { apiUrl: apiUrl() },
});
