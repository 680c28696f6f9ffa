import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { TRAITS } from '../../../../domain/fields';
import { Card, SwitchRow } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { wordTrait } from '../../../i18n/wordTrait';
import type { StackNavigation } from '../../../navigation/types';
import { useMyProfile } from './useMyProfile';

interface Props {
  /** Rows beneath the switches. */
  children?: ReactNode;
}

/** A switch for each field, which saves at once. */
export default function PublicProfileCard({ children }: Props): ReactElement {
  const strings = useStrings();
  const words = strings.profile;
  const navigation = useNavigation<StackNavigation>();
  const { profile } = useAccount();
  const { traits, visibleFields } = useMyProfile();

  return (
    <Card
      rows
      icon="person-circle-outline"
      title={words.title}
      action={{ title: strings.actions.edit, onPress: () => navigation.navigate('ProfileEdit') }}
    >
      {TRAITS.map((trait) => {
        const visible = visibleFields.includes(trait);
        const value = wordTrait(strings, traits[trait]) || words.publicButEmpty;
        return (
          <SwitchRow
            key={trait}
            title={strings.fields[trait]}
            subtitle={visible ? value : words.private}
            value={visible}
            onChange={(on) => profile.setVisible(trait, on)}
          />
        );
      })}
      {children}
    </Card>
  );
}
