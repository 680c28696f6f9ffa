import type { WireReply } from '../support/phone';
import type { NetworkFault } from './history';

type Deliver = () => Promise<WireReply>;

/**
 * One phone's connection. A history runs one operation at a time so that it is deterministic: each
 * either completes, or stalls until a later step runs its entry in `pendingDeliveries`.
 */
export function createFaultyNetwork() {
  const pendingDeliveries: (() => Promise<unknown>)[] = [];
  let faults: (NetworkFault | undefined)[] = [];
  let operation: Promise<unknown> | undefined;
  let onStall = () => {};

  const waitUntilDoneOrStalled = () =>
    Promise.race([operation, new Promise<void>((resolve) => (onStall = resolve))]);

  /** Suspends the operation's remaining faults too, so that a sign-in meanwhile can't consume them. */
  function stallOperation() {
    const remainingFaults = faults;
    faults = [];
    return new Promise<void>((resume) => {
      pendingDeliveries.push(() => {
        faults = remainingFaults;
        resume();
        return waitUntilDoneOrStalled();
      });
      onStall();
    });
  }

  return {
    pendingDeliveries,
    get isStalled() {
      return operation !== undefined;
    },

    /** Applies `plannedFaults` to the operation's requests in order. Resolves when it ends or stalls. */
    runOperation(
      start: () => Promise<unknown>,
      plannedFaults: readonly (NetworkFault | undefined)[],
    ) {
      faults = [...plannedFaults];
      operation = start().finally(() => {
        operation = undefined;
        faults = [];
      });
      return waitUntilDoneOrStalled();
    },

    async sendRequest(deliver: Deliver): Promise<WireReply> {
      const fault = faults.shift();
      if (fault === 'late' || fault === 'repeated') pendingDeliveries.push(deliver);
      if (fault === 'late' || fault === 'dropped') throw new Error(`Timeout (fault: ${fault})`);
      if (fault === 'requestHeld') await stallOperation();
      const reply = await deliver();
      if (fault === 'replyLost') throw new Error(`Timeout (fault: ${fault})`);
      if (fault === 'replyHeld') await stallOperation();
      return reply;
    },
  };
}
