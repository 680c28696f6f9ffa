import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner, Lantern, Screen, Stack, Text, TextButton } from '../../components/ui';
import { useStores } from '../../context/AppContext';
import { useStrings } from '../../context/LanguageContext';
import type { GuestScreenProps } from '../../navigation/GuestNavigator';
import EmailForm from './EmailForm';
import LeftCopies from './LeftCopies';
import ProviderButtons from './ProviderButtons';

export default function SignInScreen({ navigation }: GuestScreenProps<'SignIn'>): ReactElement {
  const { auth, brand, failures, me } = useStrings();
  const { expired, deleted } = useStore(useStores().session);
  return (
    <Screen variant="cover">
      <Stack gap="xs" centered>
        <Lantern />
        <Text role="heading" preset="display">
          {brand.name}
        </Text>
        <Text tone="secondary" centered>
          {brand.tagline}
        </Text>
      </Stack>
      {expired && <Banner message={failures.unauthorized} />}
      {deleted && <Banner tint="good" message={auth.accountDeleted} />}
      <EmailForm hint={auth.emailHint} onSent={(email) => navigation.navigate('Code', { email })} />
      <ProviderButtons />
      <LeftCopies />
      <TextButton
        tone="secondary"
        title={me.privacy}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
