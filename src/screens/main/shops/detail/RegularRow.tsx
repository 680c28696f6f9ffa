import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { NEAR_DAYS, daysUntilBirthday } from '../../../../../domain/birthdays';
import type { Person } from '../../../../../domain/book/filing';
import { lastNoteOf } from '../../../../../domain/book/visits';
import { Icon, ListRow, Text, useLargeText } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { dotted } from '../../../../i18n/dotted';
import type { StackNavigation } from '../../../../navigation/types';
import { sizes, space } from '../../../../theme';
import MetAgainButton from './MetAgainButton';

/** On a narrower phone, the name and looks need the room that the avatar would take. */
const ROOM_FOR_AVATAR = 360;

interface Props {
  person: Person;
  /** How often they were met at this shop. */
  times: number;
  shopId: string;
  today: string;
}

/** What it takes to greet someone: their name, their looks, and something to ask about. */
export default memo(function RegularRow({ person, times, shopId, today }: Props): ReactElement {
  const { people, shops } = useStrings();
  const { notebook } = useAccount();
  const navigation = useNavigation<StackNavigation>();
  const { id, nickname, appearance, birthday, memo: noted } = person;
  const note = useStore(notebook, ({ book }) => lastNoteOf(book.visitsOf(id))) ?? noted;
  const birthdayIn = birthday ? daysUntilBirthday(birthday, today) : Infinity;
  const birthdayNear = birthdayIn <= NEAR_DAYS;
  const large = useLargeText();
  const roomy = useWindowDimensions().width >= ROOM_FOR_AVATAR && !large;
  const metAgain = <MetAgainButton person={person} shopId={shopId} />;

  return (
    <ListRow
      clipped
      avatar={roomy ? nickname : undefined}
      title={nickname}
      subtitle={dotted(appearance, people.times(times))}
      control={!large && metAgain}
      onPress={() => navigation.navigate('FriendDetail', { id })}
      beneath={
        (note !== '' || birthdayNear || large) && (
          <View style={[styles.beneath, roomy && styles.pastAvatar]}>
            {note !== '' && (
              <Text preset="small" tone="secondary" numberOfLines={2}>
                {shops.regulars.quoted(note.replace(/\s+/g, ' '))}
              </Text>
            )}
            {birthdayNear && (
              <View style={styles.birthday}>
                <Icon name="gift-outline" size="small" tone="ember" />
                <Text preset="smallStrong" tone="ember">
                  {people.birthdays.notice(birthdayIn)}
                </Text>
              </View>
            )}
            {large && metAgain}
          </View>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  beneath: { gap: space.xs },
  pastAvatar: { paddingLeft: sizes.avatar.small + space.md },
  birthday: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
