import { Platform } from 'react-native';
import type { EmailedCode } from './setup';

interface Settings {
  /** Without it, the app runs on the in-memory API. */
  apiUrl?: string;
  /** Where the panel reads emailed codes. */
  codesUrl?: string;
  /** To sign in with before the app opens. */
  login?: EmailedCode;
}

/**
 * `npm run dev` passes settings in the environment. Browser tests pass them in the page's address
 * (`?api=…&codes=…#email=…&code=…`), so that one build serves any ports.
 */
export function takeSettings(): Settings {
  const apiUrl = process.env.EXPO_PUBLIC_DEV_API_URL;
  if (apiUrl) return { apiUrl, codesUrl: process.env.EXPO_PUBLIC_DEV_CODES_URL };
  if (Platform.OS !== 'web') return {};

  const { api, codes } = Object.fromEntries(new URLSearchParams(location.search));
  const { email, code } = Object.fromEntries(new URLSearchParams(location.hash.slice(1)));
  // A code works once, so a reload must not find it.
  history.replaceState(null, '', location.pathname + location.search);
  return { apiUrl: api, codesUrl: codes, login: email && code ? { email, code } : undefined };
}
