import { withAdditions } from './additions';
import { livingHome } from './alive';
import type { Book } from './book/book';
import { checkRecord } from './checkRecord';
import { restoreEdits } from './deletion';
import type { Edit } from './edits';
import { stampsToCarry } from './merge';
import { fieldOf } from './reconcile';
import type { Friend, MergeKind, Shop } from './records';
import { isBlank, sameValue } from './text';

// A phone that hasn't heard of a merge goes on editing the source. Whichever phone sees both passes
// those edits on to the target, under their own stamps, so that all phones write the same thing.

type Mergeable = Friend | Shop;

function lateFields(source: Mergeable): string[] {
  return Object.entries(source.carried ?? {})
    .filter(([field, carried]) => carried && fieldOf(source, field).stamp > carried)
    .map(([field]) => field);
}

/** Chips and lines are added. Of two single values, the merge's choice stands unless it is older. */
function valueAfter(field: string, source: Mergeable, target: Mergeable): unknown {
  const [late, held] = [fieldOf(source, field), fieldOf(target, field)];
  const isNewest = late.stamp > held.stamp && late.stamp > fieldOf(source, 'mergedInto').stamp;
  const replaces = !isBlank(late.value) && (isNewest || isBlank(held.value));
  return withAdditions(field, held.value, late.value) ?? (replaces ? late.value : held.value);
}

function carryOver(book: Book, kind: MergeKind, source: Mergeable, target: Mergeable): Edit[] {
  const news = lateFields(source)
    .map((field) => [field, valueAfter(field, source, target)] as const)
    .filter(([field, value]) => !sameValue(value, fieldOf(target, field).value));
  // Only the user may trim, so a pair that no longer fits in one record is two again.
  if (checkRecord(kind, { ...target, ...Object.fromEntries(news) }).problem)
    return restoreEdits(book, kind, source.id);

  return [
    ...news.map(([field, value]) => ({
      kind,
      id: target.id,
      patch: { [field]: value },
      at: Date.parse(fieldOf(source, field).stamp),
    })),
    { kind, id: source.id, patch: { carried: stampsToCarry(kind, source) }, at: 0 },
  ];
}

/** The edits for one merged record that has changed since, or none if there is no such record. */
export function nextLateEdits(book: Book): Edit[] {
  for (const kind of ['friends', 'shops'] as const) {
    const table: ReadonlyMap<string, Mergeable> = book.tables.records[kind];
    for (const source of table.values()) {
      if (!source.mergedInto || lateFields(source).length === 0) continue;
      const target = livingHome(table, source.id);
      if (target && target !== source) return carryOver(book, kind, source, target);
    }
  }
  return [];
}
