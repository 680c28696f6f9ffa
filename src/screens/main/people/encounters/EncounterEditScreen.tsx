import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Header, LoadingState, Screen } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import type { ScreenProps } from '../../../../navigation/types';
import EncounterForm from './EncounterForm';

export default function EncounterEditScreen({
  navigation,
  route,
}: ScreenProps<'EncounterEdit'>): ReactElement {
  const words = useStrings().people.encounters;
  const { friendId, id } = route.params;
  const book = useBook();
  const complete = useStore(useAccount().notebook, (state) => state.complete);
  const header = (
    <Header
      title={id ? words.edit : words.add}
      subtitle={book.person(friendId)?.nickname}
      onBack={navigation.goBack}
    />
  );

  if (complete) return <EncounterForm friendId={friendId} id={id} header={header} />;
  return (
    <Screen header={header}>
      <LoadingState />
    </Screen>
  );
}
