import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import * as SplashScreen from 'expo-splash-screen';
import { Platform, View } from 'react-native';
import App from '../../App';
import { createFakeApi } from '../../dev/fake';
import { NO_TRAITS } from '../../domain/fields';
import '../../index';
import { phoneServices } from '../../src/device/expo';
import { vault } from '../../src/device/expo/vault';
import { createStores } from '../../src/store';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.2.3', extra: { apiUrl: 'https://api.invalid' } } },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getPermissionsAsync: async () => ({ status: 'granted' }),
  getAllScheduledNotificationsAsync: async () => [],
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

configure({ asyncUtilTimeout: 30_000 });

// Otherwise Jest waits five minutes for the query cache to tidy itself.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => setTimeout(run, delay).unref(),
  setInterval: (run, delay) => setInterval(run, delay).unref(),
  clearTimeout,
  clearInterval,
});

const [Root] = registerRootComponent.mock.lastCall;
const splashWasHeld = SplashScreen.preventAutoHideAsync.mock.calls.length === 1;
const noSignal = jest.fn(() => Promise.reject(new Error('No signal')));
axios.defaults.adapter = noSignal;

// A list draws only the rows that fit in what it measures.
View.prototype.measureLayout.mockImplementation((_parent, report) => report(0, 0, 390, 60));

/** An earlier run of the app, which signed in and saved a friend. Resolves with the friend's id. */
async function storeAnAccount() {
  const services = phoneServices('');
  const { connect, latestCode } = createFakeApi({ random: services.random, onCode: () => {} });
  const { session } = await createStores({ ...services, connect });
  const email = 'haru@example.com';
  await session.requestCode({ email });
  await session.signIn({ email, code: latestCode(email) });

  const { records, close } = session.getState().account;
  const id = services.random.uuid();
  const birthday = { month: 5, day: 5 };
  await records.saveFriend({
    id,
    values: { ...NO_TRAITS, nickname: 'がく', memo: '阪神ファン', birthday },
  });
  await close();
  return id;
}

const openTab = async (name) => fireEvent.press(await screen.findByRole('tab', { name }));

let errors;
beforeEach(async () => {
  // The whole app runs on its own timers here, so not every update is inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  errors = jest.spyOn(console, 'error');
  await Promise.all([AsyncStorage.clear(), vault.clear()]);
});
afterEach(() => expect(errors).not.toHaveBeenCalled());

test('a fresh install goes from the splash screen to Sign-in, and calls the configured server', async () => {
  await renderAsync(<Root />);
  fireEvent.changeText(await screen.findByLabelText('Email'), 'haru@example.com');
  expect(splashWasHeld).toBe(true);
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('tab')).toBeNull();

  fireEvent.press(screen.getByText('Email me a code'));
  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(noSignal).toHaveBeenCalledWith(
    expect.objectContaining({ baseURL: 'https://api.invalid', url: '/auth/code' }),
  );
});

test('a signed-in phone with no signal opens on its people, and draws every tab', async () => {
  await storeAnAccount();
  await renderAsync(<Root />);
  expect(await screen.findAllByText('がく')).not.toEqual([]);

  for (const [tab, text] of [
    ['Shops', 'No shops saved.'],
    ['Exchange', 'Scan QR'],
    ['Me', 'Birthday reminders'],
  ]) {
    await openTab(tab);
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('By shop, search and an encounter at a new shop all draw on a phone', async () => {
  await storeAnAccount();
  await renderAsync(<Root />);
  fireEvent.press(await screen.findByText('By shop'));
  expect(await screen.findByText('No encounters yet')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Search people'), '阪神');
  fireEvent.press(await screen.findByText('Memo: 阪神ファン'));
  fireEvent.press(await screen.findByText('Add encounter'));
  fireEvent.press(await screen.findByText('Choose a shop'));
  fireEvent.changeText(await screen.findByLabelText('Find or add a shop'), '鳥政');
  fireEvent.press(await screen.findByText('Add “鳥政”'));
  await screen.findByLabelText('Shop: 鳥政');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText(/^First seen/)).toBeOnTheScreen();
});

test('a new friend is on the phone’s storage once their page shows', async () => {
  await storeAnAccount();
  await renderAsync(<Root />);
  fireEvent.press(await screen.findByLabelText('Add friend'));
  fireEvent.changeText(await screen.findByLabelText('Nickname'), 'ゆみ');
  fireEvent.press(await screen.findByText('Save'));

  expect(await screen.findByRole('heading', { name: 'ゆみ' })).toBeOnTheScreen();
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain('ゆみ');
});

test('a stored birthday reaches the phone’s scheduler', async () => {
  await storeAnAccount();
  await renderAsync(<Root />);

  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { body: 'It’s がく’s birthday today.' },
    trigger: { type: 'yearly', month: 4, day: 5, hour: 9, minute: 0 },
  });
});

test('a tap that starts the app opens the friend, with People to go back to', async () => {
  const data = { at: 0, yearly: true, friendId: await storeAnAccount() };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });
  await renderAsync(<Root />);
  expect(await screen.findByText('阪神ファン')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByRole('heading', { name: 'People' })).toBeOnTheScreen();
});

test('a session that the keychain kept through an uninstall is discarded', async () => {
  await storeAnAccount();
  await AsyncStorage.clear();
  await renderAsync(<Root />);

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(await vault.read()).toBeUndefined();
});

if (Platform.OS === 'android') {
  test('on Android 14, a row in Me leads to the exact-alarm setting', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    await storeAnAccount();
    await renderAsync(<App services={phoneServices('https://api.invalid')} />);
    await openTab('Me');
    fireEvent.press(await screen.findByText('Remind me on time'));

    expect(startActivityAsync).toHaveBeenCalledTimes(1);
  });
}
