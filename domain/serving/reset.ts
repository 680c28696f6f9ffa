import type { SyncReply } from '../wire/sync';

/** The answer to an unknown cursor: nothing was applied, and the phone is to start over. */
export function resetReply(now: number): SyncReply {
  return {
    cursor: null,
    changes: {},
    more: false,
    reset: true,
    rejected: [],
    serverTime: new Date(now).toISOString(),
  };
}
