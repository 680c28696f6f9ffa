import type { ReactElement } from 'react';
import { TRAITS, traitsSchema } from '../../../../domain/fields';
import TraitFields from '../../../components/TraitFields';
import { Button, Header, Screen } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { useRecordForm } from '../../../hooks/useRecordForm';
import type { ScreenProps } from '../../../navigation/types';
import { useMyProfile } from './useMyProfile';

export default function ProfileEditScreen({
  navigation,
}: ScreenProps<'ProfileEdit'>): ReactElement {
  const { actions, profile: words } = useStrings();
  const { profile } = useAccount();
  const { traits, visibleFields } = useMyProfile();
  const { form, submit } = useRecordForm({
    id: 'profile',
    schema: traitsSchema,
    initial: traits,
    save: ({ values, before }) => profile.save(values, before),
  });
  const hints = Object.fromEntries(
    TRAITS.map((trait) => [trait, visibleFields.includes(trait) ? words.public : words.private]),
  );

  return (
    <Screen
      variant="form"
      header={<Header title={words.edit} onBack={navigation.goBack} />}
      footer={<Button title={actions.save} onPress={submit} />}
    >
      <TraitFields form={form} hints={hints} autoFocus={!traits.nickname} />
    </Screen>
  );
}
