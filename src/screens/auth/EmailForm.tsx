import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { codeRequestSchema } from '../../../domain/wire/auth';
import { Banner, Button, FormTextField, Stack, usePress } from '../../components/ui';
import { useStores } from '../../context/AppContext';
import { useLanguage, useStrings } from '../../context/LanguageContext';
import LastUsed from './LastUsed';
import { useAttempt } from './useAttempt';

interface Props {
  hint: string;
  onSent(email: string): void;
}

/** Asks for an address and has a code mailed to it. */
export default function EmailForm({ hint, onSent }: Props): ReactElement {
  const { session } = useStores();
  const { auth, fields } = useStrings();
  const locale = useLanguage();
  const { attempt, failure } = useAttempt();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });
  const { press: send, running } = usePress(
    handleSubmit(async ({ email }) => {
      if (await attempt(() => session.requestCode({ email, locale }))) onSent(email);
    }),
  );

  return (
    <Stack gap="lg">
      <FormTextField
        control={control}
        name="email"
        label={fields.email}
        hint={hint}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      {failure ? <Banner tint="danger" message={failure} /> : null}
      <LastUsed method="email">
        <Button title={auth.sendCode} busy={running} onPress={send} />
      </LastUsed>
    </Stack>
  );
}
