import type { Position } from '../../domain/geo';
import type { Services } from '../services';

const SLOW_FIX_MS = 5_000;
export const MISSING_FIX_MS = 20_000;

export interface Fix {
  status: 'asking' | 'locating' | 'slow' | 'found' | 'missing' | 'approximate' | 'denied';
  /** Good enough to say what is nearby, and to be saved with a shop. */
  position?: Position;
  /** Good only for putting this town's namesakes before those elsewhere. */
  roughly?: Position;
}

export function isAwaited(status: Fix['status']): boolean {
  return status === 'asking' || status === 'locating' || status === 'slow';
}

/**
 * Finds where the phone is, reporting each step: a recent fix at once, then a fresh one. It resolves
 * with the best there is once waiting longer is no use. A fix that comes after that is still reported.
 */
export async function locate(
  { locator, clock }: Pick<Services, 'locator' | 'clock'>,
  onStep?: (fix: Fix) => void,
): Promise<Fix> {
  function report(fix: Fix): Fix {
    onStep?.(fix);
    return fix;
  }

  const access = await locator.requestAccess().catch(() => undefined);
  if (!access) return report({ status: 'missing' });
  if (access === 'denied') return report({ status: 'denied' });

  const recent = await locator.recent();
  const fresh = locator.current().catch(() => recent);
  if (access === 'approximate') {
    void fresh.then((roughly) => report({ status: 'approximate', roughly }));
    return report({ status: 'approximate', roughly: recent });
  }

  const best = (position: Position | undefined, otherwise: Fix['status']): Fix =>
    report(position ? { status: 'found', position } : { status: otherwise });
  best(recent, 'locating');
  return new Promise((resolve) => {
    const timers = [
      clock.after(SLOW_FIX_MS, () => best(recent, 'slow')),
      clock.after(MISSING_FIX_MS, () => resolve(best(recent, 'missing'))),
    ];
    void fresh.then((position) => {
      timers.forEach((cancel) => cancel());
      resolve(best(position, 'missing'));
    });
  });
}
