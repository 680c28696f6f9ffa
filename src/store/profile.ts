import { Mutex } from 'async-mutex';
import { changedFields } from '../../domain/edits';
import type { Trait, Traits } from '../../domain/fields';
import {
  NEW_PROFILE,
  acknowledge,
  myProfileSchema,
  rebase,
  updateFor,
  withSwitch,
  withValues,
  type MyProfile,
} from '../../domain/myProfile';
import type { OwnProfile } from '../../domain/wire/profile';
import { failureKind } from '../api/failure';
import type { Online } from './online';
import type { Watchable } from './storage/document';
import type { Shelf } from './storage/shelf';

const MAX_ATTEMPTS = 3;

/** The user's own profile. It is edited offline like any record. */
export interface Profile extends Watchable<MyProfile> {
  /** `before` is what the form opened with. */
  save(values: Traits, before: Traits): Promise<void>;
  setVisible(field: Trait, visible: boolean): Promise<void>;
  /** Needs a connection. */
  changeShareId(): Promise<void>;
  receive(server: OwnProfile): Promise<MyProfile>;
  sync(): Promise<void>;
}

interface Needs {
  shelf: Shelf;
  online: Online;
  onEdited(): void;
}

export async function openProfile({ shelf, online, onEdited }: Needs): Promise<Profile> {
  const { update, ...state } = await shelf.document('profile', myProfileSchema, NEW_PROFILE);
  // Replies are taken in the order of their requests; an older one would look like a restored server.
  const calls = new Mutex();

  const receive: Profile['receive'] = (server) => update((mine) => rebase(mine, server));

  async function syncProfile(attemptsLeft: number): Promise<void> {
    const stateAtRequest = state.getState();
    const server = await online((api) => api.profile.get());
    const isEditedSinceRequest = state.getState() !== stateAtRequest;
    await receive(server);
    const sent = await update((mine) =>
      updateFor(mine, server) ? { maybeSent: mine.unsentSwitches } : {},
    );
    const change = updateFor(sent, server);
    // `server` may predate that edit, so it can't confirm it. The edit schedules another sync.
    if (!change && isEditedSinceRequest) return;
    try {
      const confirmed = change ? await online((api) => api.profile.put(change)) : server;
      await update((mine) => acknowledge(mine, sent, confirmed));
    } catch (error) {
      if (failureKind(error) !== 'conflict' || attemptsLeft === 1) throw error;
      await syncProfile(attemptsLeft - 1);
    }
  }

  return {
    ...state,
    receive,
    save: (values, before) =>
      update((mine) => withValues(mine, changedFields(before, values))).then(onEdited),
    setVisible: (field, visible) =>
      update((mine) => withSwitch(mine, field, visible)).then(onEdited),
    changeShareId: () =>
      calls.runExclusive(async () => {
        await receive(await online((api) => api.profile.changeShareId()));
      }),
    sync: () => calls.runExclusive(() => syncProfile(MAX_ATTEMPTS)),
  };
}
