import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import type { Storage } from '../../device/storage';
import { createCollection, type Collection, type CollectionSpec } from './collection';
import { createDocument, type Document } from './document';
import { StorageFailure } from './failures';
import { encode } from './format';
import { readBuckets } from './readBuckets';

const ROOT = 'najimi';

/** The part of storage that belongs to one owner. Keys read `najimi/<owner>/<name>/<bucket>`. */
export interface Shelf {
  collection<T>(spec: CollectionSpec<T>): Promise<Collection<T>>;
  document<T extends object>(name: string, schema: z.ZodType<T>, initial: T): Promise<Document<T>>;
  /** `<name>/<bucket>` of each value that couldn't be read. They stay in storage as they are. */
  unreadable: readonly string[];
  /** Refuses further writes, and resolves when those already asked for are done. */
  close(): Promise<void>;
}

function prefixOf(owner: string): string {
  return `${ROOT}/${owner}/`;
}

export function ownersAmong(keys: readonly string[]): string[] {
  const owners = keys
    .map((key) => key.split('/'))
    .flatMap(([root, owner]) => (root === ROOT && owner ? owner : []));
  return [...new Set(owners)];
}

export async function eraseShelf(storage: Storage, owner: string, first: string): Promise<void> {
  for (const prefix of [`${prefixOf(owner)}${first}/`, prefixOf(owner)]) {
    const keys = (await storage.keys()).filter((key) => key.startsWith(prefix));
    if (keys.length > 0) await storage.remove(keys);
  }
}

/** `keys` are all of storage's keys, as they stand now. */
export function openShelf(storage: Storage, keys: readonly string[], owner: string): Shelf {
  const writes = new Mutex();
  const unreadable: string[] = [];
  let closed = false;

  async function write(key: string, items: readonly unknown[]): Promise<void> {
    if (closed) throw new StorageFailure('The account is closed');
    try {
      await writes.runExclusive(() =>
        items.length > 0 ? storage.write(key, encode(items)) : storage.remove([key]),
      );
    } catch (cause) {
      throw new StorageFailure('Storage refused a write', { cause });
    }
  }

  async function openCollection<T>(spec: CollectionSpec<T>): Promise<Collection<T>> {
    const prefix = `${prefixOf(owner)}${spec.name}/`;
    const buckets = await readBuckets(storage, keys, prefix, spec.schema);
    for (const { number, items } of buckets) if (!items) unreadable.push(`${spec.name}/${number}`);
    return createCollection(spec, buckets, (number, items) => write(prefix + number, items));
  }

  return {
    collection: openCollection,
    async document(name, schema, initial) {
      const stored = await openCollection({ name, schema, bucketSize: 1, idOf: () => name });
      return createDocument(stored.items.get(name) ?? initial, (value) =>
        stored.put([schema.parse(value)]),
      );
    },
    unreadable,
    close() {
      closed = true;
      return writes.waitForUnlock();
    },
  };
}
