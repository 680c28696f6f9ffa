import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../context/LanguageContext';
import { corners, sizes, space, tints, type Tint } from '../../../theme';
import Touchable from '../controls/Touchable';
import Icon from '../text/Icon';
import Text from '../text/Text';

interface Props {
  title: string;
  tint?: Tint;
  /** Give one of the two at most: a tap anywhere on the chip does it. */
  onAdd?(): void;
  onRemove?(): void;
}

export default function Chip({ title, tint = 'neutral', onAdd, onRemove }: Props): ReactElement {
  const { controls } = useStrings();
  const { surface, tone } = tints[tint];
  const chip = (
    <View style={[styles.chip, surface]}>
      {onAdd && <Icon name="add" size="small" tone={tone} />}
      <Text preset="smallStrong" tone={tone}>
        {title}
      </Text>
      {onRemove && <Icon name="close" size="small" tone={tone} />}
    </View>
  );

  const onPress = onAdd ?? onRemove;
  if (!onPress) return chip;
  return (
    <Touchable
      aria-label={onAdd ? controls.addChip(title) : controls.removeChip(title)}
      onPress={onPress}
      style={styles.target}
    >
      {chip}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: sizes.chip,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: sizes.border,
    borderRadius: corners.chip,
  },
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: space.xs },
});
