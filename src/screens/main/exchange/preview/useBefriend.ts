import type { PublicProfile } from '../../../../../domain/wire/profile';
import { ApiFailure } from '../../../../api/failure';
import { useToast } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import type { Befriending } from '../../../../store/links';
import { useFinish } from './useFinish';

/**
 * Gives a previewed profile its friend and opens them; with `shareId`, it makes the exchange first.
 * Resolves with whether that worked.
 */
export function useBefriend(
  profile: PublicProfile,
  shareId: string | undefined,
): (how: Befriending) => Promise<boolean> {
  const words = useStrings().exchange.preview;
  const { codes, keptCodes, links } = useAccount();
  const finish = useFinish(shareId);
  const toast = useToast();

  /** The signal, or the code, may have gone since the preview was fetched. */
  async function explain(error: unknown): Promise<string> {
    if (!shareId || !(error instanceof ApiFailure)) throw error;
    if (error.kind === 'notFound') return words.nothing.title;
    if (error.code === 'own_code') return words.ownProfile.title;
    if (error.kind !== 'offline') throw error;
    await keptCodes.keep({ shareId, kind: 'profile' });
    return words.cutOff;
  }

  return async (how) => {
    let id: string;
    try {
      id = await (shareId ? codes.accept(shareId, how) : links.befriend(profile, how));
    } catch (error) {
      toast(await explain(error), { tint: 'warning' });
      return false;
    }
    await finish('FriendDetail', id);
    return true;
  };
}
