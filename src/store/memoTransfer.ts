import { takeHiddenMemo } from '../../domain/hiddenMemo';
import { sealMemos, unsealMemos, type UnsealProblem } from '../../domain/memoTransfer';
import type { Services } from '../services';
import type { HiddenMemos } from './hiddenMemos';

export type PasteOutcome = { added: number } | { problem: UnsealProblem | 'otherAccount' };

/** Carries hidden memos to another phone by the clipboard. Like them, it can't reach the API. */
export interface MemoTransfer {
  /** Puts the memos on the clipboard, sealed, and gives the key. */
  copy(): Promise<string>;
  /** Takes in the sealed memos on the clipboard, and counts those that were news to this phone. */
  paste(typedKey: string): Promise<PasteOutcome>;
}

export function createMemoTransfer(
  { system, random }: Pick<Services, 'system' | 'random'>,
  userId: string,
  hiddenMemos: HiddenMemos,
): MemoTransfer {
  return {
    async copy() {
      const memos = [...hiddenMemos.getState().memos];
      const { text, key } = sealMemos({ userId, memos }, random.bytes);
      await system.copy(text);
      return key;
    },

    async paste(typedKey) {
      const opened = unsealMemos(await system.paste(), typedKey);
      if ('problem' in opened) return opened;
      if (opened.parcel.userId !== userId) return { problem: 'otherAccount' };

      let added = 0;
      await hiddenMemos.change((held) => {
        const taken = opened.parcel.memos.flatMap(
          (memo) => takeHiddenMemo(memo, held.get(memo.id)) ?? [],
        );
        added = taken.filter(({ id, text }) => text !== (held.get(id)?.text ?? '')).length;
        return taken;
      });
      return { added };
    },
  };
}
