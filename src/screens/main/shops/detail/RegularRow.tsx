import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { NEAR_DAYS, daysUntilBirthday } from '../../../../../domain/birthdays';
import type { Person } from '../../../../../domain/book/filing';
import { lastNoteOf } from '../../../../../domain/book/visits';
import { ListRow, Text } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { dotted } from '../../../../i18n/dotted';
import type { StackNavigation } from '../../../../navigation/types';
import MetAgainButton from './MetAgainButton';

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
  const navigation = useNavigation<StackNavigation>();
  const { id, nickname, appearance, birthday } = person;
  const note =
    useStore(useAccount().notebook, ({ book }) => lastNoteOf(book.visitsOf(id))) ?? person.memo;
  const birthdayIn = birthday ? daysUntilBirthday(birthday, today) : Infinity;

  return (
    <ListRow
      clipped
      avatar={nickname}
      title={nickname}
      subtitle={dotted(appearance, people.times(times))}
      control={<MetAgainButton person={person} shopId={shopId} />}
      onPress={() => navigation.navigate('FriendDetail', { id })}
    >
      {note !== '' && (
        <Text preset="small" tone="faint" numberOfLines={2}>
          {shops.regulars.quoted(note.replace(/\s+/g, ' '))}
        </Text>
      )}
      {birthdayIn <= NEAR_DAYS && (
        <Text preset="smallStrong" tone="ember">
          {people.birthdays.notice(birthdayIn)}
        </Text>
      )}
    </ListRow>
  );
});
