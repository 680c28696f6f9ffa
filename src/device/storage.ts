/** Each write is atomic on its own. Nothing is promised across two. */
export interface Storage {
  keys(): Promise<readonly string[]>;
  /** In the order of `keys`. May reject as a whole if one value can't be read. */
  read(keys: readonly string[]): Promise<(string | undefined)[]>;
  write(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}
