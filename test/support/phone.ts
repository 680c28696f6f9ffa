import { randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import axios from 'axios';
import { NO_TRAITS, type FriendInput, type ShopInput } from '../../domain/fields';
import { shownValues } from '../../domain/published';
import { connectOverHttp } from '../../src/api';
import { createStores, type Stores } from '../../src/store';
import type { StoreServices } from '../../src/store/account';
import { createDisk, type Disk } from './disk';
import { createPhoneClock } from './phoneClock';

export interface WireRequest {
  method: string;
  path: string;
  body: string;
}

export interface WireReply {
  status: number;
  data: string;
}

/** Stands between a phone and the server. `deliver` may be called late, twice or never. */
export type Network = (
  request: WireRequest,
  deliver: () => Promise<WireReply>,
) => Promise<WireReply>;

export const GOOD_SIGNAL: Network = (_request, deliver) => deliver();
export const NO_SIGNAL: Network = () => Promise.reject(new Error('No signal'));

export const friendInput = (values: Partial<FriendInput>): FriendInput => ({
  ...NO_TRAITS,
  nickname: 'なまえ',
  memo: '',
  ...values,
});
export const shopInput = (values: Partial<ShopInput>): ShopInput => ({
  name: 'みせ',
  reading: '',
  address: '',
  phone: '',
  memo: '',
  ...values,
});

interface Backend {
  url: string;
  clock: { now(): number };
  inbox: { latestCode(email: string): string | undefined };
}

interface Options {
  disk?: Disk;
  /** How far the phone's clock is off, in milliseconds. */
  skew?: number;
  services?: Partial<StoreServices>;
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;

const overHttp = axios.getAdapter('http');

/** The app's real stores and HTTP client, in Node. It syncs only when told to or when its clock is advanced. */
export async function startPhone(
  server: Backend,
  { disk = createDisk(), skew, services }: Options = {},
) {
  const clock = createPhoneClock(server.clock.now, skew);
  const events = new EventEmitter();
  let run = { killed: false, writesLeft: Infinity };

  const listenTo = (event: string) => (listener: (state: boolean) => void) => {
    events.on(event, listener);
    return () => void events.off(event, listener);
  };

  /** What a killed run still has under way reaches neither disk nor network. */
  function servicesOf(thisRun: typeof run) {
    const writing =
      <Args extends unknown[]>(write: (...args: Args) => unknown) =>
      async (...args: Args) => {
        thisRun.killed ||= thisRun.writesLeft-- <= 0;
        if (thisRun.killed) throw new Error('The app was killed');
        await write(...args);
      };
    return {
      clock,
      storage: {
        keys: disk.keys,
        read: disk.read,
        write: writing(disk.write),
        remove: writing(disk.remove),
      },
      vault: {
        read: async () => phone.keychain,
        write: writing((secret: string) => (phone.keychain = secret)),
        clear: writing(() => (phone.keychain = undefined)),
      },
      random: { uuid: randomUUID, bytes: randomBytes },
      signals: { onConnection: listenTo('connection'), onForeground: listenTo('foreground') },
      connect: connectOverHttp({
        baseURL: server.url,
        proxy: false,
        maxRedirects: 0,
        async adapter(config) {
          if (thisRun.killed) throw new Error('The app was killed');
          const request = {
            method: config.method!.toUpperCase(),
            path: config.url!,
            body: config.data ?? '',
          };
          phone.sent.push(request);
          const reply = await phone.network(request, () => overHttp(config));
          return { statusText: '', headers: {}, config, ...reply };
        },
      }),
      ...services,
    } as StoreServices;
  }

  const phone = {
    disk,
    clock,
    keychain: undefined as string | undefined,
    network: GOOD_SIGNAL,
    sent: [] as WireRequest[],
    services: undefined as unknown as StoreServices,
    stores: undefined as unknown as Stores,
    get account() {
      return phone.stores.session.getState().account!;
    },
    get book() {
      return phone.account.notebook.getState().book;
    },
    get killed() {
      return run.killed;
    },
    signal: (event: 'connection' | 'foreground', state: boolean) => events.emit(event, state),

    /** The app dies at the first write after these. */
    killAfterWrites(count: number) {
      run.writesLeft = count;
    },
    /** Kills the app and opens it again from the disk. */
    async relaunch() {
      run.killed = true;
      run = { killed: false, writesLeft: Infinity };
      phone.services = servicesOf(run);
      phone.stores = await createStores(phone.services);
      await phone.account?.notebook.complete();
    },
    async signIn(email: string) {
      await phone.stores.session.requestCode({ email });
      await phone.stores.session.signIn({ email, code: server.inbox.latestCode(email)! });
      await phone.account.notebook.complete();
    },
    /** Throws unless all of it went through. */
    async sync() {
      const failure = await phone.account.sync.now();
      if (failure) throw new Error(`Sync failed: ${failure}`);
    },

    async addFriend(values: Partial<FriendInput>, hiddenMemo?: string) {
      const id = phone.services.random.uuid();
      await phone.account.records.saveFriend({ id, values: friendInput(values), hiddenMemo });
      return id;
    },
    editFriend(id: string, values: Partial<FriendInput>) {
      const before = shownValues(phone.book.person(id)!.friend);
      return phone.account.records.saveFriend({ id, before, values: { ...before, ...values } });
    },
    async addShop(values: Partial<ShopInput>, hiddenMemo?: string) {
      const id = phone.services.random.uuid();
      await phone.account.records.saveShop({ id, values: shopInput(values), hiddenMemo });
      return id;
    },
  };

  await phone.relaunch();
  return phone;
}

export async function signedInPhone(
  server: Backend,
  email = `${randomUUID()}@example.com`,
  options?: Options,
) {
  const phone = await startPhone(server, options);
  await phone.signIn(email);
  return phone;
}
