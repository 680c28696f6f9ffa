import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, surfaces } from '../../../theme';
import Icon, { type IconName } from '../text/Icon';
import Text from '../text/Text';
import type { PressHandler } from './action';
import Touchable from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: PressHandler;
}

export default function Tile({ icon, title, subtitle, onPress }: Props): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Icon name={icon} size="large" tone="accent" />
      <View>
        <Text preset="heading">{title}</Text>
        <Text preset="small" tone="secondary">
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { ...surfaces.card, flexGrow: 1, gap: space.sm, padding: space.lg, paddingRight: space.sm },
});
