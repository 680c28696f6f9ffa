import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { fateOf } from '../../domain/alive';
import {
  readHiddenMemos,
  rewriteHiddenMemos,
  hiddenMemoSchema,
  type HiddenMemo,
} from '../../domain/hiddenMemo';
import { joinMemos } from '../../domain/merge';
import { isPurged } from '../../domain/purge';
import { cleanText } from '../../domain/text';
import type { Notebook } from './notebook';
import type { Watchable } from './storage/document';
import type { Shelf } from './storage/shelf';

export const HIDDEN_MEMOS = 'hiddenMemos';

/** The only holder of hidden memos. It is given no way to reach the API. */
export interface HiddenMemos extends Watchable<{ memos: readonly HiddenMemo[] }> {
  /** The memo of a friend, shop or staff member, joined with those of records merged into it. */
  read(recordId: string): string;
  write(recordId: string, text: string): Promise<void>;
  /** Stores the memos that `plan` makes of the ones held. */
  change(plan: (held: ReadonlyMap<string, HiddenMemo>) => HiddenMemo[]): Promise<void>;
  /** Erases the memos of records that are past restoring. */
  sweep(): Promise<void>;
}

export async function openHiddenMemos(shelf: Shelf, notebook: Notebook): Promise<HiddenMemos> {
  const lock = new Mutex();
  const stored = await shelf.collection({
    name: HIDDEN_MEMOS,
    schema: hiddenMemoSchema,
    bucketSize: 32,
    idOf: ({ id }) => id,
    combine: (earlier, later) => ({ ...later, text: joinMemos([earlier.text, later.text]) }),
  });
  const snapshot = (): { memos: readonly HiddenMemo[] } => ({ memos: [...stored.items.values()] });
  const { setState, ...state } = createStore(snapshot);

  function memosOf(recordId: string): HiddenMemo[] {
    const ids = [recordId, ...notebook.getState().book.tables.sourcesOf(recordId)];
    return ids.flatMap((id) => stored.items.get(id) ?? []);
  }

  function isPastRestoring(id: string): boolean {
    const { friends, shops, staff } = notebook.getState().book.tables.records;
    const record = (fateOf(friends, id) ?? fateOf(shops, id))?.home ?? staff.get(id);
    return record !== undefined && isPurged(record);
  }

  const change: HiddenMemos['change'] = (plan) =>
    lock.runExclusive(() => stored.put(plan(stored.items), () => setState(snapshot())));

  return {
    ...state,
    change,
    read: (recordId) => readHiddenMemos(memosOf(recordId)),
    write: (recordId, typed) =>
      change(() => {
        const memos = memosOf(recordId);
        const text = cleanText(typed);
        return text === readHiddenMemos(memos) ? [] : [rewriteHiddenMemos(recordId, memos, text)];
      }),
    sweep: () =>
      lock.runExclusive(async () => {
        const gone = [...stored.items.keys()].filter(isPastRestoring);
        if (gone.length === 0) return;
        await stored.remove(gone);
        setState(snapshot());
      }),
  };
}
