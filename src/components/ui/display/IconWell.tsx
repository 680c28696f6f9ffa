import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, sizes, tints, type Tint } from '../../../theme';
import Icon, { type IconName } from '../text/Icon';

interface Props {
  icon: IconName;
  size?: keyof typeof sizes.well;
  tint?: Tint;
}

export default function IconWell({ icon, size = 'medium', tint = 'accent' }: Props): ReactElement {
  const side = sizes.well[size];
  return (
    <View style={[styles.well, tints[tint].surface, { width: side, height: side }]}>
      <Icon name={icon} size={size} tone={tint === 'neutral' ? 'secondary' : tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderRadius: corners.control,
  },
});
