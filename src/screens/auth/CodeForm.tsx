import { useState, type ReactElement } from 'react';
import { CODE_LENGTH } from '../../../domain/wire/auth';
import { Button, CodeField, Stack, Text } from '../../components/ui';
import { useStrings } from '../../context/LanguageContext';
import ResendButton from './ResendButton';
import { useAttempt } from './useAttempt';

interface Props {
  email: string;
  submitTitle: string;
  onCode(email: string, code: string): Promise<unknown>;
}

/** Takes the mailed code, and submits it by itself at the last digit. */
export default function CodeForm({ email, submitTitle, onCode }: Props): ReactElement {
  const { auth } = useStrings();
  const [code, setCode] = useState('');
  // A wrong code makes way for the next. After a lost signal, the same one is worth another try.
  const { attempt, busy, failure } = useAttempt({ onRefused: () => setCode('') });
  const submit = (digits: string): unknown => busy || attempt(() => onCode(email, digits));

  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <Text tone="secondary">{auth.codeSentTo}</Text>
        <Text preset="lead">{email}</Text>
      </Stack>
      <CodeField
        label={auth.code}
        hint={auth.codeHint}
        error={failure}
        value={code}
        onChangeText={setCode}
        onComplete={submit}
      />
      <Button
        title={submitTitle}
        busy={busy}
        disabled={code.length < CODE_LENGTH}
        onPress={() => submit(code)}
      />
      <ResendButton email={email} />
    </Stack>
  );
}
