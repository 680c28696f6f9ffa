import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Visit } from '../../../../../domain/book/visits';
import { Card, Text } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import type { StackNavigation } from '../../../../navigation/types';
import EncounterRow from './EncounterRow';

const LATEST = 5;

interface Props {
  friendId: string;
  visits: readonly Visit[];
}

export default function EncountersCard({ friendId, visits }: Props): ReactElement {
  const { controls, people } = useStrings();
  const words = people.encounters;
  const navigation = useNavigation<StackNavigation>();
  const complete = useStore(useAccount().notebook, (state) => state.complete);
  const showAll = {
    title: words.all(visits.length),
    onPress: () => navigation.navigate('Encounters', { friendId }),
  };

  return (
    <Card
      title={words.title}
      icon="time-outline"
      action={visits.length > LATEST ? showAll : undefined}
      rows={visits.length > 0}
    >
      {visits.length === 0 && <Text tone="faint">{complete ? words.none : controls.loading}</Text>}
      {visits.slice(0, LATEST).map((visit) => (
        <EncounterRow key={visit.encounter.id} {...visit} />
      ))}
    </Card>
  );
}
