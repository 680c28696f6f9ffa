import { z } from 'zod';
import {
  NO_TRAITS,
  TRAITS,
  someTraitsSchema,
  timestampSchema,
  traitSchema,
  type Trait,
  type Traits,
} from './fields';
import { DEFAULT_VISIBLE_FIELDS, visibleValues } from './publicProfile';
import { filledTraits } from './published';
import { sameValue } from './text';
import type { OwnProfile, ProfileUpdate } from './wire/profile';

const traitListSchema = z.array(traitSchema);

/** The profile as this phone keeps it. Private values exist nowhere else. */
export const myProfileSchema = z.object({
  values: someTraitsSchema,
  visibleFields: traitListSchema,
  shareId: z.string().optional(),
  /** The server's version that was last seen. */
  version: timestampSchema.optional(),
  /** Values and switches that were changed here and have yet to reach the server. */
  unsentValues: traitListSchema,
  unsentSwitches: traitListSchema,
  /** Set while an update to `version` is unanswered, and so may yet arrive: the switches in it. */
  maybeSent: traitListSchema.optional(),
});
export type MyProfile = z.infer<typeof myProfileSchema>;

export const NEW_PROFILE: MyProfile = {
  values: {},
  visibleFields: [...DEFAULT_VISIBLE_FIELDS],
  unsentValues: [],
  unsentSwitches: [],
};

export function traitsOf({ values }: MyProfile): Traits {
  return { ...NO_TRAITS, ...filledTraits(values) };
}

/** Exactly what others see. */
export function publicTraits({ values, visibleFields }: MyProfile): Partial<Traits> {
  return visibleValues(filledTraits(values), visibleFields);
}

/** The filled-in fields that stay on this phone. */
export function privateFields({ values, visibleFields }: MyProfile): Trait[] {
  const filled = filledTraits(values);
  return TRAITS.filter((trait) => trait in filled && !visibleFields.includes(trait));
}

export function hasUnsent({ unsentValues, unsentSwitches }: MyProfile): boolean {
  return unsentValues.length + unsentSwitches.length > 0;
}

export function withValues(profile: MyProfile, edited: Partial<Traits>): MyProfile {
  return {
    ...profile,
    values: { ...profile.values, ...edited },
    unsentValues: TRAITS.filter((trait) => trait in edited || profile.unsentValues.includes(trait)),
    // What was typed as private stays private, even if another phone has shown the field meanwhile.
    unsentSwitches: TRAITS.filter(
      (trait) =>
        profile.unsentSwitches.includes(trait) ||
        (trait in edited && !profile.visibleFields.includes(trait)),
    ),
  };
}

export function withSwitch(profile: MyProfile, field: Trait, visible: boolean): MyProfile {
  return {
    ...profile,
    visibleFields: TRAITS.filter((trait) =>
      trait === field ? visible : profile.visibleFields.includes(trait),
    ),
    unsentSwitches: TRAITS.filter(
      (trait) => trait === field || profile.unsentSwitches.includes(trait),
    ),
    maybeSent: profile.maybeSent?.filter((trait) => trait !== field),
  };
}

/** The server's profile with only this phone's own changes on top. In doubt, a field is private. */
export function rebase(mine: MyProfile, server: OwnProfile): MyProfile {
  const showsHere = (trait: Trait): boolean => mine.visibleFields.includes(trait);
  const moved = server.updatedAt !== mine.version;
  // A server restored from a backup has forgotten edits, and that fields were hidden since.
  const wentBack = mine.version !== undefined && server.updatedAt < mine.version;

  // A "show" that may have arrived isn't repeated, or it would undo a later "hide" elsewhere.
  const unsentSwitches = TRAITS.filter((trait) =>
    showsHere(trait)
      ? mine.unsentSwitches.includes(trait) && !(moved && mine.maybeSent?.includes(trait))
      : mine.unsentSwitches.includes(trait) || wentBack,
  );
  const visibleFields = TRAITS.filter((trait) =>
    unsentSwitches.includes(trait) ? showsHere(trait) : server.visibleFields.includes(trait),
  );
  const filled = filledTraits(mine.values);
  const unsentValues = TRAITS.filter(
    (trait) => mine.unsentValues.includes(trait) || (wentBack && trait in filled),
  );
  const theirs = server.visibleFields.filter((trait) => !unsentValues.includes(trait));

  return {
    values: { ...mine.values, ...visibleValues(server, theirs) },
    visibleFields,
    shareId: server.shareId,
    version: server.updatedAt,
    unsentValues,
    unsentSwitches,
    maybeSent: moved ? undefined : mine.maybeSent,
  };
}

/** What to send for a profile just rebased on `server`, or nothing if the server has it all. */
export function updateFor(mine: MyProfile, server: OwnProfile): ProfileUpdate | undefined {
  const { visibleFields } = mine;
  // A blank goes out only if it was cleared on purpose, so that it can't wipe another phone's value.
  const deliberate = TRAITS.filter(
    (trait) => mine.unsentValues.includes(trait) || server[trait] !== undefined,
  );
  const changedHere = visibleFields.filter(
    (trait) => deliberate.includes(trait) || mine.unsentSwitches.includes(trait),
  );
  const values = visibleValues(
    { ...filledTraits(mine.values), ...visibleValues(mine.values, deliberate) },
    changedHere,
  );
  const theirFields = TRAITS.filter((trait) => server.visibleFields.includes(trait));
  const same = sameValue(
    [visibleFields, values],
    [theirFields, visibleValues(server, theirFields)],
  );
  // Sending even the same values raises the version, after which an unanswered update is refused.
  return same && !mine.maybeSent
    ? undefined
    : { ...values, visibleFields, updatedAt: server.updatedAt };
}

/** After the server has taken `sent`. Whatever was changed again meanwhile is still unsent. */
export function acknowledge(mine: MyProfile, sent: MyProfile, server: OwnProfile): MyProfile {
  const unsentValues = mine.unsentValues.filter(
    (trait) => !sameValue(mine.values[trait], sent.values[trait]),
  );
  const unsentSwitches = mine.unsentSwitches.filter((trait) => {
    const shows = mine.visibleFields.includes(trait);
    return shows !== sent.visibleFields.includes(trait) || (!shows && unsentValues.includes(trait));
  });
  return rebase({ ...mine, unsentValues, unsentSwitches, maybeSent: undefined }, server);
}
