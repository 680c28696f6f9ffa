/** How often each key has been seen. */
export class Tally<Key> extends Map<Key, number> {
  add(key: Key, count = 1): void {
    if (count > 0) this.set(key, (this.get(key) ?? 0) + count);
  }

  get total(): number {
    return [...this.values()].reduce((sum, count) => sum + count, 0);
  }

  /** The key that has at least `share` of the total. */
  holding(share: number): Key | undefined {
    const needed = this.total * share;
    return [...this].find(([, count]) => count >= needed)?.[0];
  }
}
