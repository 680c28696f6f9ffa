import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space, tones } from '../../../theme';
import Touchable from '../controls/Touchable';
import Text from '../text/Text';
import Field from './Field';

const MAX_TEXT_SCALE = 1.4;

interface Props {
  label: string;
  count: number;
  columns: number;
  value: number | undefined;
  titleOf?(value: number): string;
  onChange(value: number): void;
}

/** One of the numbers from 1 to `count`, each a single tap away. */
export default function NumberGrid({
  label,
  count,
  columns,
  value,
  titleOf = String,
  onChange,
}: Props): ReactElement {
  const numbers = Array.from({ length: count }, (_, index) => index + 1);
  // Rounded down, so that a full line never comes to more than the whole.
  const width = `${Math.floor(10_000 / columns) / 100}%` as const;
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {numbers.map((number) => (
          <Touchable
            key={number}
            role="radio"
            aria-checked={number === value}
            onPress={() => onChange(number)}
            style={[styles.cell, number === value && styles.selected, { width }]}
          >
            <Text
              preset="strong"
              tone={number === value ? 'onAccent' : 'main'}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {titleOf(number)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Reaches into the margins, so that seven thumb-sized cells fit the narrowest phone.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.md },
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.small },
  selected: { backgroundColor: tones.accent },
});
