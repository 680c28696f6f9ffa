import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { meetingEdits, type Edit, type Meeting } from '../../domain/edits';
import { timestampSchema } from '../../domain/fields';
import type { HasEnded } from '../../domain/merge';
import { followProfile } from '../../domain/published';
import { sameValue } from '../../domain/text';
import { linkedProfileSchema, type LinkedProfile } from '../../domain/wire/exchange';
import type { PublicProfile } from '../../domain/wire/profile';
import type { Random } from '../device/random';
import type { Notebook } from './notebook';
import type { Online } from './online';
import type { Watchable } from './storage/document';
import type { Shelf } from './storage/shelf';

export interface LinksState {
  /** Everyone with whom there is an exchange, by profile id. */
  profiles: ReadonlyMap<string, LinkedProfile>;
  /** The server's time at the last refresh. */
  syncedAt?: string;
}

export interface Befriending {
  /** The existing friend to link, for "Merge into existing". */
  intoId?: string;
  /** For a profile whose nickname is private. */
  nickname?: string;
  meeting?: Meeting;
}

/** Exchanges with other users, and the friends who follow their profiles. */
export interface Links extends Watchable<LinksState> {
  /** Makes the exchange. Needs a connection. */
  exchange(shareId: string): Promise<PublicProfile>;
  /** Gives a linked profile its friend, however often it is called. Resolves with the friend's id. */
  befriend(profile: PublicProfile, how?: Befriending): Promise<string>;
  /** Unlink or Remove. Needs a connection. The friend's record stays as it stands. */
  end(profileId: string): Promise<void>;
  refresh(): Promise<void>;
  /** Asks who is linked, and leaves the friends as they are. Resolves with whether there was news. */
  poll(): Promise<boolean>;
  hasEnded: HasEnded;
}

interface Needs {
  shelf: Shelf;
  notebook: Notebook;
  online: Online;
  random: Random;
  now(): number;
}

export async function openLinks({ shelf, notebook, online, random, now }: Needs): Promise<Links> {
  const [stored, progress] = await Promise.all([
    shelf.collection({
      name: 'links',
      schema: linkedProfileSchema,
      bucketSize: 64,
      idOf: ({ id }) => id,
    }),
    shelf.document('linksProgress', z.object({ syncedAt: timestampSchema.optional() }), {}),
  ]);
  const { setState, ...state } = createStore<LinksState>(() => ({
    profiles: new Map(stored.items),
    ...progress.getState(),
  }));
  // One call at a time, or a slow refresh would undo an exchange made while it was on its way.
  const calls = new Mutex();

  async function keep(profiles: LinkedProfile[], endedIds: string[]): Promise<void> {
    const changed = profiles.filter((profile) => !sameValue(profile, stored.items.get(profile.id)));
    if (changed.length + endedIds.length === 0) return;
    try {
      await stored.put(changed);
      await stored.remove(endedIds);
    } finally {
      setState({ profiles: new Map(stored.items) });
    }
  }

  async function fetchSince(since: string | undefined): Promise<void> {
    const { syncedAt, linkedIds, profiles } = await online((api) => api.exchanges.linked(since));
    const linked = new Set(linkedIds);
    await keep(
      profiles,
      [...stored.items.keys()].filter((id) => !linked.has(id)),
    );
    if (since && linkedIds.some((id) => !stored.items.has(id))) return fetchSince(undefined);
    setState(await progress.update(() => ({ syncedAt })));
  }

  const poll: Links['poll'] = () =>
    calls.runExclusive(async () => {
      const before = state.getState().profiles;
      await fetchSince(progress.getState().syncedAt);
      return state.getState().profiles !== before;
    });

  return {
    ...state,
    poll,
    hasEnded: (profileId) =>
      state.getState().syncedAt !== undefined && !stored.items.has(profileId),

    exchange: (shareId) =>
      calls.runExclusive(async () => {
        const profile = await online((api) => api.exchanges.create(shareId));
        const linkedAt = stored.items.get(profile.id)?.linkedAt ?? new Date(now()).toISOString();
        await keep([{ ...profile, linkedAt }], []);
        return profile;
      }),

    async befriend(profile, { intoId, nickname = '', meeting } = {}) {
      let id = random.uuid();
      await notebook.change((book, time) => {
        const friend = (
          book.personLinkedTo(profile.id) ?? (intoId ? book.person(intoId) : undefined)
        )?.friend;
        const otherLink =
          friend?.linkedProfileId !== profile.id && stored.items.has(friend?.linkedProfileId ?? '');
        if (otherLink) throw new RangeError('Two different links cannot be merged');
        id = friend?.id ?? id;
        const patch = followProfile(friend, profile, time);
        const edits: Edit[] = patch
          ? [{ kind: 'friends', id, patch: friend ? patch : { ...patch, nickname } }]
          : [];
        return [...edits, ...meetingEdits(book, id, meeting, random.uuid())];
      });
      return id;
    },

    end: (profileId) =>
      calls.runExclusive(async () => {
        await online((api) => api.exchanges.end(profileId));
        await keep([], [profileId]);
      }),

    async refresh() {
      await poll();
      await notebook.change((book, time) =>
        book.people().flatMap(({ id, friend }): Edit[] => {
          const profile = friend.linkedProfileId && stored.items.get(friend.linkedProfileId);
          const patch = profile && followProfile(friend, profile, time);
          return patch ? [{ kind: 'friends', id, patch }] : [];
        }),
      );
    },
  };
}
