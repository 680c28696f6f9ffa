import { isPurged } from './purge';
import type { AnyRecord, Friend, Shop } from './records';

type Mergeable = Friend | Shop;

/** The friends and shops of one account, deleted ones included. */
export interface Parents {
  friends: ReadonlyMap<string, Friend>;
  shops: ReadonlyMap<string, Shop>;
}

export interface Fate<T> {
  /** The record that stands for this one once merges are followed; often itself. */
  home: T;
  alive: boolean;
}

/**
 * Follows merges from `id`. A merge never makes a record vanish: where the target is missing, was
 * deleted by a phone that hadn't seen the merge, or was merged back, one of the sources lives on.
 */
export function fateOf<T extends Mergeable>(
  records: ReadonlyMap<string, T>,
  id: string,
): Fate<T> | undefined {
  let record = records.get(id);
  if (!record?.deletedAt) return record && { home: record, alive: true };

  const path: T[] = [];
  while (record.deletedAt && record.mergedInto) {
    path.push(record);
    const target = records.get(record.mergedInto);
    if (!target) return { home: record, alive: !isPurged(record) };
    if (path.includes(target)) return survivorOf(path.slice(path.indexOf(target)));
    if (deletedUnaware(target, record) && !isPurged(record)) return { home: record, alive: true };
    record = target;
  }
  return { home: record, alive: !record.deletedAt };
}

function deletedUnaware(target: Mergeable, source: Mergeable): boolean {
  return (
    Boolean(target.deletedAt) && !target.mergedInto && !target.deletedWith?.includes(source.id)
  );
}

function survivorOf<T extends Mergeable>(cycle: T[]): Fate<T> {
  const whole = cycle.filter((record) => !isPurged(record));
  const alive = whole.length > 0;
  return { home: (alive ? whole : cycle).reduce((a, b) => (a.id < b.id ? a : b)), alive };
}

/** The living record that `id` leads to, if any. */
export function livingHome<T extends Mergeable>(
  records: ReadonlyMap<string, T>,
  id: string,
): T | undefined {
  const fate = fateOf(records, id);
  return fate?.alive ? fate.home : undefined;
}

/**
 * The records whose deletion hides this one: itself, its friend or its shop. None means that it is
 * alive. Nothing cascades on delete; the screens and the server's purge both ask here.
 */
export function hiddenBy(record: AnyRecord, { friends, shops }: Parents): AnyRecord[] {
  if (!('shopId' in record)) {
    const home = livingHome<Mergeable>('nickname' in record ? friends : shops, record.id);
    return home?.id === record.id ? [] : [record];
  }
  const causes: AnyRecord[] = record.deletedAt || isPurged(record) ? [record] : [];
  const shop = fateOf(shops, record.shopId);
  const isEncounter = 'friendId' in record;
  if (shop && !shop.alive && (!isEncounter || shop.home.dropsEncounters)) causes.push(shop.home);
  const friend = isEncounter ? fateOf(friends, record.friendId) : undefined;
  if (friend && !friend.alive) causes.push(friend.home);
  return causes;
}

export function isAlive(record: AnyRecord, parents: Parents): boolean {
  return hiddenBy(record, parents).length === 0;
}
