import type { Touched } from './tables';

/** Remembers what was worked out from the tables, until a change touches it. */
export interface Views {
  /** A view that any change may alter. */
  ofAll<T>(compute: () => T): () => T;
  /** A view of one friend or shop. */
  ofEach<T>(compute: (id: string) => T): (id: string) => T;
  /** A sorted list with at most one item for each friend or shop. Only touched ones are redone. */
  sorted<T extends { id: string }>(
    ids: () => Iterable<string>,
    itemOf: (id: string) => T | undefined,
    compare: (a: NoInfer<T>, b: NoInfer<T>) => number,
  ): () => readonly T[];
  forget(touched: Touched): void;
}

export function createViews(): Views {
  const forgetters: ((touched: Touched) => void)[] = [];

  return {
    ofAll<T>(compute: () => T) {
      let view: T | undefined;
      forgetters.push(() => (view = undefined));
      return () => (view ??= compute());
    },

    ofEach<T>(compute: (id: string) => T) {
      const views = new Map<string, T>();
      forgetters.push((touched) =>
        touched === 'everything' ? views.clear() : touched.forEach((id) => views.delete(id)),
      );
      return (id) => {
        let view = views.get(id);
        if (view === undefined) views.set(id, (view = compute(id)));
        return view;
      };
    },

    sorted<T extends { id: string }>(
      ids: () => Iterable<string>,
      itemOf: (id: string) => T | undefined,
      compare: (a: T, b: T) => number,
    ) {
      let list: T[] | undefined;
      const stale = new Set<string>();
      forgetters.push((touched) =>
        touched === 'everything' ? (list = undefined) : touched.forEach((id) => stale.add(id)),
      );
      return () => {
        if (list && stale.size === 0) return list;
        const items = list?.filter(({ id }) => !stale.has(id)) ?? [];
        for (const id of list ? stale : ids()) {
          const item = itemOf(id);
          if (item?.id === id) items.push(item);
        }
        stale.clear();
        return (list = items.sort(compare));
      };
    },

    forget: (touched) => forgetters.forEach((forget) => forget(touched)),
  };
}
