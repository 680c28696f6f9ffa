import type { ChipTrait } from '../../domain/fields';
import type { Tint } from '../theme';

export const CHIP_TINTS: Record<ChipTrait, Tint> = {
  drinks: 'accent',
  hobbies: 'neutral',
  keywords: 'neutral',
};
