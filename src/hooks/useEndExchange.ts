import { useConfirm, useToast } from '../components/ui';
import { useAccount } from '../context/AppContext';
import { useStrings } from '../context/LanguageContext';

type EndExchange = (profileId: string, name: string | undefined) => Promise<boolean>;

/** Unlink for a friend, Remove under "Added you". Asks first, and resolves with whether it ended. */
export function useEndExchange(how: 'unlink' | 'remove' = 'unlink'): EndExchange {
  const words = useStrings().exchange[how];
  const { links } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();

  return async (profileId, name) => {
    const agreed = await confirm({
      title: words.question(name),
      message: words.consequence,
      choices: [{ value: true, title: words.title, variant: 'danger' }],
    });
    if (!agreed) return false;
    await links.end(profileId);
    toast(words.done);
    return true;
  };
}
