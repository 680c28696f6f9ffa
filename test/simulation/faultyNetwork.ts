import type { WireReply } from '../support/phone';
import type { Mishap } from './history';

type Deliver = () => Promise<WireReply>;

export type FaultyNetwork = ReturnType<typeof createFaultyNetwork>;

/**
 * One phone's connection. Only one thing runs at a time in a history, so that it replays exactly:
 * a call either ends, or stalls on something held back until a later step lets that through.
 */
export function createFaultyNetwork() {
  const heldBack: (() => Promise<unknown>)[] = [];
  let mishaps: (Mishap | undefined)[] = [];
  let call: Promise<unknown> | undefined;
  let onStall = () => {};

  const untilQuiet = () =>
    Promise.race([call, new Promise<void>((resolve) => (onStall = resolve))]);

  function stall() {
    return new Promise<void>((resume) => {
      heldBack.push(() => {
        resume();
        return untilQuiet();
      });
      onStall();
    });
  }

  return {
    heldBack,
    get stalled() {
      return call !== undefined;
    },

    /** Resolves when `work` has ended or stalled. */
    run(work: () => Promise<unknown>, planned: readonly (Mishap | undefined)[]) {
      mishaps = [...planned];
      call = work().finally(() => {
        call = undefined;
        mishaps = [];
      });
      return untilQuiet();
    },

    async carry(deliver: Deliver): Promise<WireReply> {
      const mishap = mishaps.shift();
      if (mishap === 'late' || mishap === 'repeated') heldBack.push(deliver);
      if (mishap === 'late' || mishap === 'dropped') throw new Error('Timed out');
      if (mishap === 'requestHeld') await stall();
      const reply = await deliver();
      if (mishap === 'replyLost') throw new Error('Timed out');
      if (mishap === 'replyHeld') await stall();
      return reply;
    },
  };
}
