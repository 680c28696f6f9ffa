import { systemClock } from '../../src/device/clock';
import { locator } from '../../src/device/expo/locator';
import { random } from '../../src/device/expo/random';
import { signals } from '../../src/device/expo/signals';
import type { Locator } from '../../src/device/locator';
import type { Device } from '../app/setup';
import { shinjukuLocator } from '../app/shinjukuLocator';
import type { Switch } from '../app/switch';
import { framedAuthBrowser } from './authBrowser';
import DateInput from './DateInput';
import { browserNotifier } from './notifier';
import { serveQrDecoderLocally } from './qrDecoder';
import { browserStorage } from './storage';
import { storedSwitch } from './switches';
import { browserSystem } from './system';
import { browserVault } from './vault';

/** A browser has no approximate grant of its own. */
function roughened(real: Locator, rough: Switch): Locator {
  return {
    ...real,
    async requestAccess() {
      const access = await real.requestAccess();
      return access === 'precise' && rough.isOn() ? 'approximate' : access;
    },
  };
}

export function browserDevice(): Device {
  const shinjuku = storedSwitch('shinjuku', true);
  const roughLocation = storedSwitch('roughLocation');
  const refuseUnlock = storedSwitch('refuseUnlock');
  const denyNotifications = storedSwitch('denyNotifications');
  const diskFull = storedSwitch('diskFull');
  serveQrDecoderLocally();

  return {
    switches: [shinjuku, roughLocation, refuseUnlock, denyNotifications, diskFull],
    services: {
      clock: systemClock,
      random,
      signals,
      system: browserSystem,
      locator: roughened(shinjukuLocator(locator, shinjuku), roughLocation),
      storage: browserStorage(diskFull),
      vault: browserVault,
      notifier: browserNotifier(denyNotifications),
      shieldScreen: () => () => undefined,
      unlock: async () => !refuseUnlock.isOn(),
      datePicker: { presentation: 'inline', Picker: DateInput },
      authBrowser: framedAuthBrowser,
    },
  };
}
