import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, sizes, space, tints, type Tint } from '../../../theme';
import Text from '../text/Text';

interface Props {
  title: string;
  tint?: Tint;
}

export default function Badge({ title, tint = 'good' }: Props): ReactElement {
  const { surface, tone } = tints[tint];
  return (
    <View style={[styles.badge, surface]}>
      <Text preset="badge" tone={tone} numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.xs, borderWidth: sizes.border, borderRadius: corners.chip },
});
