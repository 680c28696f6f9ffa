import { useRef } from 'react';
import { useServices } from '../context/AppContext';

export const DOUBLE_TAP_MS = 500;

/** For a control that its own tap turns into another: the second half of a double tap does nothing. */
export function useSingleTap(): (onPress: () => unknown) => unknown {
  const { clock } = useServices();
  const resting = useRef(false);
  return (onPress) => {
    if (resting.current) return undefined;
    resting.current = true;
    clock.after(DOUBLE_TAP_MS, () => (resting.current = false));
    return onPress();
  };
}
