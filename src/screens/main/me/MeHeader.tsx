import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatShareId } from '../../../../domain/shareCode';
import { Header, IconButton } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import type { StackNavigation } from '../../../navigation/types';

export default function MeHeader(): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { me, tabs } = useStrings();
  const { values, shareId } = useStore(useAccount().profile);
  return (
    <Header
      eyebrow={values.nickname && tabs.me}
      title={values.nickname || tabs.me}
      typed={Boolean(values.nickname)}
      subtitle={shareId && me.id(formatShareId(shareId))}
      actions={
        <IconButton
          icon="create-outline"
          label={me.editProfile}
          onPress={() => navigation.navigate('ProfileEdit')}
        />
      }
    />
  );
}
