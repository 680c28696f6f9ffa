import { NativeModules } from 'react-native';

// jest-expo stands in for Expo's native modules. These libraries publish stand-ins of their own.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// These native modules have no published stand-in, and are looked up on import.
for (const name of [
  'IntentLauncher',
  'NotificationChannelManager',
  'NotificationChannelGroupManager',
]) {
  globalThis.expo.modules[`Expo${name}`] = {};
}
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${picker}Picker`] = {};
}

// jest-expo poses as Expo Go; these tests are about the app's own build.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
