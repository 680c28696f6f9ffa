import { z } from 'zod';
import {
  LIMITS,
  encounterInputSchema,
  friendInputSchema,
  idSchema,
  memoSchema,
  optional,
  readingSchema,
  shopInputSchema,
  someTraitsSchema,
  staffInputSchema,
  text,
  timestampSchema,
} from './fields';

/** In the order that shows something useful soonest. */
export const KINDS = ['friends', 'shops', 'staff', 'encounters'] as const;
export type Kind = (typeof KINDS)[number];
export type MergeKind = Extract<Kind, 'friends' | 'shops'>;

export const MAX_ID_LIST = 200;
const idListSchema = optional(z.array(idSchema).max(MAX_ID_LIST));

/** The fields of a merge's source that go into its target. */
export const CARRIED_FIELDS: Record<MergeKind, readonly string[]> = {
  friends: friendInputSchema.keyof().options,
  shops: shopInputSchema.keyof().options,
};
const carriedSchema = z.object(
  Object.fromEntries(
    Object.values(CARRIED_FIELDS)
      .flat()
      .map((field) => [field, timestampSchema.optional()]),
  ),
);

const versioned = {
  id: idSchema,
  updatedAt: timestampSchema,
  /** When each field last changed. `updatedAt` serves for those not named. */
  stamps: optional(z.record(z.string(), timestampSchema)),
  deletedAt: optional(timestampSchema),
};

const mergeable = {
  ...versioned,
  createdAt: optional(timestampSchema),
  mergedInto: optional(idSchema),
  /** Set with `mergedInto`: the stamp that each field had when the target took it in. */
  carried: optional(carriedSchema),
  /** The merged-in records that the deleting phone knew of, and so meant to delete too. */
  deletedWith: idListSchema,
  /** Look-alikes that the user has said are not the same. */
  distinctFrom: idListSchema,
};

const described = { reading: readingSchema.default(''), memo: memoSchema.default('') };

// Each field is checked alone, so that any mix of two valid versions is valid. A name may thus be
// blank here (purged, or supplied by a linked profile); `checkRecord` asks for one.

const friendSchema = friendInputSchema.extend({
  ...mergeable,
  ...described,
  nickname: text(LIMITS.nickname),
  appearance: friendInputSchema.shape.appearance.default(''),
  drinks: friendInputSchema.shape.drinks.default([]),
  hobbies: friendInputSchema.shape.hobbies.default([]),
  keywords: friendInputSchema.shape.keywords.default([]),
  linkedProfileId: optional(idSchema),
  lastSyncedAt: optional(timestampSchema),
  /** The linked profile's values, and the version of it that was last applied. */
  published: optional(someTraitsSchema.extend({ updatedAt: optional(timestampSchema) })),
});

const shopSchema = shopInputSchema.extend({
  ...mergeable,
  ...described,
  name: text(LIMITS.shopName),
  address: shopInputSchema.shape.address.default(''),
  phone: shopInputSchema.shape.phone.default(''),
  /** Set with `deletedAt` when the user chose not to keep the encounters there. */
  dropsEncounters: optional(z.boolean()),
});

const staffSchema = staffInputSchema.extend({
  ...versioned,
  ...described,
  name: text(LIMITS.nickname),
  role: staffInputSchema.shape.role.default(''),
});

const encounterSchema = encounterInputSchema.extend({ ...versioned, note: memoSchema.default('') });

export type Friend = z.infer<typeof friendSchema>;
export type Shop = z.infer<typeof shopSchema>;
export type Staff = z.infer<typeof staffSchema>;
export type Encounter = z.infer<typeof encounterSchema>;

export interface RecordOf {
  friends: Friend;
  shops: Shop;
  staff: Staff;
  encounters: Encounter;
}
export type AnyRecord = RecordOf[Kind];
export type Changes = { [K in Kind]?: RecordOf[K][] };

const objectSchemas = {
  friends: friendSchema,
  shops: shopSchema,
  staff: staffSchema,
  encounters: encounterSchema,
};
export const recordSchemas: { [K in Kind]: z.ZodType<RecordOf[K]> } = objectSchemas;

export function byKind<T>(make: (kind: Kind) => T): Record<Kind, T> {
  return {
    friends: make('friends'),
    shops: make('shops'),
    staff: make('staff'),
    encounters: make('encounters'),
  };
}

/** The fields that carry a stamp each. */
export const STAMPED_FIELDS: Record<Kind, readonly string[]> = byKind((kind) =>
  Object.keys(objectSchemas[kind].shape).filter(
    (field) => !['id', 'updatedAt', 'stamps'].includes(field),
  ),
);

export function addChange<K extends Kind>(changes: Changes, kind: K, record: RecordOf[K]): void {
  const lists: { [P in K]?: RecordOf[P][] } = changes;
  (lists[kind] ??= []).push(record);
}
