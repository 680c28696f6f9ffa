import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, corners, shadows, sizes, tones } from '../../../theme';
import Icon, { type IconName } from '../text/Icon';
import type { PressHandler } from './action';
import Touchable from './Touchable';

const iconTones = { framed: 'main', primary: 'onAccent', bare: 'faint' } as const;

interface Props {
  icon: IconName;
  label: string;
  variant?: keyof typeof iconTones;
  busy?: boolean;
  disabled?: boolean;
  onPress: PressHandler;
}

export default function IconButton({
  icon,
  label,
  variant = 'framed',
  ...rest
}: Props): ReactElement {
  const tone = iconTones[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant]]} {...rest}>
      {(busy) =>
        busy ? (
          <ActivityIndicator aria-hidden color={tones[tone]} />
        ) : (
          <Icon name={icon} tone={tone} />
        )
      }
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.small,
  },
  framed: { backgroundColor: colors.glass, borderWidth: sizes.border, borderColor: colors.border },
  primary: { backgroundColor: tones.accent, boxShadow: shadows.glow },
  bare: {},
});
