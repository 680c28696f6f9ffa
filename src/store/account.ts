import { hasUnsent } from '../../domain/myProfile';
import type { Services } from '../services';
import { createAccess, type Access } from './access';
import { createCodes, type Codes } from './codes';
import { openDrafts, type Drafts } from './drafts';
import { openHiddenMemos, type HiddenMemos } from './hiddenMemos';
import { openKeptCodes, type KeptCodes } from './keptCodes';
import { openLinks, type Links } from './links';
import { createMemoTransfer, type MemoTransfer } from './memoTransfer';
import { openNotebook, type Notebook } from './notebook';
import { createOnline, type Online } from './online';
import { openProfile, type Profile } from './profile';
import { createRecords, type Records } from './records';
import { syncRecords } from './recordSync';
import { openShopShares, type ShopShares } from './shopShares';
import { openShelf } from './storage/shelf';
import { createSync, type Sync, type SyncStep } from './sync';
import { makeUpForDamage, openSyncProgress, type SyncProgress } from './syncProgress';
import { openTonight, type Tonight } from './tonight';

export type StoreServices = Omit<Services, 'datePicker' | 'locator' | 'unlock' | 'shieldScreen'>;

/** One account's copy on this phone, and everything that can be done with it. */
export interface Account {
  userId: string;
  notebook: Notebook;
  records: Records;
  hiddenMemos: HiddenMemos;
  memoTransfer: MemoTransfer;
  access: Access;
  profile: Profile;
  links: Links;
  codes: Codes;
  keptCodes: KeptCodes;
  shopShares: ShopShares;
  tonight: Tonight;
  drafts: Drafts;
  sync: Sync;
  syncProgress: SyncProgress;
  online: Online;
  /** The server's time, as well as the phone knows it. */
  now(): number;
  /** Aborted when the account is closed. Whatever listens or waits on its behalf stops then. */
  closed: AbortSignal;
  close(): Promise<void>;
}

export interface AccountAccess {
  userId: string;
  /** Left out to look at a copy that nobody is signed in to. */
  token?: string;
  onUnauthorized(): void;
}

/** Reads an account's copy, given storage's keys. It writes nothing and calls nothing by itself. */
export async function openAccount(
  services: StoreServices,
  keys: readonly string[],
  { userId, token, onUnauthorized }: AccountAccess,
): Promise<Account> {
  const { clock, random } = services;
  const closing = new AbortController();
  const closed = closing.signal;
  const shelf = openShelf(services.storage, keys, userId);
  const online = createOnline(services.connect(token), closed, onUnauthorized);
  const sync = createSync(() => steps, clock, closed);

  function now(): number {
    const { clockOffset, serverTime = 0 } = syncProgress.getState();
    return Math.max(clock.now() + clockOffset, serverTime);
  }

  const openingNotebook = openNotebook({ shelf, now, onEdited: sync.soon });
  const openingTonight = openTonight(shelf, clock, closed);
  const lookUp: Codes['lookUp'] = (code) => codes.lookUp(code);
  const [
    notebook,
    syncProgress,
    profile,
    tonight,
    drafts,
    hiddenMemos,
    links,
    shopShares,
    keptCodes,
  ] = await Promise.all([
    openingNotebook,
    openSyncProgress(shelf),
    openProfile({ shelf, online, onEdited: sync.soon }),
    openingTonight,
    openDrafts(shelf),
    openingNotebook.then((notebook) => openHiddenMemos(shelf, notebook)),
    openingNotebook.then((notebook) => openLinks({ shelf, notebook, online, random, now })),
    openShopShares({ shelf, online, now }),
    openingTonight.then((tonight) => openKeptCodes({ shelf, tonight, lookUp })),
  ]);
  const codes = createCodes({ online, profile, links, shopShares });

  const steps: SyncStep[] = [
    { run: () => notebook.complete().then(() => makeUpForDamage(syncProgress, shelf.unreadable)) },
    // Before records, so that hiding a field waits for nothing.
    { run: profile.sync, hasUnsent: () => hasUnsent(profile.getState()) },
    {
      async run() {
        await syncRecords({ notebook, progress: syncProgress, online, clock });
        await hiddenMemos.sweep();
      },
      hasUnsent: () => notebook.getState().unsent > 0,
    },
    // After records, so that a profile version another phone has applied isn't applied again.
    { run: links.refresh },
    { run: keptCodes.lookUpWaiting, hasUnsent: keptCodes.hasWaiting },
  ];

  return {
    userId,
    notebook,
    hiddenMemos,
    profile,
    links,
    codes,
    keptCodes,
    shopShares,
    tonight,
    drafts,
    sync,
    syncProgress,
    online,
    now,
    closed,
    records: createRecords({ notebook, hiddenMemos, random, hasEnded: links.hasEnded }),
    memoTransfer: createMemoTransfer(services, userId, hiddenMemos),
    access: createAccess(services, online, sync.now),
    close() {
      closing.abort();
      return shelf.close();
    },
  };
}
