import fc from 'fast-check';
import { histories, type Action, type History } from './history';
import { play } from './play';
import { requirePromisesKept } from './promises';
import { createWorld, startBackend, type Backend } from './world';

/** Reports a deadlock as a failure. A history normally takes under a second. */
const HISTORY_TIMEOUT_MS = 60_000;

/** Phones 0 and 1 start on one account with a few records in common, so that their edits collide. */
const OPENING: [phone: number, Action][] = [
  [0, 'addShop'],
  [0, 'addShop'],
  [0, 'addFriend'],
  [0, 'addFriend'],
  [0, 'addFriend'],
  [0, 'meet'],
  [0, 'meet'],
  [0, 'hiddenMemo'],
  [0, 'sync'],
  [1, 'sync'],
];

async function live(backend: Backend, { skews, steps }: History) {
  // Time moves only between steps, so that a history replays exactly.
  let time = Date.parse('2027-01-07T12:00:00Z');
  backend.clock.now = () => time;
  const world = await createWorld(backend, skews);
  for (const [index, account] of [0, 0, 1].entries()) await world.handsets[index].signIn(account);

  const opening = OPENING.map(([phone, action], seed) => ({
    phone,
    action,
    seed,
    afterMs: 0,
    networkFaults: [],
    killAfterWrites: undefined,
  }));
  for (const [index, step] of [...opening, ...steps].entries()) {
    time += step.afterMs;
    await play(world, step, `w${index}.`);
  }
  await requirePromisesKept(world);
}

interface Options {
  count: number;
  seed: number;
  /** Whether to search for the shortest history that shows a fault. */
  shrink?: boolean;
  onHistory?(history: History): void;
}

/** Plays random histories on the real stores and server. Rejects with one that breaks a promise. */
export async function simulate({ count, seed, shrink = true, onHistory }: Options) {
  const backend = await startBackend();
  const property = fc.asyncProperty(histories, (history) =>
    live(backend, history).then(() => onHistory?.(history)),
  );
  try {
    await fc.assert(property, {
      numRuns: count,
      seed,
      timeout: HISTORY_TIMEOUT_MS,
      endOnFailure: !shrink,
      includeErrorInReport: true,
    });
  } finally {
    await backend.close();
  }
}
