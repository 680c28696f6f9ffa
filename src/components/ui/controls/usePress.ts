import { useRef, useState } from 'react';
import { useFailureToast } from '../overlays/useToast';
import type { PressHandler } from './action';

interface Press {
  press(): Promise<void>;
  running: boolean;
}

export function usePress(onPress: PressHandler): Press {
  const showFailure = useFailureToast();
  // A second tap can arrive before the render that shows the first.
  const locked = useRef(false);
  const [running, setRunning] = useState(false);

  async function press(): Promise<void> {
    if (locked.current) return;
    locked.current = true;
    try {
      const result = onPress();
      if (result instanceof Promise) {
        setRunning(true);
        await result;
      }
    } catch (error) {
      showFailure(error);
    } finally {
      locked.current = false;
      setRunning(false);
    }
  }

  return { press, running };
}
