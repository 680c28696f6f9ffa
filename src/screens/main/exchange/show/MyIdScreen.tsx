import type { ReactElement } from 'react';
import { Card, ListRow, useConfirm, useToast } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import MyCode from './MyCode';

export default function MyIdScreen(): ReactElement {
  const words = useStrings().exchange.myId;
  const { profile } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();

  async function change(): Promise<void> {
    const agreed = await confirm({
      title: words.question,
      message: words.consequence,
      choices: [{ value: true, title: words.change, variant: 'danger' }],
    });
    if (!agreed) return;
    await profile.changeShareId();
    toast(words.changed);
  }

  return (
    <MyCode title={words.title} hint={words.hint}>
      <Card rows>
        <ListRow
          icon="refresh"
          title={words.change}
          subtitle={words.changeHint}
          chevron
          onPress={change}
        />
      </Card>
    </MyCode>
  );
}
