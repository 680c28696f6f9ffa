import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/ui';
import { useStores } from '../../context/AppContext';
import { useStrings } from '../../context/LanguageContext';
import type { GuestScreenProps } from '../../navigation/GuestNavigator';
import CodeForm from './CodeForm';

export default function CodeScreen({ navigation, route }: GuestScreenProps<'Code'>): ReactElement {
  const { signIn } = useStores();
  const { auth } = useStrings();
  return (
    <Screen variant="form" header={<Header title={auth.codeTitle} onBack={navigation.goBack} />}>
      <CodeForm email={route.params.email} submitTitle={auth.signIn} onCode={signIn.withCode} />
    </Screen>
  );
}
