import { connectOverHttp } from '../../api';
import type { Services } from '../../services';
import { systemClock } from '../clock';
import { authBrowser } from './authBrowser';
import { datePicker } from './datePicker';
import { locator } from './locator';
import { createNotifier } from './notifier';
import { random } from './random';
import { shieldScreen } from './screenShield';
import { signals } from './signals';
import { storage } from './storage';
import { system } from './system';
import { unlock } from './unlock';
import { vault } from './vault';

export function phoneServices(apiUrl: string): Services {
  return {
    connect: connectOverHttp({ baseURL: apiUrl }),
    clock: systemClock,
    notifier: createNotifier(),
    storage,
    vault,
    random,
    signals,
    locator,
    unlock,
    shieldScreen,
    datePicker,
    authBrowser,
    system,
  };
}
