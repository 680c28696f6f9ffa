import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { NEAR_DAYS, upcomingBirthdays } from '../../../../../domain/birthdays';
import type { Person } from '../../../../../domain/book/filing';
import { Icon, SectionBand, Text, Touchable, useLargeText } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useToday } from '../../../../hooks/useToday';
import { dotted } from '../../../../i18n/dotted';
import type { StackNavigation } from '../../../../navigation/types';
import { space, surfaces, tints } from '../../../../theme';

const WIDEST_CARD = 220;

interface Props {
  people: readonly Person[];
}

export default function UpcomingBirthdays({ people }: Props): ReactElement | null {
  const { dates, fields, people: words } = useStrings();
  const navigation = useNavigation<StackNavigation>();
  const largeText = useLargeText();
  const today = useToday();
  const upcoming = useMemo(() => upcomingBirthdays(people, today, NEAR_DAYS), [people, today]);
  if (upcoming.length === 0) return null;

  return (
    <>
      <SectionBand title={largeText ? fields.birthday : words.birthdays.title} />
      <FlatList
        horizontal
        data={upcoming}
        keyExtractor={({ person }) => person.id}
        initialNumToRender={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.cards}
        renderItem={({ item: { person, inDays, turns } }) => (
          <Touchable
            style={[styles.card, largeText && styles.wide, inDays === 0 && tints.accent.surface]}
            onPress={() => navigation.navigate('FriendDetail', { id: person.id })}
          >
            <Icon name={inDays === 0 ? 'gift' : 'gift-outline'} tone="accent" />
            <View style={styles.words}>
              <Text preset="smallStrong" numberOfLines={1}>
                {person.nickname}
              </Text>
              <Text preset="caption" tone="ember" numberOfLines={1}>
                {dotted(dates.inDays(inDays), turns !== undefined && words.birthdays.turns(turns))}
              </Text>
            </View>
          </Touchable>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  cards: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  card: {
    ...surfaces.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: WIDEST_CARD,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  wide: { maxWidth: 1.4 * WIDEST_CARD },
  words: { flexShrink: 1 },
});
