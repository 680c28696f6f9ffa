type Ids = ReadonlySet<string>;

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
  forget(touched: Ids): void;
}

/** Hermes takes as long to sort a list that is nearly in order as any other. */
function mergeSorted<T>(many: T[], few: T[], compare: (a: T, b: T) => number): T[] {
  const merged: T[] = [];
  let taken = 0;
  for (const item of many) {
    for (let next = few[taken]; next && compare(next, item) < 0; next = few[++taken])
      merged.push(next);
    merged.push(item);
  }
  return merged.concat(few.slice(taken));
}

export function createViews(): Views {
  const forgetters: ((touched: Ids) => void)[] = [];

  return {
    ofAll<T>(compute: () => T) {
      let view: T | undefined;
      forgetters.push(() => (view = undefined));
      return () => (view ??= compute());
    },

    ofEach<T>(compute: (id: string) => T) {
      const views = new Map<string, T>();
      forgetters.push((touched) => views.size > 0 && touched.forEach((id) => views.delete(id)));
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
      forgetters.push((touched) => list && touched.forEach((id) => stale.add(id)));
      return () => {
        if (list && stale.size === 0) return list;
        const kept = list?.filter(({ id }) => !stale.has(id)) ?? [];
        const redone: T[] = [];
        for (const id of list ? stale : ids()) {
          const item = itemOf(id);
          if (item?.id === id) redone.push(item);
        }
        stale.clear();
        return (list = mergeSorted(kept, redone.sort(compare), compare));
      };
    },

    forget(touched) {
      if (touched.size > 0) forgetters.forEach((forget) => forget(touched));
    },
  };
}
