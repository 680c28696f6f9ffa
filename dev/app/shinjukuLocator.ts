import type { Locator } from '../../src/device/locator';
import { SHINJUKU } from '../samples/shinjuku';
import type { Switch } from './switch';

/** While the switch is on, the phone stands among the sample venues. */
export function shinjukuLocator(real: Locator, shinjuku: Switch): Locator {
  return {
    requestAccess: async () => (shinjuku.isOn() ? 'precise' : real.requestAccess()),
    recent: async () => (shinjuku.isOn() ? SHINJUKU : real.recent()),
    current: async () => (shinjuku.isOn() ? SHINJUKU : real.current()),
  };
}
