import { unionChips } from './chips';
import { NOT_DELETED } from './deletion';
import { changedFields, type Edit } from './edits';
import { CHIP_TRAITS, TRAITS, shopInputSchema, type FriendInput, type ShopInput } from './fields';
import { filledTraits, notedTraits, overridePublished, shownValues } from './published';
import { fieldOf } from './reconcile';
import { CARRIED_FIELDS, type Friend, type MergeKind, type Shop } from './records';
import { isBlank, sameValue } from './text';

export interface MergeOption<Input> {
  /** `noted` is what the user typed beneath a linked profile's value. */
  side: 'target' | 'source' | 'noted';
  /** What choosing it sets. */
  values: Partial<Input>;
}

export interface MergeConflict<Input> {
  field: keyof Input;
  options: MergeOption<Input>[];
}

export interface MergePlan<Input> {
  /** The result with the first option of each conflict. Nothing is cut, so it may pass a limit. */
  values: Input;
  conflicts: MergeConflict<Input>[];
}

/** Whether an exchange is known to be over, so that its link no longer counts. */
export type HasEnded = (profileId: string) => boolean;

/** Skips a memo whose lines are already there, as they are after a merge and a restore. */
export function joinMemos(memos: readonly string[]): string {
  let joined = '';
  for (const memo of memos.filter(Boolean)) {
    if (!`\n${joined}`.includes(`\n${memo}\n`)) joined += `${memo}\n`;
  }
  return joined.slice(0, -1);
}

function choose<Input>(
  base: Input,
  fields: (keyof Input)[],
  sides: MergeOption<Input>[],
  along: (field: keyof Input, values: Partial<Input>) => Partial<Input> = () => ({}),
): MergePlan<Input> {
  const choices = fields.map((field) => ({
    field,
    options: sides
      .filter(({ values }) => !isBlank(values[field]))
      .filter(
        ({ values }, index, filled) =>
          index === filled.findIndex((other) => sameValue(other.values[field], values[field])),
      )
      .map(({ side, values }) => ({
        side,
        values: { ...along(field, values), [field]: values[field] },
      })),
  }));
  return {
    values: choices.reduce((values, { options }) => ({ ...values, ...options[0]?.values }), base),
    conflicts: choices.filter(({ options }) => options[1]?.side === 'source' || options.length > 2),
  };
}

export function planFriendMerge(target: Friend, source: Friend): MergePlan<FriendInput> {
  const sides: MergeOption<FriendInput>[] = [
    { side: 'target', values: shownValues(target) },
    { side: 'source', values: shownValues(source) },
    { side: 'noted', values: notedTraits(target) },
    { side: 'noted', values: notedTraits(source) },
  ];
  const combined = { ...shownValues(target), memo: joinMemos([target.memo, source.memo]) };
  for (const trait of CHIP_TRAITS)
    combined[trait] = unionChips(...sides.map(({ values }) => values[trait] ?? []));
  return choose(combined, ['nickname', 'reading', 'appearance', 'birthday'], sides);
}

export function planShopMerge(target: ShopInput, source: ShopInput): MergePlan<ShopInput> {
  const placeOf = ({ lat, lng, placeId }: Partial<ShopInput>): Partial<ShopInput> => ({
    ...(lat !== undefined && { lat, lng }),
    ...(placeId !== undefined && { placeId }),
  });
  const combined = {
    ...shopInputSchema.parse(target),
    ...placeOf(source),
    ...placeOf(target),
    memo: joinMemos([target.memo, source.memo]),
  };
  // Nobody can choose between coordinates, so they go with the address.
  return choose<ShopInput>(
    combined,
    ['name', 'reading', 'address', 'phone'],
    [
      { side: 'target', values: target },
      { side: 'source', values: source },
    ],
    (field, values) => (field === 'address' ? placeOf(values) : {}),
  );
}

function hasLiveLink({ linkedProfileId }: Friend, hasEnded: HasEnded): boolean {
  return linkedProfileId !== undefined && !hasEnded(linkedProfileId);
}

export function linksDiffer(a: Friend, b: Friend, hasEnded: HasEnded): boolean {
  return (
    hasLiveLink(a, hasEnded) && hasLiveLink(b, hasEnded) && a.linkedProfileId !== b.linkedProfileId
  );
}

export function stampsToCarry(kind: MergeKind, source: Friend | Shop): Record<string, string> {
  return Object.fromEntries(
    CARRIED_FIELDS[kind].map((field) => [field, fieldOf(source, field).stamp]),
  );
}

function foldInto(kind: MergeKind, source: Friend | Shop, mergedInto: string, now: number): Edit {
  const deletedAt = new Date(now).toISOString();
  const carried = stampsToCarry(kind, source);
  return { kind, id: source.id, patch: { ...NOT_DELETED, deletedAt, mergedInto, carried } };
}

// The target is written first: a merge cut short leaves a duplicate, never a loss.
// Only its changed fields are stamped, so another phone's edit to any other field survives.

export function friendMergeEdits(
  target: Friend,
  source: Friend,
  values: FriendInput,
  hasEnded: HasEnded,
  now: number,
): Edit[] {
  if (linksDiffer(target, source, hasEnded))
    throw new RangeError('Two different links cannot be merged');
  const pair = [target, source];
  const { linkedProfileId, lastSyncedAt, published } =
    pair.find((friend) => hasLiveLink(friend, hasEnded)) ??
    pair.find((friend) => friend.linkedProfileId) ??
    target;

  // Where the profile's value was chosen, what the user had typed stays beneath it.
  const chosen = TRAITS.filter(
    (trait) => isBlank(published?.[trait]) || !sameValue(published?.[trait], values[trait]),
  );
  const mergedValues = {
    ...filledTraits(source),
    ...filledTraits(target),
    // A typed value that differs from the profile's is kept in preference to one that repeats it.
    ...notedTraits({ ...source, published }),
    ...notedTraits({ ...target, published }),
    linkedProfileId,
    lastSyncedAt,
    published,
    ...overridePublished(
      published,
      Object.fromEntries(chosen.map((trait) => [trait, values[trait]])),
    ),
    memo: values.memo,
  };
  return [
    {
      kind: 'friends',
      id: target.id,
      patch: changedFields(target, { ...target, ...mergedValues }),
    },
    foldInto('friends', source, target.id, now),
  ];
}

export function shopMergeEdits(target: Shop, source: Shop, values: ShopInput, now: number): Edit[] {
  return [
    { kind: 'shops', id: target.id, patch: changedFields(target, { ...target, ...values }) },
    foldInto('shops', source, target.id, now),
  ];
}
