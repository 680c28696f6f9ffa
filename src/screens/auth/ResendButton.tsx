import { useState, type ReactElement } from 'react';
import { Text, TextButton, useToast } from '../../components/ui';
import { useServices, useStores } from '../../context/AppContext';
import { useLanguage, useStrings } from '../../context/LanguageContext';
import { useNow } from '../../hooks/useNow';

const SECOND_MS = 1000;
const WAIT_SECONDS = 30;

interface Props {
  email: string;
}

export default function ResendButton({ email }: Props): ReactElement {
  const { clock } = useServices();
  const { session } = useStores();
  const { auth } = useStrings();
  const locale = useLanguage();
  const toast = useToast();
  const [sentAt, setSentAt] = useState(clock.now);
  const waited = Math.max(0, Math.floor((useNow(SECOND_MS) - sentAt) / SECOND_MS));

  async function resend(): Promise<void> {
    await session.requestCode({ email, locale });
    setSentAt(clock.now());
    toast(auth.resent);
  }

  if (waited >= WAIT_SECONDS) return <TextButton title={auth.resend} onPress={resend} />;
  return (
    <Text preset="small" tone="faint" centered>
      {auth.resendIn(WAIT_SECONDS - waited)}
    </Text>
  );
}
