import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/ui';
import { space } from '../../../theme';

interface Props {
  chips: readonly string[];
  kept: readonly string[];
  onChange(kept: string[]): void;
}

/** A chip that is left out stays in its place, so that another tap takes it back. */
export default function ChipTrimmer({ chips, kept, onChange }: Props): ReactElement {
  const toggle = (chip: string): void =>
    onChange(chips.filter((other) => kept.includes(other) !== (other === chip)));
  return (
    <View style={styles.chips}>
      {chips.map((chip) =>
        kept.includes(chip) ? (
          <Chip key={chip} title={chip} tint="accent" onRemove={() => toggle(chip)} />
        ) : (
          <Chip key={chip} title={chip} onAdd={() => toggle(chip)} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
