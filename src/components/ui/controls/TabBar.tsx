import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, corners, sizes, space, tints, tones } from '../../../theme';
import Icon, { type IconName } from '../text/Icon';
import Text from '../text/Text';
import type { PressHandler } from './action';
import Touchable from './Touchable';

export interface TabItem {
  title: string;
  icon: IconName;
  selectedIcon: IconName;
  selected: boolean;
  badge?: number;
  onPress: PressHandler;
}

interface Props {
  items: readonly TabItem[];
}

export default function TabBar({ items }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {items.map(({ title, icon, selectedIcon, selected, badge, onPress }) => (
        <Touchable
          key={icon}
          role="tab"
          aria-label={badge ? `${title}, ${badge}` : title}
          aria-selected={selected}
          onPress={onPress}
          style={styles.tab}
        >
          <View style={[styles.icon, selected && styles.selected]}>
            <Icon name={selected ? selectedIcon : icon} tone={selected ? 'accent' : 'faint'} />
            {badge ? (
              <View style={styles.badge}>
                <Text preset="badge" tone="onAccent" centered allowFontScaling={false}>
                  {badge}
                </Text>
              </View>
            ) : null}
          </View>
          <Text preset="tab" tone={selected ? 'accent' : 'faint'} numberOfLines={1}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.page,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  tab: { flex: 1, alignItems: 'center', gap: space.xs / 2, paddingVertical: space.sm },
  icon: {
    width: space.giant,
    height: space.huge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.small,
  },
  selected: tints.accent.surface,
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: space.lg,
    paddingHorizontal: space.xs,
    borderRadius: corners.round,
    backgroundColor: tones.accent,
  },
});
