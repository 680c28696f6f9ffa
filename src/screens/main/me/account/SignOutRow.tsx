import type { ReactElement } from 'react';
import { ListRow, useConfirm } from '../../../../components/ui';
import { useAccount, useStores } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { wordOnlyHere } from '../../../../i18n/wordOnlyHere';
import { describeCopy } from '../../../../store/copies';

export default function SignOutRow(): ReactElement {
  const { session } = useStores();
  const account = useAccount();
  const strings = useStrings();
  const words = strings.account.signOut;
  const confirm = useConfirm();

  async function signOut(): Promise<void> {
    const choice = await confirm({
      title: words.question,
      message: `${words.kept}\n\n${wordOnlyHere(strings, await describeCopy(account))}`,
      choices: [
        { value: 'keep', title: words.title },
        { value: 'erase', title: words.andErase, variant: 'danger' },
      ],
    });
    if (choice) await session.signOut({ erase: choice === 'erase' });
  }

  return <ListRow icon="log-out-outline" title={words.title} onPress={signOut} />;
}
