/** Runs beside `source`, `skew` milliseconds off. Its timers fire only when it is advanced. */
export function createPhoneClock(source: () => number, skew = 0) {
  const timers = new Set<{ dueIn: number; run: () => unknown }>();
  return {
    now: () => source() + skew,
    after(dueIn: number, run: () => unknown) {
      const timer = { dueIn, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Resolves when the timers that came due have done their work. */
    async advance(ms: number) {
      skew += ms;
      const due = [...timers].filter((timer) => (timer.dueIn -= ms) <= 0);
      for (const timer of due) if (timers.delete(timer)) await timer.run();
    },
  };
}
