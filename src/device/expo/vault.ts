import * as SecureStore from 'expo-secure-store';
import type { Vault } from '../vault';

const KEY = 'najimi.session';

/** A phone restored from a backup signs in afresh, so no two phones share a session. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: async () => (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? undefined,
  write: (secret) => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
