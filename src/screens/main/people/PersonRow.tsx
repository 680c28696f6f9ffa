import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { NEAR_DAYS, daysUntilBirthday } from '../../../../domain/birthdays';
import type { Person } from '../../../../domain/book/filing';
import { Icon, ListRow, useLargeText } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { useSynced } from '../../../hooks/useSynced';
import { dotted } from '../../../i18n/dotted';
import type { StackNavigation } from '../../../navigation/types';

interface Props {
  person: Person;
  /** Shown in place of how long ago they were last seen. */
  times?: number;
  children?: ReactNode;
}

/** It watches only what it shows, so that a change redraws the rows it touches and no others. */
export default memo(function PersonRow({ person, times, children }: Props): ReactElement {
  const { dates, people } = useStrings();
  const { notebook, tonight } = useAccount();
  const navigation = useNavigation<StackNavigation>();
  const { id, nickname, appearance, drinks, keywords, hobbies, birthday } = person;
  const night = useStore(tonight, (state) => state.night);
  const lastSeen = useStore(notebook, ({ book }) => book.visitsOf(id)[0]?.encounter.date);
  const synced = useSynced(person.friend);
  const birthdayNear = birthday && daysUntilBirthday(birthday, night) <= NEAR_DAYS;
  const crowded = useLargeText() || birthdayNear;
  const age = lastSeen && !crowded ? dates.age(lastSeen, night) : undefined;

  return (
    <ListRow
      clipped
      avatar={nickname}
      title={nickname}
      badge={synced ? people.synced : undefined}
      subtitle={dotted(appearance, drinks[0] ?? keywords[0] ?? hobbies[0])}
      note={times ? people.times(times) : age}
      trailing={
        birthdayNear && (
          <Icon name="gift-outline" size="small" tone="accent" label={people.birthdays.near} />
        )
      }
      onPress={() => {
        Keyboard.dismiss();
        navigation.navigate('FriendDetail', { id });
      }}
    >
      {children}
    </ListRow>
  );
});
