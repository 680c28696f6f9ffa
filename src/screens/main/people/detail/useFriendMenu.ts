import { useNavigation } from '@react-navigation/native';
import type { Person } from '../../../../../domain/book/filing';
import { canDetachProfile } from '../../../../../domain/published';
import { useConfirm, useMenu, useToast, type MenuItem } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useDetachProfile } from '../../../../hooks/useDetachProfile';
import { useEndExchange } from '../../../../hooks/useEndExchange';
import { useSynced } from '../../../../hooks/useSynced';
import type { StackNavigation } from '../../../../navigation/types';

export function useFriendMenu({ id, nickname, friend }: Person): () => void {
  const { actions, exchange, people } = useStrings();
  const { links, records } = useAccount();
  const navigation = useNavigation<StackNavigation>();
  const openMenu = useMenu();
  const confirm = useConfirm();
  const toast = useToast();
  const endExchange = useEndExchange();
  const detachProfile = useDetachProfile();
  const profileId = useSynced(friend) ? friend.linkedProfileId : undefined;

  async function remove(): Promise<void> {
    const words = people.remove;
    const title = profileId ? words.only : actions.delete;
    const only = { value: 'only', title, variant: 'danger' } as const;
    const andUnlink = { value: 'unlink', title: words.andUnlink, variant: 'danger' } as const;
    const choice = await confirm<'only' | 'unlink'>({
      title: words.title(nickname),
      message: profileId ? `${words.message}\n\n${words.linked}` : words.message,
      choices: profileId ? [andUnlink, only] : [only],
    });
    if (!choice) return;
    // Unlinking needs a connection. If it fails, nothing is deleted.
    if (choice === 'unlink' && profileId) await links.end(profileId);
    if (navigation.isFocused()) navigation.goBack();
    await records.remove('friends', id);
    toast(words.done(nickname), {
      action: { title: actions.undo, onPress: () => records.restore('friends', id) },
    });
  }

  const unlink = (linked: string): MenuItem => ({
    title: exchange.unlink.title,
    icon: 'unlink-outline',
    onPress: () => endExchange(linked, nickname),
  });
  const detachItem: MenuItem = {
    title: exchange.detach.title,
    icon: 'git-branch-outline',
    onPress: () => detachProfile(friend),
  };
  const items: MenuItem[] = [
    {
      title: actions.mergeWith,
      icon: 'git-merge-outline',
      onPress: () => navigation.navigate('MergeTarget', { kind: 'friends', sourceId: id }),
    },
    ...(canDetachProfile(friend) ? [detachItem] : []),
    ...(profileId ? [unlink(profileId)] : []),
    { title: actions.delete, icon: 'trash-outline', danger: true, onPress: remove },
  ];
  return () => openMenu({ title: nickname, items });
}
