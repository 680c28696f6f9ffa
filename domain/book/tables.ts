import { fateOf } from '../alive';
import type { Changes, Encounter, Friend, Kind, RecordOf, Shop, Staff } from '../records';
import { sameValue } from '../text';

export type Records = { readonly [K in Kind]: ReadonlyMap<string, RecordOf[K]> };

/** The friends and shops that a change may show on. A deletion or merge can reach any of them. */
export type Touched = ReadonlySet<string> | 'everything';

/** Every record of an account, deleted ones included, with the ways from one to another. */
export interface Tables {
  records: Records;
  /** The ids of the friends or shops that are merged into this one. */
  sourcesOf(id: string): readonly string[];
  /** Of a friend or at a shop, and of those merged into it. */
  encountersOf(id: string): Encounter[];
  staffOf(shopId: string): Staff[];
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
  const mergeTargets = new Set<string>();

  const sourcesOf = (id: string): readonly string[] => sources.get(id) ?? [];

  function withMerged<T>(groups: Groups<T>, id: string): T[] {
    return (groups.get(id) ?? []).concat(
      ...sourcesOf(id).map((source) => groups.get(source) ?? []),
    );
  }

  function traceMerges(table: ReadonlyMap<string, Friend | Shop>): void {
    for (const { id, mergedInto } of table.values()) {
      if (!mergedInto) continue;
      mergeTargets.add(mergedInto);
      const home = fateOf(table, id)?.home.id ?? id;
      if (home === id) continue;
      homes.set(id, home);
      join(sources, home, id);
    }
  }

  function apply(changes: Changes): Touched {
    const touched = new Set<string>();
    const touch = (id: string): unknown => touched.add(homes.get(id) ?? id);
    let fatesChanged = false;

    function putParent<T extends Friend | Shop>(table: Map<string, T>, record: T): void {
      const before = table.get(record.id);
      table.set(record.id, record);
      if (record.deletedAt || (before ? before.deletedAt : mergeTargets.has(record.id))) {
        fatesChanged ||= !sameValue(before, record);
      }
      touch(record.id);
      for (const { friendId, shopId } of withMerged(encounters, record.id))
        [friendId, shopId].forEach(touch);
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
          touch(id);
        }
      }
      for (const id of parentIds(record)) {
        join(groups, id, record);
        touch(id);
      }
    }

    changes.friends?.forEach((friend) => putParent(records.friends, friend));
    changes.shops?.forEach((shop) => putParent(records.shops, shop));
    changes.staff?.forEach((member) => putChild(records.staff, staff, member));
    changes.encounters?.forEach((encounter) => putChild(records.encounters, encounters, encounter));
    if (!fatesChanged) return touched;

    [sources, homes, mergeTargets].forEach((index) => index.clear());
    [records.friends, records.shops].forEach(traceMerges);
    return 'everything';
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
