import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Person } from '../../../../../domain/book/filing';
import type { Visit } from '../../../../../domain/book/visits';
import { Avatar, Header, IconButton } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useSynced } from '../../../../hooks/useSynced';
import type { StackNavigation } from '../../../../navigation/types';
import SyncedLine from './SyncedLine';
import { useFriendMenu } from './useFriendMenu';
import VisitFigures from './VisitFigures';

interface Props {
  person: Person;
  visits: readonly Visit[];
}

export default function FriendHeader({ person, visits }: Props): ReactElement {
  const { actions } = useStrings();
  const navigation = useNavigation<StackNavigation>();
  const { id, nickname, reading, friend } = person;
  const synced = useSynced(friend);
  const openMenu = useFriendMenu(person);

  return (
    <Header
      typed
      title={nickname}
      subtitle={reading === nickname ? undefined : reading}
      portrait={<Avatar name={nickname} size="large" />}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label={actions.edit}
            onPress={() => navigation.navigate('FriendEdit', { id })}
          />
          <IconButton icon="ellipsis-horizontal" label={actions.more} onPress={openMenu} />
        </>
      }
    >
      {synced && <SyncedLine friend={friend} />}
      <VisitFigures visits={visits} />
    </Header>
  );
}
