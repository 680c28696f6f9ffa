import type { ReactElement } from 'react';
import { ListRow, useConfirm, useToast } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';

export default function OtherPhonesRow(): ReactElement {
  const { access } = useAccount();
  const words = useStrings().account.otherPhones;
  const confirm = useConfirm();
  const toast = useToast();

  async function signThemOut(): Promise<void> {
    const sure = await confirm({
      title: words.question,
      message: words.message,
      choices: [{ value: true, title: words.confirm }],
    });
    if (!sure) return;
    await access.signOutOthers();
    toast(words.done);
  }

  return (
    <ListRow
      icon="phone-portrait-outline"
      title={words.title}
      subtitle={words.hint}
      onPress={signThemOut}
    />
  );
}
