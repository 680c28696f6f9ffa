import { z } from 'zod';
import type { Storage } from '../../device/storage';
import type { StoredBucket } from './collection';
import { decode } from './format';

/** Input is handled between batches, so this bounds how long a tap waits while records load. */
const BUCKETS_PER_BATCH = 8;
/** A compiled schema parses about four times as fast. Below this, compiling costs more than it saves. */
const MIN_BUCKETS_TO_COMPILE = 8;

/** One unreadable value fails a bulk read, so after a failure each key is read alone. */
async function readValues(storage: Storage, keys: string[]): Promise<(string | undefined)[]> {
  try {
    return await storage.read(keys);
  } catch {
    const reads = await Promise.allSettled(keys.map((key) => storage.read([key])));
    return reads.map((read) => (read.status === 'fulfilled' ? read.value[0] : undefined));
  }
}

/** Reads and validates the buckets among `keys` that start with `prefix`, in numeric order. */
export async function readBuckets<T>(
  storage: Storage,
  keys: readonly string[],
  prefix: string,
  itemSchema: z.ZodType<T>,
): Promise<StoredBucket<T>[]> {
  const numbers = keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .sort((a, b) => a - b);
  const schema =
    numbers.length < MIN_BUCKETS_TO_COMPILE ? itemSchema.array() : z.compile(itemSchema.array());

  async function readBatch(batch: number[]): Promise<StoredBucket<T>[]> {
    const values = await readValues(
      storage,
      batch.map((number) => prefix + number),
    );
    return batch.map((number, index) => ({ number, items: decode(schema, values[index] ?? '') }));
  }

  const batches: Promise<StoredBucket<T>[]>[] = [];
  for (let start = 0; start < numbers.length; start += BUCKETS_PER_BATCH)
    batches.push(readBatch(numbers.slice(start, start + BUCKETS_PER_BATCH)));
  return (await Promise.all(batches)).flat();
}
