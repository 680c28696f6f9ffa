import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities, sizes } from '../../../theme';
import type { PressHandler } from './action';
import { usePress } from './usePress';

interface Props extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: PressHandler;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
  children: ReactNode | ((busy: boolean) => ReactNode);
}

/** What every control is built on: a thumb-sized target that shows its press and runs it once. */
export default function Touchable({
  onPress,
  busy = false,
  disabled,
  style,
  pressedStyle = styles.pressed,
  children,
  ...rest
}: Props): ReactElement {
  const { press, running } = usePress(onPress);
  return (
    <Pressable
      role="button"
      aria-busy={busy || running}
      disabled={disabled || busy}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
      {...rest}
    >
      {typeof children === 'function' ? children(busy || running) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
