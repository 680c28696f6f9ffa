import type { Book } from './book/book';
import type { Person } from './book/filing';
import type { Edit } from './edits';
import type { ShopInput } from './fields';
import { fold } from './kana';
import { linksDiffer, type HasEnded } from './merge';
import { shownValues } from './published';
import { MAX_ID_LIST, type Friend, type MergeKind, type Shop } from './records';

// Two records are likely duplicates if they share a key. Nothing here merges them.

export type Likeness = 'link' | 'name' | 'phone' | 'place' | 'position';
type Key = `${Likeness}:${string}`;

export interface FriendSigns {
  /** The friend being edited, who is no duplicate of themselves. */
  id?: string;
  nickname?: string;
  reading?: string;
  linkedProfileId?: string;
}
export type ShopSigns = Partial<ShopInput> & { id?: string };

export interface DuplicatePair<T> {
  first: T;
  second: T;
  likeness: Likeness;
}

const HONORIFIC = /(?!^)(さん|ちゃん|くん)$/;
const SHORTEST_PHONE = 6;
/** About a metre. */
const POSITION_DIGITS = 5;

function keysOf(signs: [Likeness, string | undefined][]): Key[] {
  return [...new Set(signs.flatMap(([kind, value]): Key[] => (value ? [`${kind}:${value}`] : [])))];
}

/** Names and readings share their keys, since ガク may well be 岳, read がく. */
function friendKeys(...versions: FriendSigns[]): Key[] {
  const stem = (name = ''): string => fold(name).replace(HONORIFIC, '');
  return keysOf(
    versions.flatMap(({ linkedProfileId, nickname, reading }) => [
      ['link', linkedProfileId],
      ['name', stem(nickname)],
      ['name', stem(reading)],
    ]),
  );
}

function shopKeys({ name = '', phone = '', placeId, lat, lng }: ShopSigns): Key[] {
  const digits = fold(phone)
    .replace(/^\+81\D*0?/, '0')
    .replace(/\D/g, '');
  const position = [lat, lng].map((degrees) => degrees?.toFixed(POSITION_DIGITS));
  return keysOf([
    ['place', placeId],
    ['name', fold(name)],
    ['phone', digits.length >= SHORTEST_PHONE ? digits : undefined],
    ['position', position.includes(undefined) ? undefined : position.join()],
  ]);
}

function remembered<A extends object, R>(compute: (argument: A) => R): (argument: A) => R {
  const results = new WeakMap<A, R>();
  return (argument) => {
    let result = results.get(argument);
    if (result === undefined) results.set(argument, (result = compute(argument)));
    return result;
  };
}

/** "Not the same" holds for whatever has since been merged into either record. */
function toldApart(book: Book, kind: MergeKind, a: string, b: string): boolean {
  const withSources = (id: string): string[] => [id, ...book.tables.sourcesOf(id)];
  const disowns = (ids: string[], others: string[]): boolean =>
    ids.some((id) =>
      others.some((other) => book.tables.records[kind].get(id)?.distinctFrom?.includes(other)),
    );
  const [ours, theirs] = [withSources(a), withSources(b)];
  return disowns(ours, theirs) || disowns(theirs, ours);
}

interface Finder<T> {
  like(book: Book, signs: Pick<ShopSigns, 'id' | 'placeId'>, keys: Key[]): T[];
  pairs(book: Book, mayBeOne?: (a: T, b: T) => boolean): DuplicatePair<T>[];
}

function createFinder<T extends { id: string; placeId?: string }>(
  kind: MergeKind,
  listOf: (book: Book) => readonly T[],
  keysOfItem: (item: T) => Key[],
): Finder<T> {
  const groupsOf = remembered((items: readonly T[]) => {
    const groups = new Map<Key, T[]>();
    for (const item of items) {
      for (const key of keysOfItem(item)) if (!groups.get(key)?.push(item)) groups.set(key, [item]);
    }
    return groups;
  });

  function isLikely(book: Book, key: Key, { id, placeId }: ShopSigns, other: T): boolean {
    // The bars of one building share a position.
    const neighbours = key.startsWith('position:') && placeId && other.placeId;
    return !neighbours && id !== other.id && !(id && toldApart(book, kind, id, other.id));
  }

  return {
    like(book, signs, keys) {
      const found = keys.flatMap((key) =>
        (groupsOf(listOf(book)).get(key) ?? []).filter((item) => isLikely(book, key, signs, item)),
      );
      return [...new Set(found)];
    },
    pairs: (book, mayBeOne = () => true) =>
      listOf(book).flatMap((second) => {
        for (const key of keysOfItem(second)) {
          for (const first of groupsOf(listOf(book)).get(key) ?? []) {
            if (first === second) break;
            if (mayBeOne(first, second) && isLikely(book, key, second, first))
              return { first, second, likeness: key.slice(0, key.indexOf(':')) as Likeness };
          }
        }
        return [];
      }),
  };
}

const savedKeys = remembered((friend: Friend) =>
  friend.published ? friendKeys(friend, shownValues(friend)) : friendKeys(friend),
);
const personKeys = ({ friend }: Person): Key[] => savedKeys(friend);
const friends = createFinder('friends', (book) => book.people(), personKeys);
const shops = createFinder('shops', (book) => book.shops(), remembered<Shop, Key[]>(shopKeys));

/** Folds the names a step at a time, so that a form's first keystroke needn't. */
export function* prepareDuplicates(book: Book): Iterator<unknown> {
  for (const person of book.people()) yield personKeys(person);
}

/** The same link first, then the same folded name or reading with さん, ちゃん or くん ignored. */
export function likelyFriends(book: Book, signs: FriendSigns | Person): Person[] {
  return friends.like(book, signs, 'friend' in signs ? personKeys(signs) : friendKeys(signs));
}

/** The same place, name or phone number. */
export function likelyShops(book: Book, signs: ShopSigns): Shop[] {
  return shops.like(book, signs, shopKeys(signs));
}

/**
 * Pairs each friend and shop with one earlier likely duplicate, so 200 equal names make 199 pairs,
 * not 19,900. Resolving a pair exposes the next, so every pair is eventually listed.
 */
export function findDuplicatePairs(book: Book, hasEnded: HasEnded): DuplicatePair<Person | Shop>[] {
  return [
    ...friends.pairs(book, (a, b) => !linksDiffer(a.friend, b.friend, hasEnded)),
    ...shops.pairs(book),
  ];
}

/** Remembers that two records are not the same or, for Undo, forgets it again. */
export function distinctionEdits(
  book: Book,
  kind: MergeKind,
  ids: readonly [string, string],
  distinct: boolean,
): Edit[] {
  const table: ReadonlyMap<string, Friend | Shop> = book.tables.records[kind];
  const sides = ids
    .map((id, index) => ({ id, other: ids[1 - index] ?? id, list: table.get(id)?.distinctFrom }))
    .filter(({ id }) => table.has(id))
    .sort((a, b) => (a.list?.length ?? 0) - (b.list?.length ?? 0));
  const changing = distinct
    ? sides.slice(0, 1)
    : sides.filter(({ list, other }) => list?.includes(other));
  return changing.map(({ id, other, list = [] }) => {
    const rest = list.filter((listed) => listed !== other);
    const distinctFrom = distinct ? [...rest, other].slice(-MAX_ID_LIST) : rest;
    return { kind, id, patch: { distinctFrom } };
  });
}
