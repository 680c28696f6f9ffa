import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isPurged } from '../../domain/purge';
import type { MergeKind } from '../../domain/records';
import { useAccount } from '../context/AppContext';
import { useStrings } from '../context/LanguageContext';
import { useBook } from '../hooks/useBook';
import { Button, EmptyState, Header, Screen } from './ui';

interface Props {
  kind: MergeKind;
  id: string;
}

/** Stands in for a friend or shop that was deleted elsewhere while its screen was open. */
export default function RecordGone({ kind, id }: Props): ReactElement {
  const strings = useStrings();
  const area = kind === 'friends' ? 'people' : 'shops';
  const { records } = useAccount();
  const navigation = useNavigation();
  const record = useBook().tables.records[kind].get(id);
  return (
    <Screen header={<Header title={strings.tabs[area]} onBack={navigation.goBack} />}>
      <EmptyState icon="trash-outline" tint="neutral" {...strings[area].detail.gone}>
        {record && !isPurged(record) && (
          <Button title={strings.actions.restore} onPress={() => records.restore(kind, id)} />
        )}
      </EmptyState>
    </Screen>
  );
}
