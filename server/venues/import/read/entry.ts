import type { Listing, Premises, SkipReason } from '../listing';
import type { StoreSign } from '../tidy/category';

/** One row or feature of a file. */
export type Entry =
  | { skipped: SkipReason; store?: { premises: Premises; sign: StoreSign } }
  | {
      listing: Listing;
      /** Who the row says published it, as far as it does. */
      publisher: Publisher;
      /** What the operator should know of a row that was kept all the same. */
      warning?: { text: string; line: number };
    };

export type Publisher = 'osm' | 'ministry' | { prefecture: string; municipality: string };

/** A fault that stops a file from being imported. */
export class BadFile extends Error {
  constructor(
    cause: string,
    readonly line?: number,
  ) {
    super(cause);
  }
}
