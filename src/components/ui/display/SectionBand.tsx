import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../../theme';
import Text from '../text/Text';

interface Props {
  title: string;
  note?: string;
}

export default function SectionBand({ title, note }: Props): ReactElement {
  return (
    <View style={styles.band}>
      <Text
        role="heading"
        aria-level={2}
        preset="smallStrong"
        tone="accent"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {note ? (
        <Text preset="caption" tone="faint">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.band,
    paddingHorizontal: space.lg,
    backgroundColor: colors.band,
  },
  title: { flex: 1 },
});
