import { TRAITS, type Trait, type Traits } from '../fields';
import { DEFAULT_VISIBLE_FIELDS, visibleValues } from '../publicProfile';
import type { OwnProfile, ProfileUpdate, PublicProfile } from '../wire/profile';

/** A profile as the server keeps it. `traits` holds visible values only. */
export interface StoredProfile {
  id: string;
  shareId: string;
  visibleFields: Trait[];
  traits: Partial<Traits>;
  updatedAt: Date;
}

export function newProfile(id: string, shareId: string, now: number): StoredProfile {
  return {
    id,
    shareId,
    visibleFields: [...DEFAULT_VISIBLE_FIELDS],
    traits: {},
    updatedAt: new Date(now),
  };
}

export function asPublic({
  id,
  traits,
  updatedAt,
}: Pick<StoredProfile, 'id' | 'traits' | 'updatedAt'>): PublicProfile {
  return { ...traits, id, updatedAt: updatedAt.toISOString() };
}

export function asOwn(profile: StoredProfile): OwnProfile {
  return { ...asPublic(profile), shareId: profile.shareId, visibleFields: profile.visibleFields };
}

/**
 * The profile after an update, or nothing if the update was based on another version. `updatedAt`
 * names the version, so each update raises it whatever the clock says. One that changes nothing does
 * too: that is how a phone withdraws an earlier update that may still be on its way.
 */
export function applyUpdate(
  profile: StoredProfile,
  update: ProfileUpdate,
  now: number,
): StoredProfile | undefined {
  if (update.updatedAt !== profile.updatedAt.toISOString()) return undefined;
  const visibleFields = TRAITS.filter((trait) => update.visibleFields.includes(trait));
  const traits = visibleValues(update, visibleFields);
  const updatedAt = new Date(Math.max(now, profile.updatedAt.getTime() + 1));
  return { ...profile, visibleFields, traits, updatedAt };
}
