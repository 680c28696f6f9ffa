import { phoneServices } from '../../src/device/expo';
import { SWITCH_LABELS } from '../browser/names';
import type { Device } from './setup';
import { shinjukuLocator } from './shinjukuLocator';
import type { Switch } from './switch';

/** A real phone keeps its own adapters, and gains only the Shinjuku switch. */
export function phoneDevice(apiUrl = ''): Device {
  let inShinjuku = true;
  const shinjuku: Switch = {
    label: SWITCH_LABELS.shinjuku,
    isOn: () => inShinjuku,
    set: (on) => (inShinjuku = on),
  };
  const services = phoneServices(apiUrl);
  return {
    switches: [shinjuku],
    services: { ...services, locator: shinjukuLocator(services.locator, shinjuku) },
  };
}
