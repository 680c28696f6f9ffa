import type { ReactElement } from 'react';
import { Card, ErrorState, Header, LoadingState, Screen, Text } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useProviders } from '../../../../hooks/useProviders';
import { useSignInMethods } from '../../../../hooks/useSignInMethods';
import { wordFailure } from '../../../../i18n/wordFailure';
import type { ScreenProps } from '../../../../navigation/types';
import MethodsCard from './MethodsCard';
import OtherPhonesRow from './OtherPhonesRow';

export default function SignInMethodsScreen({
  navigation,
}: ScreenProps<'SignInMethods'>): ReactElement {
  const strings = useStrings();
  const words = strings.account.methods;
  const methods = useSignInMethods();
  const providers = useProviders();
  const error = methods.error ?? providers.error;

  function content(): ReactElement {
    if (methods.data && providers.data) {
      return (
        <>
          <Text tone="secondary">{words.lead}</Text>
          <MethodsCard methods={methods.data} offered={providers.data} />
          <Card rows>
            <OtherPhonesRow />
          </Card>
        </>
      );
    }
    if (!error) return <LoadingState />;
    return (
      <ErrorState
        message={wordFailure(strings, error)}
        onRetry={() => Promise.all([methods.refetch(), providers.refetch()])}
      />
    );
  }

  return (
    <Screen header={<Header title={words.title} onBack={navigation.goBack} />}>{content()}</Screen>
  );
}
