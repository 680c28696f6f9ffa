import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { colors, corners, shadows, sizes, space, tints, tones, type Tone } from '../../../theme';
import Icon from '../text/Icon';
import Text from '../text/Text';
import Verbatim from '../text/Verbatim';
import type { Action } from './action';
import Touchable from './Touchable';

const variants = {
  primary: {
    surface: { backgroundColor: tones.accent, borderColor: tones.accent, boxShadow: shadows.glow },
    tone: 'onAccent',
  },
  secondary: {
    surface: { backgroundColor: colors.card, borderColor: colors.strongBorder },
    tone: 'main',
  },
  quiet: { surface: { borderColor: 'transparent' }, tone: 'secondary' },
  tinted: tints.accent,
  good: tints.good,
  danger: tints.danger,
} satisfies Record<string, { surface: ViewStyle; tone: Tone }>;
export type ButtonVariant = keyof typeof variants;

interface Props extends Action {
  variant?: ButtonVariant;
  /** For the end of a row: narrow, and not in capitals. */
  compact?: boolean;
  /** The part of `title` that the user typed, which is never put in capitals. */
  userText?: string;
  busy?: boolean;
  disabled?: boolean;
}

export default function Button({
  title,
  icon,
  label = title,
  variant = 'primary',
  compact,
  userText,
  ...rest
}: Props): ReactElement {
  const { surface, tone } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, compact && styles.compact, surface]}
      {...rest}
    >
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator aria-hidden color={tones[tone]} />
          ) : (
            icon && <Icon name={icon} size={compact ? 'small' : 'medium'} tone={tone} />
          )}
          <Text preset={compact ? 'smallStrong' : 'heading'} tone={tone} centered numberOfLines={3}>
            <Verbatim text={title} part={userText} />
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: sizes.border,
    borderRadius: corners.control,
  },
  compact: {
    gap: space.xs,
    minHeight: sizes.target,
    paddingVertical: space.xs,
    borderRadius: corners.small,
  },
});
