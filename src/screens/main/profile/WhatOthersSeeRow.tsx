import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import type { StackNavigation } from '../../../navigation/types';
import { useMyProfile } from './useMyProfile';

export default function WhatOthersSeeRow(): ReactElement {
  const words = useStrings().profile;
  const navigation = useNavigation<StackNavigation>();
  const { shownNames } = useMyProfile();
  return (
    <ListRow
      icon="eye-outline"
      title={words.othersSee}
      subtitle={shownNames || words.nothingPublic}
      chevron
      onPress={() => navigation.navigate('WhatOthersSee')}
    />
  );
}
