import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { authBrowser } from '../../src/device/expo/authBrowser';
import { random } from '../../src/device/expo/random';
import { system } from '../../src/device/expo/system';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn(), randomUUID: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'ja-JP' }, { languageTag: 'en-US' }],
}));

test('the phone’s languages come in the user’s order', () => {
  expect(system.languageTags()).toEqual(['ja-JP', 'en-US']);
});

test('a call and the app’s settings open in the phone’s own apps', async () => {
  await system.openUrl('tel:0312345678');
  await system.openSettings();

  expect(Linking.openURL.mock.calls).toEqual([['tel:0312345678']]);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('text goes to and comes from the clipboard', async () => {
  getStringAsync.mockResolvedValue('pasted');
  await system.copy('K7QM3XWD');

  expect(setStringAsync.mock.calls).toEqual([['K7QM3XWD']]);
  expect(await system.paste()).toBe('pasted');
});

test('ids and secrets come from the platform’s secure generator', () => {
  randomUUID.mockReturnValue('an id');
  getRandomValues.mockImplementation((bytes) => bytes.fill(7));

  expect(random.uuid()).toBe('an id');
  expect(random.bytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

test('a social sign-in runs in the system browser and returns to the app’s own scheme', async () => {
  const back = 'app.najimi.mobile://signin?ticket=abc';
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: back });

  expect(await authBrowser.open('https://id.example.com')).toBe(back);
  expect(openAuthSessionAsync.mock.calls).toEqual([
    ['https://id.example.com', 'app.najimi.mobile://signin'],
  ]);
});

test.each(['cancel', 'dismiss'])('a browser closed by a %s returns quietly', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await authBrowser.open('https://id.example.com')).toBeUndefined();
});
