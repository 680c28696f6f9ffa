import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import {
  signInReplySchema,
  type CodeRequest,
  type SignInReply,
  type SignInRequest,
} from '../../domain/wire/auth';
import type { Vault } from '../device/vault';
import { openAccount, type Account, type StoreServices } from './account';
import { eraseCopy, listCopies, type Copy } from './copies';
import type { Watchable } from './storage/document';
import { ownersAmong } from './storage/shelf';

export interface SessionState {
  /** Missing while nobody is signed in. */
  account?: Account;
  /** The server ended the last session; the user didn't. */
  expired: boolean;
  /** The user has just deleted their account. */
  deleted?: boolean;
}

export interface Session extends Watchable<SessionState> {
  requestCode(request: CodeRequest): Promise<void>;
  signIn(request: SignInRequest): Promise<void>;
  /** Works offline. The copy stays for that account's next sign-in, unless it is to be erased. */
  signOut(options?: { erase: boolean }): Promise<void>;
  /** Needs a connection. Erases the account on the server, and then this phone's copy. */
  deleteAccount(): Promise<void>;
  copies(): Promise<Copy[]>;
  eraseCopy(userId: string): Promise<void>;
}

type Credentials = Pick<SignInReply, 'token' | 'userId'>;
const credentialsSchema = signInReplySchema.pick({ token: true, userId: true });

/** An unreadable keychain entry costs a sign-in and nothing more. */
function readCredentials(vault: Vault): Promise<Credentials | undefined> {
  return vault
    .read()
    .then((secret) => credentialsSchema.parse(JSON.parse(secret ?? '')))
    .catch(() => undefined);
}

export async function openSession(
  services: StoreServices,
  keys: readonly string[],
): Promise<Session> {
  const { connect, storage, vault } = services;
  const lock = new Mutex();
  const { setState, ...state } = createStore<SessionState>(() => ({ expired: false }));
  let token: string | undefined;

  async function open(credentials: Credentials, storedKeys: readonly string[]): Promise<Account> {
    const onUnauthorized = (): void =>
      void lock.runExclusive(() => Promise.allSettled([leave(account, true)]));
    const account = await openAccount(services, storedKeys, { ...credentials, onUnauthorized });
    token = credentials.token;
    return account;
  }

  async function leave(account: Account, expired: boolean, erase = false): Promise<void> {
    if (account.closed.aborted) return;
    try {
      await account.close();
      await vault.clear();
      if (erase) await eraseCopy(storage, account.userId);
    } finally {
      setState({ account: undefined, expired });
    }
  }

  const saved = await readCredentials(vault);
  // The iOS keychain outlives an uninstall. A token whose copy is gone is from an earlier install.
  if (saved && ownersAmong(keys).includes(saved.userId))
    setState({ account: await open(saved, keys) });
  else if (saved) await vault.clear();

  return {
    ...state,
    requestCode: (request) => connect().auth.requestCode(request),

    signIn: (request) =>
      lock.runExclusive(async () => {
        if (state.getState().account) return;
        const { profile, ...credentials } = await connect().auth.signIn(request);
        const account = await open(credentials, await storage.keys());
        await account.profile.receive(profile);
        await vault.write(JSON.stringify(credentials));
        setState({ account, expired: false, deleted: undefined });
      }),

    signOut: (options) =>
      lock.runExclusive(async () => {
        const { account } = state.getState();
        if (!account) return;
        await leave(account, false, options?.erase);
        // Not waited for: with no signal, the forgotten token lapses on the server by itself.
        void Promise.allSettled([connect(token).auth.signOut()]);
      }),

    // Under the lock, so that a sync which meets the dead token first can't leave the copy behind.
    deleteAccount: () =>
      lock.runExclusive(async () => {
        const { account } = state.getState();
        if (!account) return;
        await account.online((api) => api.account.delete());
        await leave(account, false, true);
        setState({ deleted: true });
      }),

    copies: () => lock.runExclusive(() => listCopies(services)),
    eraseCopy: (userId) => lock.runExclusive(() => eraseCopy(storage, userId)),
  };
}
