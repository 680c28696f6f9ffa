import type { Tint } from '../../../theme';
import type { IconName } from '../text/Icon';

/** A message's kind is never told by colour alone. */
export const tintIcons: Record<Tint, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};
