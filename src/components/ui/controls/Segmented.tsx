import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, sizes, space, tones } from '../../../theme';
import Text from '../text/Text';
import Touchable from './Touchable';

interface Props<T> {
  label: string;
  options: readonly { value: T; title: string }[];
  value: T;
  /** Sizes each segment to its title, instead of filling the width. */
  compact?: boolean;
  onChange(value: T): unknown;
}

export default function Segmented<T>({
  label,
  options,
  value,
  compact,
  onChange,
}: Props<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.title}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !compact && styles.grow,
              options.length > 2 && styles.tight,
              selected && styles.selected,
            ]}
          >
            <Text preset="label" tone={selected ? 'onAccent' : 'secondary'} centered>
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: space.xs },
  segment: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: corners.small,
  },
  grow: { flexGrow: 1 },
  tight: { paddingHorizontal: space.sm },
  selected: { backgroundColor: tones.accent, borderColor: tones.accent },
});
