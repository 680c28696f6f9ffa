import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { sizes, tones, type Tone } from '../../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof sizes.icon;
  tone?: Tone;
  /** Only for an icon that says something no text beside it does. */
  label?: string;
}

export default function Icon({ name, size = 'medium', tone = 'main', label }: Props): ReactElement {
  return (
    <Ionicons
      name={name}
      size={sizes.icon[size]}
      color={tones[tone]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
