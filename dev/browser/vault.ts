import type { Vault } from '../../src/device/vault';

const KEY = 'vault';

export const browserVault: Vault = {
  read: async () => localStorage.getItem(KEY) ?? undefined,
  write: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
