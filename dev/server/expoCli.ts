export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Keeps Expo from calling out, and from downloading its desktop debugger. */
export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
