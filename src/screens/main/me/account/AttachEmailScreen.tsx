import { useState, type ReactElement } from 'react';
import { Header, Screen } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useMethodChanges } from '../../../../hooks/useSignInMethods';
import type { ScreenProps } from '../../../../navigation/types';
import CodeForm from '../../../auth/CodeForm';
import EmailForm from '../../../auth/EmailForm';

export default function AttachEmailScreen({
  navigation,
}: ScreenProps<'AttachEmail'>): ReactElement {
  const { account, actions } = useStrings();
  const { attachEmail } = useMethodChanges();
  const [sentTo, setSentTo] = useState<string>();

  async function attach(email: string, code: string): Promise<void> {
    await attachEmail(email, code);
    navigation.popTo('SignInMethods');
  }

  return (
    <Screen
      variant="form"
      header={<Header title={account.methods.attachEmail} onBack={navigation.goBack} />}
    >
      {sentTo ? (
        <CodeForm email={sentTo} submitTitle={actions.add} onCode={attach} />
      ) : (
        <EmailForm hint={account.methods.attachEmailHint} onSent={setSentTo} />
      )}
    </Screen>
  );
}
