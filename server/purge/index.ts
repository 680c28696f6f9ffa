import { Mutex } from 'async-mutex';
import { millisecondsInHour } from 'date-fns/constants';
import type { Services } from '../context';
import { purgeDeletedContents } from './deletedContents';
import { deleteExpiredRows } from './expiredRows';

type Purger = Pick<Services, 'db' | 'clock' | 'log'>;

export async function purgeOnce(purger: Purger, stop?: AbortSignal): Promise<void> {
  await deleteExpiredRows(purger.db, new Date(purger.clock.now()));
  await purgeDeletedContents(purger, stop);
}

/** Purges now and every hour. Every instance may do so. Gives the function that stops it. */
export function startPurging(purger: Purger): () => Promise<void> {
  const stopping = new AbortController();
  const round = new Mutex();
  const run = (): void => {
    if (round.isLocked()) return;
    round
      .runExclusive(() => purgeOnce(purger, stopping.signal))
      .catch((err: unknown) => purger.log.error({ err }, 'purge failed'));
  };
  run();
  const timer = setInterval(run, millisecondsInHour);
  return () => {
    clearInterval(timer);
    stopping.abort();
    return round.waitForUnlock();
  };
}
