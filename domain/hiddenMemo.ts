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

/** A cleared memo stays as a blank, for its revision. */
export function countWritten(memos: readonly HiddenMemo[]): number {
  return memos.filter(({ text }) => text).length;
}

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

/** What to store for a memo from another phone, if anything. Neither phone's words are lost. */
export function takeHiddenMemo(theirs: HiddenMemo, ours?: HiddenMemo): HiddenMemo | undefined {
  if (!ours) return theirs;
  const texts = [ours.text, theirs.text];
  const text =
    texts.find((whole) => texts.every((part) => whole.includes(part))) ?? joinMemos(texts);
  // A text that differs from theirs needs a later revision, or a memo of theirs could absorb it.
  if (text === ours.text && (text === theirs.text || ours.revision > theirs.revision))
    return undefined;
  return {
    id: ours.id,
    text,
    revision: Math.max(ours.revision, theirs.revision) + 1,
    absorbs: { ...theirs.absorbs, ...ours.absorbs },
  };
}
