import { useEffect, useState } from 'react';
import { useServices } from '../context/AppContext';

const MINUTE_MS = 60_000;

/** The phone's time, read again every so often, for words such as "2 min ago". */
export function useNow(everyMs = MINUTE_MS): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.after(everyMs, () => setNow(clock.now())), [clock, everyMs, now]);
  return now;
}
