import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, sizes, space, type Tone } from '../../../theme';
import Text from '../text/Text';

interface Props {
  label: string;
  value: string;
  /** Small, beneath the figure. */
  note?: string;
  tone?: Tone;
}

export default function StatBox({ label, value, note, tone }: Props): ReactElement {
  return (
    <View accessible style={styles.box}>
      <Text preset="label" tone="secondary" centered>
        {label}
      </Text>
      <Text preset="figure" tone={tone} centered>
        {value}
      </Text>
      {note ? (
        <Text preset="caption" tone="faint" centered>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: space.xs,
    paddingTop: space.sm,
    borderWidth: sizes.border,
    borderColor: colors.strongBorder,
    borderRadius: corners.small,
  },
});
