import type { Traits } from '../fields';
import { notedTraits } from '../published';
import type { Shop, Staff } from '../records';
import { excerptOf, searchable, type Excerpt, type Searchable, type Term } from '../search';
import type { Person } from './filing';
import type { Visit } from './visits';

export type ClueField =
  | 'nickname'
  | 'reading'
  | 'keywords'
  | 'drinks'
  | 'hobbies'
  | 'appearance'
  | 'role'
  | 'memo'
  | 'note'
  | 'shop';

/** One piece of text by which someone can be found. Hidden memos are never among them. */
export interface Clue {
  field: ClueField;
  text: string;
}

/** Why a result matched one word of the query. */
export interface Reason extends Excerpt {
  field: ClueField;
}

export interface StaffAtShop {
  staff: Staff;
  shop: Shop;
}

const MAIN_FIELDS = ['nickname', 'reading', 'keywords', 'drinks', 'hobbies'] as const;
const TRAIT_FIELDS = [...MAIN_FIELDS, 'appearance'] as const;
const RANKS_FIRST: ReadonlySet<ClueField> = new Set(MAIN_FIELDS);

function traitClues(traits: Partial<Traits>): Clue[] {
  const clues: Clue[] = [];
  for (const field of TRAIT_FIELDS) {
    const value = traits[field] ?? [];
    if (typeof value === 'string') clues.push({ field, text: value });
    else for (const text of value) clues.push({ field, text });
  }
  return clues;
}

export function personClues(person: Person, visits: readonly Visit[]): Clue[] {
  const clues = traitClues(person);
  if (person.friend.published) clues.push(...traitClues(notedTraits(person.friend)));
  clues.push({ field: 'memo', text: person.memo });
  for (const { encounter } of visits) clues.push({ field: 'note', text: encounter.note });
  for (const shop of new Set(visits.map((visit) => visit.shop)))
    if (shop) clues.push(...shopClues(shop));
  return clues;
}

export function staffClues({ staff, shop }: StaffAtShop): Clue[] {
  return [
    ...traitClues({ nickname: staff.name, reading: staff.reading }),
    { field: 'role', text: staff.role },
    { field: 'memo', text: staff.memo },
    ...shopClues(shop),
  ];
}

function shopClues({ name, reading }: Shop): Clue[] {
  return [name, reading].map((text) => ({ field: 'shop', text }));
}

export function searchableBy<T>(item: T, clues: readonly Clue[]): Searchable<T> {
  const main: string[] = [];
  const other: string[] = [];
  for (const { field, text } of clues) (RANKS_FIRST.has(field) ? main : other).push(text);
  return searchable(item, main, other);
}

/** For each of `terms`, the first of `clues` that contains it. */
export function findReasons(terms: readonly Term[], clues: readonly Clue[]): Reason[] {
  return terms.flatMap((term) => {
    for (const { field, text } of clues) {
      const excerpt = excerptOf(term, text);
      if (excerpt) return { field, ...excerpt };
    }
    return [];
  });
}
