import type { Cancel } from '../device/clock';
import type { Account, StoreServices } from './account';

/** Asks who is linked, now and then at intervals while the app is in front. There is no push. */
export function watchLinks(
  { links, sync }: Account,
  { clock, signals }: StoreServices,
  everyMs: number,
): Cancel {
  let watching = true;
  let inFront = true;
  let cancelTimer: Cancel | undefined;
  const stopListening = signals.onForeground((now) => (inFront = now));

  async function ask(): Promise<void> {
    // With no signal there is nothing to tell: the next round asks again.
    const news = inFront && (await links.poll().catch(() => false));
    if (news) await sync.now();
    if (watching) cancelTimer = clock.after(everyMs, ask);
  }

  void ask();
  return () => {
    watching = false;
    cancelTimer?.();
    stopListening();
  };
}
