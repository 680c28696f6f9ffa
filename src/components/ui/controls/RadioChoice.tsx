import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, surfaces, tints, tones } from '../../../theme';
import Icon from '../text/Icon';
import Text from '../text/Text';
import type { PressHandler } from './action';
import Touchable from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  selected: boolean;
  onPress: PressHandler;
}

export default function RadioChoice({ title, subtitle, selected, onPress }: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.choice, selected && styles.selected]}
    >
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        tone={selected ? 'accent' : 'faint'}
      />
      <View style={styles.words}>
        <Text>{title}</Text>
        {subtitle ? (
          <Text preset="small" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    ...surfaces.control,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  selected: { ...tints.accent.surface, borderColor: tones.accent },
  words: { flex: 1 },
});
