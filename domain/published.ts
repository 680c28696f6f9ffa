import { withAdditions } from './additions';
import { unionChips } from './chips';
import { CHIP_TRAITS, TRAITS, type FriendInput, type Traits } from './fields';
import type { Patch } from './reconcile';
import type { Friend } from './records';
import { isBlank, sameValue } from './text';
import type { PublicProfile } from './wire/profile';

// A linked profile's values lie over the owner's in `published`, so nothing typed is destroyed.

export function filledTraits(values: Partial<Traits> = {}): Partial<Traits> {
  return Object.fromEntries(
    TRAITS.filter((trait) => !isBlank(values[trait])).map((trait) => [trait, values[trait]]),
  );
}

/** A friend as every screen, search and reminder sees them. */
export function shownValues(friend: Friend): FriendInput {
  const { nickname, reading, appearance, drinks, hobbies, keywords, birthday, memo, published } =
    friend;
  const typed = { nickname, reading, appearance, drinks, hobbies, keywords, birthday, memo };
  return published ? { ...typed, ...filledTraits(published) } : typed;
}

/** What the owner typed where the profile says otherwise: "You noted". */
export function notedTraits(friend: Friend): Partial<Traits> {
  const published: Record<string, unknown> = filledTraits(friend.published);
  return Object.fromEntries(
    Object.entries(filledTraits(friend)).filter(
      ([trait, typed]) => trait in published && !sameValue(typed, published[trait]),
    ),
  );
}

/**
 * The initial values of Friend edit. They include the noted chips and appearance, even past a
 * field's limit, because saving a field replaces what was noted in it.
 */
export function getEditableValues(friend: Friend): FriendInput {
  const values = shownValues(friend);
  for (const trait of CHIP_TRAITS) values[trait] = unionChips(values[trait], friend[trait]);
  values.appearance = String(withAdditions('appearance', values.appearance, friend.appearance));
  return values;
}

/** Nothing if this version is already applied. A value that turned private or empty is kept. */
export function followProfile(
  friend: Friend | undefined,
  profile: PublicProfile,
  now: number,
): Patch<'friends'> | undefined {
  const applied = friend?.linkedProfileId === profile.id ? friend.published?.updatedAt : undefined;
  if (applied && applied >= profile.updatedAt) return undefined;
  return {
    linkedProfileId: profile.id,
    lastSyncedAt: new Date(now).toISOString(),
    published: { ...friend?.published, ...filledTraits(profile), updatedAt: profile.updatedAt },
  };
}

/** Whether `friend` has both a profile and a typed nickname, and so may be two people merged. */
export function canDetachProfile({ linkedProfileId, nickname }: Friend): boolean {
  return linkedProfileId !== undefined && nickname !== '';
}

/** Removes the linked profile and its values from `friend`, leaving what the user typed. */
export function createDetachPatch(friend: Friend): Patch<'friends'> {
  return {
    nickname: friend.nickname || shownValues(friend).nickname,
    linkedProfileId: undefined,
    lastSyncedAt: undefined,
    published: undefined,
  };
}

/** Editing a field drops its published value, until the profile next changes. */
export function overridePublished(
  published: Friend['published'],
  edited: Partial<FriendInput>,
): Patch<'friends'> {
  const entries = Object.entries(published ?? {});
  const kept = entries.filter(([field]) => !(field in edited));
  return kept.length === entries.length
    ? edited
    : { ...edited, published: Object.fromEntries(kept) };
}
