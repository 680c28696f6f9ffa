import { openAuthSessionAsync } from 'expo-web-browser';
import { APP_RETURN_URL } from '../../../domain/appIdentity';
import type { AuthBrowser } from '../authBrowser';

export const authBrowser: AuthBrowser = {
  returnUrl: APP_RETURN_URL,
  async open(url) {
    const result = await openAuthSessionAsync(url, APP_RETURN_URL);
    return result.type === 'success' ? result.url : undefined;
  },
};
