import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isPurged } from '../../../../../domain/purge';
import { Button, EmptyState, Header, Screen } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';

interface Props {
  id: string;
}

/** Stands in for a friend who was deleted elsewhere while their screen was open. */
export default function FriendGone({ id }: Props): ReactElement {
  const { actions, people, tabs } = useStrings();
  const { records } = useAccount();
  const navigation = useNavigation();
  const friend = useBook().tables.records.friends.get(id);
  return (
    <Screen header={<Header title={tabs.people} onBack={navigation.goBack} />}>
      <EmptyState icon="trash-outline" tint="neutral" {...people.detail.gone}>
        {friend && !isPurged(friend) && (
          <Button title={actions.restore} onPress={() => records.restore('friends', id)} />
        )}
      </EmptyState>
    </Screen>
  );
}
