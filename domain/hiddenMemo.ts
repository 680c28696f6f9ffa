import { z } from 'zod';
import { joinMemos } from './merge';

/** Kept beside the record with the same id, on the phone only. No wire shape has room for one. */
export const hiddenMemoSchema = z.object({
  id: z.string(),
  text: z.string(),
  revision: z.int(),
  /** The revisions of merged-in records' memos that `text` replaces. They stay, for a restore. */
  absorbs: z.record(z.string(), z.int()),
});
export type HiddenMemo = z.infer<typeof hiddenMemoSchema>;

/** One text from the memos of a record and of those merged into it. */
export function readHiddenMemos(memos: readonly HiddenMemo[]): string {
  const current = memos.filter(
    ({ id, revision }) => !memos.some(({ absorbs }) => absorbs[id] === revision),
  );
  return joinMemos(current.map(({ text }) => text));
}

/** The memo of record `id` after the user has rewritten what `memos` read as. */
export function rewriteHiddenMemos(
  id: string,
  memos: readonly HiddenMemo[],
  text: string,
): HiddenMemo {
  const { [id]: revision = 0, ...absorbs } = Object.fromEntries(
    memos.map((memo) => [memo.id, memo.revision]),
  );
  return { id, text, revision: revision + 1, absorbs };
}
