import AxeBuilder from '@axe-core/playwright';
import {
  expect,
  type Browser,
  type BrowserContext,
  type Locator,
  type Page,
} from '@playwright/test';
import { PENDING_REMINDERS, STORAGE, switchKey, type SwitchName } from '../../../dev/browser/names';
import type { Position } from '../../../domain/geo';
import type { Language } from '../../../domain/language';
import type { Reminder } from '../../../domain/reminders';
import { scaleText } from './largeText';
import type { Account, Server } from './server';
import { watchFaults, watchTraffic, type Call } from './watch';

export interface PhoneOptions {
  /** A fresh one unless given. */
  account?: Account;
  /** `false` opens on Sign-in, as a fresh install does. */
  signedIn?: boolean;
  language?: Language;
  timeZone?: string;
  width?: number;
  height?: number;
  /** 2 is 200% text. */
  textScale?: number;
  /** Location is denied unless this is given. */
  position?: Position;
  cameraDenied?: boolean;
  /** What the phone's clock starts at. `page.clock` then moves it. */
  time?: Date | string;
  /** The dev panel's switches that start on. */
  switches?: SwitchName[];
  /** The page to open, if not the app on the real server with no panel. */
  url?: string;
}

export class Phone {
  /** A test fails unless this is empty at its end. */
  readonly faults: string[];
  readonly traffic: () => Promise<Call[]>;
  /** The notifications on show. Tap one's text to open it. */
  readonly notifications: Locator;
  /** Taps since the last launch. */
  taps = 0;

  private constructor(
    readonly page: Page,
    readonly context: BrowserContext,
    readonly account: Account,
    private readonly server: Server,
    private readonly url: string,
  ) {
    this.faults = watchFaults(context, server.apiUrl);
    this.traffic = watchTraffic(context, server.apiUrl);
    this.notifications = page.getByRole('region', { name: 'Notification', exact: true });
  }

  /** A phone with the app installed and not yet opened. */
  static async create(browser: Browser, server: Server, options: PhoneOptions): Promise<Phone> {
    const { width = 390, height = 844, language, timeZone = 'Asia/Tokyo' } = options;
    const switches = [['shinjuku', false], ...(options.switches ?? []).map((name) => [name, true])];
    const localStorage = switches.map(([name, on]) => ({
      name: switchKey(String(name)),
      value: String(on),
    }));
    const context = await browser.newContext({
      viewport: { width, height },
      hasTouch: true,
      isMobile: true,
      locale: language === 'ja' ? 'ja-JP' : 'en-US',
      timezoneId: timeZone,
      permissions: [
        'clipboard-read',
        'clipboard-write',
        ...(options.cameraDenied ? [] : ['camera']),
      ],
      storageState: { cookies: [], origins: [{ origin: server.appUrl, localStorage }] },
    });
    const account = options.account ?? (await server.createAccount());
    const url = options.url ?? `${server.appUrl}/?api=${server.apiUrl}`;
    const phone = new Phone(await context.newPage(), context, account, server, url);

    await context.exposeFunction('countTap', () => phone.taps++);
    await context.addInitScript('addEventListener("pointerup", () => countTap(), true)');
    if (options.textScale) await context.addInitScript(scaleText, options.textScale);
    if (options.time) await context.clock.install({ time: options.time });
    if (options.position) await phone.moveTo(options.position);
    return phone;
  }

  /** Kills the app if it is running, and opens it on whatever it had stored. */
  async relaunch(fragment = ''): Promise<void> {
    await this.page.goto('about:blank');
    this.taps = 0;
    await this.page.goto(this.url + fragment);
    await this.page.locator('#root [dir="auto"]:visible').first().waitFor({ timeout: 60_000 });
  }

  /** Relaunches as that account, through the real code sign-in but without its screens. */
  async signIn({ email }: Pick<Account, 'email'> = this.account): Promise<void> {
    const { code } = await this.server.freshCode(email);
    await this.relaunch(`#${new URLSearchParams({ email, code })}`);
  }

  /** Airplane mode. The app's own files still load, as they are on the phone. */
  async goOffline(): Promise<void> {
    await this.context.route(`${this.server.appUrl}/**`, (route) =>
      route.fulfill({ path: this.server.appFile(route.request().url()) }),
    );
    // Chromium doesn't count a page served that way as local, and would keep it from the API.
    await this.context.grantPermissions(['local-network-access']);
    await this.context.setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.context.setOffline(false);
  }

  async moveTo({ lat, lng }: Position): Promise<void> {
    await this.context.grantPermissions(['geolocation']);
    await this.context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });
  }

  /** Leaves for another app, or comes back. */
  async setForeground(inForeground: boolean): Promise<void> {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      inForeground ? 'visible' : 'hidden',
    );
  }

  async setSwitch(name: SwitchName, on: boolean): Promise<void> {
    const entry = [switchKey(name), String(on)] as const;
    await this.page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
  }

  /** Every key and value that the phone holds: storage, the vault and pending reminders. */
  async storage(): Promise<Record<string, string>> {
    const stored = await this.page.evaluate(
      ({ database, table }) =>
        new Promise<[string, string][]>((resolve) => {
          const opening = indexedDB.open(database);
          opening.addEventListener('success', () => {
            const store = opening.result.transaction(table).objectStore(table);
            const [keys, values] = [store.getAllKeys(), store.getAll()];
            store.transaction.addEventListener('complete', () =>
              resolve(keys.result.map((key, at) => [String(key), values.result[at]])),
            );
          });
        }),
      STORAGE,
    );
    const local = await this.page.evaluate(() => Object.entries<string>(localStorage));
    return Object.fromEntries([...stored, ...local]);
  }

  async waitUntilStored(text: string): Promise<void> {
    await expect.poll(async () => JSON.stringify(await this.storage())).toContain(text);
  }

  async pendingReminders(): Promise<Reminder[]> {
    const stored = await this.page.evaluate((key) => localStorage.getItem(key), PENDING_REMINDERS);
    return JSON.parse(stored ?? '[]') as Reminder[];
  }

  clipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Fails on anything that axe calls serious or critical on the screen as it stands. */
  async expectAccessible(): Promise<void> {
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
      );
    expect(serious).toEqual([]);
  }
}
