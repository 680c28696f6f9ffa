import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { failureKind, type FailureKind } from '../api/failure';
import type { Cancel, Clock } from '../device/clock';
import type { Watchable } from './storage/document';
import { StorageFailure } from './storage/failures';

const AFTER_EDIT_MS = 1000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

export type SyncFailure = FailureKind | 'storage';

export interface SyncState {
  running: boolean;
  /** Why the last run fell short, if it did. It is tried again by itself. */
  failure?: SyncFailure;
}

export interface SyncStep {
  run(): Promise<void>;
  /** Whether it has something to send. After an edit, only such steps run. */
  hasUnsent?(): boolean;
}

/** Decides when the phone talks to the server, one run at a time. */
export interface Sync extends Watchable<SyncState> {
  /** Runs every step. Never rejects: it resolves with the failure, if there was one. */
  now(): Promise<SyncFailure | undefined>;
  /** Sends what is unsent, shortly. */
  soon(): void;
}

function syncFailureOf(error: unknown): SyncFailure {
  return error instanceof StorageFailure ? 'storage' : (failureKind(error) ?? 'server');
}

export function createSync(
  steps: () => readonly SyncStep[],
  clock: Clock,
  closed: AbortSignal,
): Sync {
  const lock = new Mutex();
  const { setState, ...state } = createStore<SyncState>(() => ({ running: false }));
  let waiting: Promise<SyncFailure | undefined> | undefined;
  let everything = false;
  let retryMs = FIRST_RETRY_MS;
  let cancelTimer: Cancel | undefined;
  closed.addEventListener('abort', () => cancelTimer?.());

  function runAfter(delayMs: number): void {
    cancelTimer?.();
    if (!closed.aborted) cancelTimer = clock.after(delayMs, request);
  }

  async function run(): Promise<SyncFailure | undefined> {
    const all = everything;
    waiting = undefined;
    everything = false;
    let failure: SyncFailure | undefined;
    for (const step of steps()) {
      if (!all && !step.hasUnsent?.()) continue;
      setState({ running: true });
      const stepFailure = await step.run().then(() => undefined, syncFailureOf);
      failure ??= stepFailure;
      if (stepFailure === 'offline') break;
    }
    setState({ running: false, failure });
    if (failure) {
      everything = true;
      runAfter(retryMs);
    }
    retryMs = failure ? Math.min(retryMs * 2, LONGEST_RETRY_MS) : FIRST_RETRY_MS;
    return failure;
  }

  /** A run under way may have missed the cause, so another follows; later callers share that one. */
  function request(): Promise<SyncFailure | undefined> {
    return (waiting ??= lock.runExclusive(run));
  }

  return {
    ...state,
    now() {
      everything = true;
      return request();
    },
    soon: () => runAfter(AFTER_EDIT_MS),
  };
}
