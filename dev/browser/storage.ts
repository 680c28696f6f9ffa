import { createStore, delMany, getMany, keys, set } from 'idb-keyval';
import type { Storage } from '../../src/device/storage';
import type { Switch } from '../app/switch';
import { STORAGE } from './names';

/** IndexedDB, since a large account outgrows the localStorage that AsyncStorage would use. */
export function browserStorage(diskFull: Switch): Storage {
  const store = createStore(STORAGE.database, STORAGE.table);
  return {
    keys: () => keys<string>(store),
    read: (names) => getMany<string | undefined>([...names], store),
    write: (key, value) =>
      diskFull.isOn() ? Promise.reject(new Error('The disk is full.')) : set(key, value, store),
    remove: (names) => delMany([...names], store),
  };
}
