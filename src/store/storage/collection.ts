import { Mutex } from 'async-mutex';
import type { z } from 'zod';

export interface CollectionSpec<T> {
  name: string;
  schema: z.ZodType<T>;
  /** A full bucket of the largest items must stay under Android's limit of 2 MB for one value. */
  bucketSize: number;
  idOf(item: T): string;
  /** Joins two copies of an item, for when a bucket that was set aside reads again. */
  combine?(earlier: T, later: T): T;
}

/** Items in buckets of a fixed size, filled in arrival order. Memory follows the disk, never leads. */
export interface Collection<T> {
  items: ReadonlyMap<string, T>;
  /** Writes bucket by bucket, in the order of `items`, and reports each bucket's share when stored. */
  put(items: readonly T[], onStored?: (stored: T[]) => void): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
}

export interface StoredBucket<T> {
  number: number;
  /** Missing if the bucket is unreadable. Its number is then never used again. */
  items: T[] | undefined;
}

export function createCollection<T>(
  { bucketSize, idOf, combine }: CollectionSpec<T>,
  stored: readonly StoredBucket<T>[],
  writeBucket: (number: number, items: readonly T[]) => Promise<void>,
): Collection<T> {
  const lock = new Mutex();
  const items = new Map<string, T>();
  const buckets = new Map<number, readonly T[]>();
  const places = new Map<string, number>();
  const earlierPlaces = new Map<string, number[]>();
  let filling = 0;

  for (const { number, items: contents } of stored) {
    filling = contents ? number : number + 1;
    if (!contents) continue;
    buckets.set(number, contents);
    for (const item of contents) {
      const id = idOf(item);
      const earlier = items.get(id);
      if (earlier) earlierPlaces.set(id, placesOf(id));
      items.set(id, earlier && combine ? combine(earlier, item) : item);
      places.set(id, number);
    }
  }

  function placesOf(id: string): number[] {
    return (earlierPlaces.get(id) ?? []).concat(places.get(id) ?? []);
  }

  async function rewrite(
    number: number,
    withoutIds: readonly string[],
    added: readonly T[] = [],
  ): Promise<void> {
    const dropped = new Set(withoutIds);
    const contents = [
      ...(buckets.get(number) ?? []).filter((item) => !dropped.has(idOf(item))),
      ...added,
    ];
    await writeBucket(number, contents);
    buckets.set(number, contents);
  }

  function shareOut(incoming: readonly T[]): Map<number, T[]> {
    const shares = new Map<number, T[]>();
    let next = filling;
    let room = bucketSize - (buckets.get(next)?.length ?? 0);
    for (const [id, item] of new Map(incoming.map((one) => [idOf(one), one]))) {
      if (!places.has(id) && room-- <= 0) [next, room] = [next + 1, bucketSize - 1];
      const number = places.get(id) ?? next;
      shares.set(number, [...(shares.get(number) ?? []), item]);
    }
    return shares;
  }

  return {
    items,

    put: (incoming, onStored) =>
      lock.runExclusive(async () => {
        for (const [number, share] of shareOut(incoming)) {
          const ids = share.map(idOf);
          await rewrite(number, ids, share);
          filling = Math.max(filling, number);
          for (const item of share) {
            items.set(idOf(item), item);
            places.set(idOf(item), number);
          }
          onStored?.(share);
          for (const earlier of new Set(ids.flatMap((id) => earlierPlaces.get(id) ?? [])))
            await rewrite(earlier, ids);
          ids.forEach((id) => earlierPlaces.delete(id));
        }
      }),

    remove: (ids) =>
      lock.runExclusive(async () => {
        for (const number of new Set(ids.flatMap(placesOf))) await rewrite(number, ids);
        for (const index of [items, places, earlierPlaces]) ids.forEach((id) => index.delete(id));
      }),
  };
}
