import type { ReactElement } from 'react';
import { lastNoteOf } from '../../../../../domain/book/visits';
import HiddenMemoCard from '../../../../components/HiddenMemoCard';
import RecordGone from '../../../../components/RecordGone';
import { Button, Screen } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useRefresh } from '../../../../hooks/useRefresh';
import type { ScreenProps } from '../../../../navigation/types';
import EncountersCard from '../encounters/EncountersCard';
import AboutCard from './AboutCard';
import BirthdayBanner from './BirthdayBanner';
import FriendHeader from './FriendHeader';

export default function FriendDetailScreen({
  navigation,
  route,
}: ScreenProps<'FriendDetail'>): ReactElement {
  const { people } = useStrings();
  const refresh = useRefresh();
  const book = useBook();
  const person = book.person(route.params.id);
  if (!person) return <RecordGone kind="friends" id={route.params.id} />;

  const visits = book.visitsOf(person.id);
  return (
    <Screen
      headerScrolls
      header={<FriendHeader person={person} visits={visits} />}
      onRefresh={refresh}
    >
      {person.birthday && <BirthdayBanner birthday={person.birthday} />}
      <Button
        icon="add"
        title={people.encounters.add}
        onPress={() => navigation.navigate('EncounterEdit', { friendId: person.id })}
      />
      <AboutCard person={person} lastNote={lastNoteOf(visits)} />
      <HiddenMemoCard recordId={person.id} />
      <EncountersCard friendId={person.id} visits={visits} />
    </Screen>
  );
}
