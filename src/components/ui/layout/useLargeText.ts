import { useWindowDimensions } from 'react-native';

const LARGE_SCALE = 1.5;

/** Whether the phone's text is so large that what stands side by side should stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_SCALE;
}
