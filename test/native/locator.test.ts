import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { locator } from '../../src/device/expo/locator';
import { isSystemPromptShowing } from '../../src/device/expo/systemPrompt';

jest.mock('expo-location');

const FIX = { coords: { latitude: 35.6909, longitude: 139.7053 } };
const [precise, rough] = Platform.select({ ios: ['full', 'reduced'], android: ['fine', 'coarse'] });

test.each([
  [true, precise, 'precise'],
  [true, rough, 'approximate'],
  [false, rough, 'denied'],
])('granted: %s with %s accuracy reads as %s', async (granted, accuracy, access) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted,
    [Platform.OS]: { accuracy },
  });
  expect(await locator.requestAccess()).toBe(access);
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a recent fix is at most five minutes old and good to 200 m', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(FIX);

  expect(await locator.recent()).toEqual({ lat: 35.6909, lng: 139.7053 });
  expect(Location.getLastKnownPositionAsync.mock.calls).toEqual([
    [{ maxAge: 300_000, requiredAccuracy: 200 }],
  ]);
});

test('looking for a recent fix never prompts and never fails', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await locator.recent()).toBeUndefined();

  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await locator.recent()).toBeUndefined();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a fresh fix is accurate enough to tell one bar from the next', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);

  expect(await locator.current()).toEqual({ lat: 35.6909, lng: 139.7053 });
  expect(Location.getCurrentPositionAsync.mock.calls).toEqual([
    [{ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false }],
  ]);
});

test('with location off there is no fix, and Android’s offer to turn it on counts as a prompt', async () => {
  const prompts = [];
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is off'));
  Location.enableNetworkProviderAsync.mockImplementation(async () => {
    prompts.push(isSystemPromptShowing());
    throw new Error('Location is off');
  });

  await expect(locator.current()).rejects.toThrow('Location is off');
  expect(prompts).toEqual(Platform.OS === 'android' ? [true] : []);
});
