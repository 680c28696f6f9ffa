import type { IconName } from '../text/Icon';

/** While a promise that it returns is pending, further taps are ignored. A failure is toasted. */
export type PressHandler = () => unknown;

export interface Action {
  title: string;
  icon?: IconName;
  /** What a screen reader says, where the title alone is too short: "Add staff" for "Add". */
  label?: string;
  onPress: PressHandler;
}
