import { system } from '../../src/device/expo/system';
import type { System } from '../../src/device/system';
import { showBanner } from './banner';

/** Expo's own would throw for settings, and leave the app's page for a link. */
export const browserSystem: System = {
  ...system,
  openSettings: async () => showBanner('Settings', 'A phone would open its settings now.'),
  openUrl: async (url) =>
    showBanner('A phone would open', url, () => open(url, '_blank', 'noopener')),
};
