import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space, tones } from '../../../theme';
import ListRow, { type ListRowProps } from '../display/ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'clipped' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): unknown;
}

/** The whole row is the switch, so a tap anywhere on it counts. */
export default function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: space.giant,
    padding: space.xs / 2,
    borderRadius: corners.round,
    backgroundColor: colors.strongBorder,
  },
  on: { alignItems: 'flex-end', backgroundColor: tones.accent },
  thumb: {
    width: space.xxl,
    height: space.xxl,
    borderRadius: corners.round,
    backgroundColor: colors.white,
  },
});
