import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { countWritten } from '../../../../../domain/hiddenMemo';
import { Field, Header, Screen, Segmented, Text } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import type { ScreenProps } from '../../../../navigation/types';
import CopyMemos from './CopyMemos';
import PasteMemos from './PasteMemos';

const SIDES = ['oldPhone', 'newPhone'] as const;

export default function MemoTransferScreen({
  navigation,
}: ScreenProps<'MemoTransfer'>): ReactElement {
  const words = useStrings().account.transfer;
  const count = useStore(useAccount().hiddenMemos, ({ memos }) => countWritten(memos));
  const [side, setSide] = useState<(typeof SIDES)[number]>(count > 0 ? 'oldPhone' : 'newPhone');
  return (
    <Screen variant="form" header={<Header title={words.title} onBack={navigation.goBack} />}>
      <Text preset="small" tone="secondary">
        {words.lead}
      </Text>
      <Field label={words.thisPhoneIs}>
        <Segmented
          label={words.thisPhoneIs}
          options={SIDES.map((value) => ({ value, title: words[value] }))}
          value={side}
          onChange={setSide}
        />
      </Field>
      {side === 'oldPhone' ? <CopyMemos count={count} /> : <PasteMemos />}
    </Screen>
  );
}
