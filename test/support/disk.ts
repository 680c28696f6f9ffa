import type { Storage } from '../../src/device/storage';

const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;

export type Disk = ReturnType<typeof createDisk>;

/** Storage as Android has it: a value over 2 MB is written, but fails every read that asks for it. */
export function createDisk(contents: Record<string, string> = {}) {
  const values = new Map(Object.entries(contents));
  const disk = {
    values,
    full: false,
    /** Keys whose reads fail. */
    failing: new Set<string>(),
    keys: async () => [...values.keys()],
    read: async (keys) =>
      keys.map((key) => {
        const value = values.get(key);
        if (disk.failing.has(key) || Buffer.byteLength(value ?? '') > ANDROID_VALUE_LIMIT) {
          throw new Error('Row too big to fit into CursorWindow');
        }
        return value;
      }),
    async write(key, value) {
      if (disk.full) throw new Error('database or disk is full');
      values.set(key, value);
    },
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
  } as Storage & { values: typeof values; full: boolean; failing: Set<string> };
  return disk;
}
