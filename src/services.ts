import type { Connect } from './api';
import type { AuthBrowser } from './device/authBrowser';
import type { Clock } from './device/clock';
import type { DatePicker } from './device/datePicker';
import type { Locator } from './device/locator';
import type { Notifier } from './device/notifier';
import type { Random } from './device/random';
import type { ShieldScreen } from './device/screenShield';
import type { Signals } from './device/signals';
import type { Storage } from './device/storage';
import type { System } from './device/system';
import type { Unlock } from './device/unlock';
import type { Vault } from './device/vault';

/** Everything outside the app's own code. An entry point builds these and hands them to `<App>`. */
export interface Services {
  connect: Connect;
  storage: Storage;
  vault: Vault;
  clock: Clock;
  random: Random;
  signals: Signals;
  locator: Locator;
  notifier: Notifier;
  unlock: Unlock;
  shieldScreen: ShieldScreen;
  datePicker: DatePicker;
  authBrowser: AuthBrowser;
  system: System;
}
