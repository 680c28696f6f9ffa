import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import RecordGone from '../../../../components/RecordGone';
import { EmptyState, Header, IconButton, Screen } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import type { ScreenProps } from '../../../../navigation/types';
import EncounterRow from './EncounterRow';

export default function EncountersScreen({
  navigation,
  route,
}: ScreenProps<'Encounters'>): ReactElement {
  const words = useStrings().people.encounters;
  const book = useBook();
  const person = book.person(route.params.friendId);
  if (!person) return <RecordGone kind="friends" id={route.params.friendId} />;

  const add = (): void => navigation.navigate('EncounterEdit', { friendId: person.id });
  return (
    <Screen
      variant="list"
      header={
        <Header
          title={words.title}
          subtitle={person.nickname}
          onBack={navigation.goBack}
          actions={<IconButton variant="primary" icon="add" label={words.add} onPress={add} />}
        />
      }
    >
      <FlashList
        data={book.visitsOf(person.id)}
        keyExtractor={({ encounter }) => encounter.id}
        renderItem={({ item }) => <EncounterRow {...item} />}
        ListEmptyComponent={<EmptyState icon="time-outline" tint="neutral" title={words.none} />}
      />
    </Screen>
  );
}
