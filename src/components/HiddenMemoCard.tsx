import type { ReactElement } from 'react';
import { useStrings } from '../context/LanguageContext';
import { useHiddenMemo } from '../hooks/useHiddenMemo';
import HiddenMemoLock from './HiddenMemoLock';
import { Text } from './ui';

interface Props {
  recordId: string;
}

function Memo({ recordId }: Props): ReactElement {
  const { forms } = useStrings();
  const memo = useHiddenMemo(recordId);
  return memo ? <Text>{memo}</Text> : <Text tone="faint">{forms.hiddenMemo.none}</Text>;
}

export default function HiddenMemoCard({ recordId }: Props): ReactElement {
  return (
    <HiddenMemoLock key={recordId}>
      <Memo recordId={recordId} />
    </HiddenMemoLock>
  );
}
