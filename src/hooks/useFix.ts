import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../context/AppContext';
import { locate, type Fix } from '../store/locate';

/** Where the phone is. It looks again whenever the user comes back, since they may have moved on. */
export function useFix(): [fix: Fix, lookAgain: () => Promise<Fix>] {
  const services = useServices();
  const [fix, setFix] = useState<Fix>({ status: 'asking' });
  const attempts = useRef(0);
  const denied = useRef(false);

  const look = useCallback(() => {
    const attempt = ++attempts.current;
    return locate(services, (step) => {
      if (attempt !== attempts.current) return;
      denied.current = step.status === 'denied';
      setFix(step);
    });
  }, [services]);

  useFocusEffect(
    useCallback(() => {
      // Android would put the question again to someone who has just said no.
      if (!denied.current) void look();
      return services.signals.onForeground((returned) => returned && void look());
    }, [services, look]),
  );

  return [fix, look];
}
