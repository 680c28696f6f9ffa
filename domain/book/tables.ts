import { fateOf } from '../alive';
import type { Changes, Encounter, Friend, Kind, RecordOf, Shop, Staff } from '../records';

export type Records = { readonly [K in Kind]: ReadonlyMap<string, RecordOf[K]> };

/** The ids of the friends and shops that a change may show on. */
export interface Touched {
  /** Those with a new version, or perhaps a new fate. */
  changed: ReadonlySet<string>;
  /** Those too whose encounters or staff changed, or lead to one that did. */
  related: ReadonlySet<string>;
}

/** Every record of an account, deleted ones included, with the ways from one to another. */
export interface Tables {
  records: Records;
  /** The ids of the friends or shops that are merged into this one. */
  sourcesOf(id: string): readonly string[];
  /** Of a friend or at a shop, and of those merged into it. */
  encountersOf(id: string): readonly Encounter[];
  staffOf(shopId: string): readonly Staff[];
  apply(changes: Changes): Touched;
}

type Groups<T> = Map<string, T[]>;

function join<T>(groups: Groups<T>, key: string, member: T): void {
  const group = groups.get(key);
  if (group) group.push(member);
  else groups.set(key, [member]);
}

function leave<T>(groups: Groups<T>, key: string, member: T): void {
  groups.set(key, groups.get(key)?.filter((other) => other !== member) ?? []);
}

export function createTables(): Tables {
  const records = {
    friends: new Map<string, Friend>(),
    shops: new Map<string, Shop>(),
    staff: new Map<string, Staff>(),
    encounters: new Map<string, Encounter>(),
  };
  const encounters: Groups<Encounter> = new Map();
  const staff: Groups<Staff> = new Map();
  const sources: Groups<string> = new Map();
  const homes = new Map<string, string>();
  /** Both sides of every merge seen, also of one since undone. */
  const inMerges = new Set<string>();

  const sourcesOf = (id: string): readonly string[] => sources.get(id) ?? [];

  function withMerged<T>(groups: Groups<T>, id: string): readonly T[] {
    const own = groups.get(id) ?? [];
    const merged = sources.get(id)?.flatMap((source) => groups.get(source) ?? []);
    return merged ? own.concat(merged) : own;
  }

  function traceMerges(table: ReadonlyMap<string, Friend | Shop>): void {
    for (const { id, mergedInto } of table.values()) {
      if (!mergedInto) continue;
      const home = fateOf(table, id)?.home.id ?? id;
      if (home === id) continue;
      homes.set(id, home);
      join(sources, home, id);
    }
  }

  function apply(changes: Changes): Touched {
    const changed = new Set<string>();
    const related = new Set<string>();
    let mergesChanged = false;

    function putParent<T extends Friend | Shop>(table: Map<string, T>, record: T): void {
      const { id, deletedAt, mergedInto } = record;
      if (mergedInto) inMerges.add(id).add(mergedInto);
      if (inMerges.has(id) && (deletedAt || !table.has(id) || table.get(id)?.deletedAt))
        mergesChanged = true;
      table.set(id, record);
      changed.add(id);
    }

    function putChild<T extends Staff | Encounter>(
      table: Map<string, T>,
      groups: Groups<T>,
      record: T,
    ): void {
      const before = table.get(record.id);
      table.set(record.id, record);
      if (before) {
        for (const id of parentIds(before)) {
          leave(groups, id, before);
          related.add(id);
        }
      }
      for (const id of parentIds(record)) {
        join(groups, id, record);
        related.add(id);
      }
    }

    changes.friends?.forEach((friend) => putParent(records.friends, friend));
    changes.shops?.forEach((shop) => putParent(records.shops, shop));
    changes.staff?.forEach((member) => putChild(records.staff, staff, member));
    changes.encounters?.forEach((encounter) => putChild(records.encounters, encounters, encounter));

    if (mergesChanged) {
      [sources, homes].forEach((index) => index.clear());
      [records.friends, records.shops].forEach(traceMerges);
      inMerges.forEach((id) => changed.add(id));
    }
    for (const id of changed) {
      related.add(id);
      for (const { friendId, shopId } of withMerged(encounters, id))
        related.add(friendId).add(shopId);
    }
    for (const [id, home] of homes) if (related.has(id)) related.add(home);
    return { changed, related };
  }

  return {
    records,
    sourcesOf,
    encountersOf: (id) => withMerged(encounters, id),
    staffOf: (shopId) => withMerged(staff, shopId),
    apply,
  };
}

function parentIds(record: Staff | Encounter): string[] {
  return 'friendId' in record ? [record.friendId, record.shopId] : [record.shopId];
}
