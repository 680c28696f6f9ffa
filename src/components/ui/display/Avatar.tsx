import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, shadows, sizes, tones } from '../../../theme';
import Text from '../text/Text';

const initialPresets = { small: 'lead', medium: 'name', large: 'initial' } as const;

interface Props {
  name: string;
  size?: keyof typeof sizes.avatar;
}

export default function Avatar({ name, size = 'small' }: Props): ReactElement {
  const [initial = '?'] = name.trim().normalize('NFKC');
  const side = sizes.avatar[size];
  return (
    <View
      aria-hidden
      style={[styles.avatar, size === 'large' && styles.lit, { width: side, height: side }]}
    >
      <Text preset={initialPresets[size]} tone="accent" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: corners.round,
  },
  lit: { borderWidth: 2 * sizes.border, borderColor: tones.accent, boxShadow: shadows.halo },
});
