import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from '../storage';

export const storage: Storage = {
  keys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    // Android's module answers an empty list of keys with an error.
    if (keys.length === 0) return [];
    const pairs = await AsyncStorage.multiGet(keys);
    return pairs.map(([, value]) => value ?? undefined);
  },
  write: (key, value) => AsyncStorage.setItem(key, value),
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
