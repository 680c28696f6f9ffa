import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space, surfaces, tones } from '../../../theme';
import Icon, { type IconName } from '../text/Icon';

interface Props {
  icon?: IconName;
  focused?: boolean;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The box around an input. */
export default function Frame({ icon, focused, invalid, style, children }: Props): ReactElement {
  return (
    <View style={[styles.frame, style, focused && styles.focused, invalid && styles.invalid]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} tone={focused ? 'accent' : 'faint'} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...surfaces.control, flexDirection: 'row', alignItems: 'center' },
  icon: { marginLeft: space.md, marginRight: -space.xs },
  focused: { borderColor: tones.accent },
  invalid: { borderColor: tones.danger },
});
