import type { Switch } from '../app/switch';
import { SWITCH_LABELS, switchKey, type SwitchName } from './names';

export function storedSwitch(name: SwitchName, atFirst = false): Switch {
  const key = switchKey(name);
  return {
    label: SWITCH_LABELS[name],
    isOn: () => (localStorage.getItem(key) ?? String(atFirst)) === 'true',
    set: (on) => localStorage.setItem(key, String(on)),
  };
}
