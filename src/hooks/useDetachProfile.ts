import type { Friend } from '../../domain/records';
import { useConfirm } from '../components/ui';
import { useAccount } from '../context/AppContext';
import { useStrings } from '../context/LanguageContext';

/** Undoes "Merge into existing" after a confirmation. Resolves with whether it was confirmed. */
export function useDetachProfile(): (friend: Friend) => Promise<boolean> {
  const strings = useStrings().exchange.detach;
  const { records } = useAccount();
  const confirm = useConfirm();

  return async ({ id, nickname }) => {
    const isConfirmed = await confirm({
      title: strings.question(nickname),
      message: strings.consequence,
      choices: [{ value: true, title: strings.confirm }],
    });
    if (isConfirmed) await records.detachProfile(id);
    return isConfirmed === true;
  };
}
