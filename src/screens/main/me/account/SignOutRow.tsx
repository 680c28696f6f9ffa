import type { ReactElement } from 'react';
import { ListRow, useConfirm } from '../../../../components/ui';
import { useAccount, useStores } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useConfirmErase } from '../../../../hooks/useConfirmErase';
import { describeCopy } from '../../../../store/copies';

export default function SignOutRow(): ReactElement {
  const { session } = useStores();
  const account = useAccount();
  const words = useStrings().account.signOut;
  const confirm = useConfirm();
  const confirmErase = useConfirmErase();

  async function signOut(): Promise<void> {
    const choice = await confirm({
      title: words.question,
      message: words.kept,
      choices: [
        { value: 'keep', title: words.title },
        { value: 'erase', title: words.andErase, variant: 'danger' },
      ],
    });
    if (!choice) return;
    const erase = choice === 'erase';
    if (erase && !(await confirmErase(await describeCopy(account)))) return;
    await session.signOut({ erase });
  }

  return <ListRow icon="log-out-outline" title={words.title} onPress={signOut} />;
}
