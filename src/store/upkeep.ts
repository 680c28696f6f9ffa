import { prepareDuplicates } from '../../domain/duplicates';
import type { Clock } from '../device/clock';
import type { Account, StoreServices } from './account';

/** Few enough steps that a tap never waits for a slice to end. */
const STEPS_PER_SLICE = 50;

function runInSlices(steps: Iterator<unknown>, clock: Clock, closed: AbortSignal): void {
  for (let step = 0; step < STEPS_PER_SLICE; step++)
    if (closed.aborted || steps.next().done) return;
  clock.after(0, () => runInSlices(steps, clock, closed));
}

/** Starts what a signed-in account does by itself, for as long as it is open. */
export async function startUpkeep(
  { notebook, sync, tonight, closed }: Account,
  { signals, clock }: StoreServices,
): Promise<void> {
  await notebook.complete();
  if (closed.aborted) return;

  function prepare(): void {
    runInSlices(notebook.prepareViews(), clock, closed);
    runInSlices(prepareDuplicates(notebook.getState().book), clock, closed);
  }

  async function catchUp(): Promise<void> {
    tonight.watchClock();
    await sync.now();
    prepare();
  }

  for (const listen of [signals.onConnection, signals.onForeground]) {
    closed.addEventListener(
      'abort',
      listen((regained) => regained && void catchUp()),
    );
  }
  prepare();
  await catchUp();
}
