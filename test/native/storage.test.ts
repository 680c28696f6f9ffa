import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { storage } from '../../src/device/expo/storage';
import { vault } from '../../src/device/expo/vault';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

beforeEach(() => AsyncStorage.clear());

test('values come back in the order asked for, and a missing one is undefined', async () => {
  await storage.write('a', 'ビール');
  await storage.write('b', '焼酎');
  await storage.write('c', 'removed');
  await storage.remove(['c']);

  expect(await storage.keys()).toEqual(['a', 'b']);
  expect(await storage.read(['b', 'c', 'a'])).toStrictEqual(['焼酎', undefined, 'ビール']);
});

test('an unreadable value is an error, never a missing one', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  await expect(storage.read(['a'])).rejects.toThrow('Row too big');
});

test('a full disk fails the write', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(storage.write('a', 'b')).rejects.toThrow('disk is full');
});

test('the session goes into this phone’s keychain alone, under a key that it accepts', async () => {
  const options = { keychainAccessible: 'this device only' };
  expect(await vault.read()).toBeUndefined();
  await vault.write('secret');
  await vault.clear();

  const [key] = SecureStore.getItemAsync.mock.lastCall;
  expect(key).toMatch(/^[\w.-]+$/);
  expect(SecureStore.setItemAsync.mock.calls).toEqual([[key, 'secret', options]]);
  expect(SecureStore.deleteItemAsync.mock.calls).toEqual([[key, options]]);
  expect(await storage.keys()).toEqual([]);
});
