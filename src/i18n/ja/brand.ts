import type { Strings } from '../en';

export const brand: Strings['brand'] = {
  name: 'なじみ',
  tagline: '顔なじみを、もう忘れない',
};
