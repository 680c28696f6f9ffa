import type { FriendInput } from '../fields';
import { rowOfSortKey, sortKey, type IndexRow } from '../kana';
import { shownValues } from '../published';
import type { Friend } from '../records';
import { compareText } from '../text';

/** A record's place in a kana-ordered list. */
export interface Filing {
  row: IndexRow;
  order: string;
}

/** A living friend, with published values over the typed ones. */
export interface Person extends FriendInput, Filing {
  id: string;
  friend: Friend;
}

/** Kana first, then "Other". The id settles namesakes, the same way on every phone. */
export function filingOf(id: string, name: string, reading: string): Filing {
  const key = sortKey(reading || name);
  const row = rowOfSortKey(key);
  return { row, order: [row === 'other' ? 1 : 0, key, id].join('\u0001') };
}

export function byFiling(a: Filing, b: Filing): number {
  return compareText(a.order, b.order);
}

export function personOf(friend: Friend): Person {
  const values = shownValues(friend);
  return Object.assign(values, filingOf(friend.id, values.nickname, values.reading), {
    id: friend.id,
    friend,
  });
}
