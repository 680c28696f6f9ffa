import { getStringAsync, setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import type { System } from '../system';
import { withSystemPrompt } from './systemPrompt';

export const system: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  languageTags: () => getLocales().map(({ languageTag }) => languageTag),
  async openUrl(url) {
    await openURL(url);
  },
  openSettings: () => openSettings(),
  async copy(text) {
    await setStringAsync(text);
  },
  paste: () => withSystemPrompt(getStringAsync),
};
