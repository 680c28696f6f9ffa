import type { ReactElement } from 'react';
import { hasUnsent } from '../../../../../domain/myProfile';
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
    const { profile } = account;
    // A field that was hidden on this phone only would stay public until the next sign-in.
    if (hasUnsent(profile.getState())) await Promise.allSettled([profile.sync()]);
    const choice = await confirm({
      title: words.question,
      message: hasUnsent(profile.getState())
        ? `${words.unsentProfile}\n\n${words.kept}`
        : words.kept,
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
