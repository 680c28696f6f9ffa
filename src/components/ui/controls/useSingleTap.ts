import { useRef } from 'react';
import { useKit } from '../KitContext';

export const DOUBLE_TAP_MS = 500;

/** For a control that its own tap turns into another: the second half of a double tap does nothing. */
export function useSingleTap(): (onPress: () => unknown) => unknown {
  const { clock } = useKit();
  const resting = useRef(false);
  return (onPress) => {
    if (resting.current) return undefined;
    resting.current = true;
    clock.after(DOUBLE_TAP_MS, () => (resting.current = false));
    return onPress();
  };
}
