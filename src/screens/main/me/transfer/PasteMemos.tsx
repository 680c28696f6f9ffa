import { useState, type ReactElement } from 'react';
import { Banner, Button, Card, Text, TextField, usePress } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import type { PasteOutcome } from '../../../../store/memoTransfer';

export default function PasteMemos(): ReactElement {
  const { memoTransfer } = useAccount();
  const words = useStrings().account.transfer;
  const [key, setKey] = useState('');
  const [outcome, setOutcome] = useState<PasteOutcome>();
  const { press: paste, running } = usePress(() => memoTransfer.paste(key).then(setOutcome));

  if (outcome && 'added' in outcome)
    return <Banner tint="good" message={words.added(outcome.added)} />;

  const problem = outcome && words.problems[outcome.problem];
  const keyIsAtFault = outcome?.problem === 'invalidKey' || outcome?.problem === 'wrongKey';
  return (
    <Card>
      <Text tone="secondary">{words.pasteLead}</Text>
      <TextField
        label={words.key}
        hint={words.pasteHint}
        error={keyIsAtFault ? problem : undefined}
        icon="key-outline"
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={key}
        onChangeText={setKey}
        onSubmitEditing={paste}
      />
      {problem && !keyIsAtFault ? <Banner tint="danger" message={problem} /> : null}
      <Button icon="clipboard-outline" title={words.paste} busy={running} onPress={paste} />
    </Card>
  );
}
