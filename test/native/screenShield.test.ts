import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { shieldScreen } from '../../src/device/expo/screenShield';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'holder' }));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test('Android’s recent apps can’t picture the screen while it is shielded', () => {
  const calls = Platform.OS === 'android' ? [['holder']] : [];
  const lift = shieldScreen();
  expect(preventScreenCaptureAsync.mock.calls).toEqual(calls);
  expect(allowScreenCaptureAsync).not.toHaveBeenCalled();

  lift();
  expect(allowScreenCaptureAsync.mock.calls).toEqual(calls);
});
