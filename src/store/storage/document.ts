import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { sameValue } from '../../../domain/text';

export type Watchable<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

/** One stored value, as a zustand store whose state changes only once the change is on disk. */
export interface Document<T> extends Watchable<T> {
  update(change: (current: T) => Partial<T>): Promise<T>;
}

export function createDocument<T extends object>(
  value: T,
  write: (value: T) => Promise<void>,
): Document<T> {
  const lock = new Mutex();
  const { setState, ...state } = createStore<T>(() => value);
  return {
    ...state,
    update: (change) =>
      lock.runExclusive(async () => {
        const current = state.getState();
        const next = { ...current, ...change(current) };
        if (sameValue(current, next)) return current;
        await write(next);
        setState(next, true);
        return next;
      }),
  };
}
