import { useState, type ReactElement } from 'react';
import { Banner, Button, Card, Field, Stack, Text } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useLock } from '../../../../hooks/useLock';

interface Props {
  count: number;
}

export default function CopyMemos({ count }: Props): ReactElement {
  const { memoTransfer } = useAccount();
  const words = useStrings().account.transfer;
  // The key opens every memo, so it is behind the same lock as they are.
  const { open, unlock } = useLock();
  const [key, setKey] = useState<string>();

  async function copy(): Promise<void> {
    if (await unlock()) setKey(await memoTransfer.copy());
  }

  if (count === 0) return <Banner tint="neutral" message={words.none} />;
  if (!key) {
    return (
      <Card>
        <Text tone="secondary">{words.copyHint}</Text>
        <Button icon="lock-closed" title={words.copy(count)} onPress={copy} />
      </Card>
    );
  }
  return (
    <Card icon="checkmark" title={words.copied}>
      <Stack gap="sm">
        <Text>{words.sendText}</Text>
        <Text>{words.copyText}</Text>
        <Text>{words.typeKey}</Text>
      </Stack>
      <Field label={words.key} hint={words.keyHint}>
        {open ? (
          <Text preset="code" tone="accent" centered>
            {key}
          </Text>
        ) : (
          <Button variant="secondary" icon="lock-closed" title={words.showKey} onPress={unlock} />
        )}
      </Field>
    </Card>
  );
}
