import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../context/LanguageContext';
import { useTonight } from '../hooks/useTonight';
import type { StackNavigation } from '../navigation/types';
import { sizes, space, tints } from '../theme';
import { Icon, Text, Touchable, useLargeText } from './ui';

export default function TonightStrip(): ReactElement | null {
  const words = useStrings().people.tonight;
  const navigation = useNavigation<StackNavigation>();
  const { shop } = useTonight();
  const roomy = !useLargeText();
  if (!shop) return null;

  return (
    <Touchable
      aria-label={words.label(shop.name)}
      style={styles.strip}
      onPress={() => navigation.navigate('ShopDetail', { id: shop.id })}
    >
      <Icon name="location" size="small" tone="accent" />
      {roomy && (
        <Text preset="label" tone="ember" style={styles.label}>
          {words.title}
        </Text>
      )}
      <Text preset="strong" numberOfLines={1} style={styles.name}>
        {shop.name}
      </Text>
      {roomy && (
        <Text preset="label" tone="ember" style={styles.label}>
          {words.open}
        </Text>
      )}
      <Icon name="chevron-forward" size="small" tone="ember" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    ...tints.accent.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    borderBottomWidth: sizes.border,
  },
  label: { flexShrink: 0 },
  name: { flex: 1 },
});
