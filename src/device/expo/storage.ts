import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from '../storage';

export const storage: Storage = {
  keys: () => AsyncStorage.getAllKeys(),
  // Not `multiGet`: it pools the calls of one tick, so one unreadable value would fail them all.
  read: (keys) =>
    Promise.all(keys.map(async (key) => (await AsyncStorage.getItem(key)) ?? undefined)),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
