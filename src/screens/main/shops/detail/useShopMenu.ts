import { useNavigation } from '@react-navigation/native';
import type { Shop } from '../../../../../domain/records';
import { useConfirm, useMenu, useToast } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import type { StackNavigation } from '../../../../navigation/types';

export function useShopMenu({ id, name }: Shop): () => void {
  const { actions, shops } = useStrings();
  const { notebook, records } = useAccount();
  const navigation = useNavigation<StackNavigation>();
  const openMenu = useMenu();
  const confirm = useConfirm();
  const toast = useToast();
  const words = shops.remove;

  async function askToRemove(): Promise<'keep' | 'drop' | undefined> {
    await notebook.complete();
    const regulars = notebook.getState().book.regularsAt(id);
    const encounters = regulars.reduce((sum, { times }) => sum + times, 0);
    const title = words.title(name);
    if (encounters === 0) {
      return confirm({
        title,
        message: words.message,
        choices: [{ value: 'keep', title: actions.delete, variant: 'danger' }],
      });
    }
    return confirm({
      title,
      message: `${words.question(encounters)}\n\n${words.message}`,
      choices: [
        { value: 'keep', title: words.keep },
        { value: 'drop', title: words.drop, variant: 'danger' },
      ],
    });
  }

  async function remove(): Promise<void> {
    const encounters = await askToRemove();
    if (!encounters) return;
    // Leaving first keeps "This shop was deleted" from flashing up.
    navigation.goBack();
    await records.remove('shops', id, { dropEncounters: encounters === 'drop' });
    toast(words.done(name), {
      action: { title: actions.undo, onPress: () => records.restore('shops', id) },
    });
  }

  return () =>
    openMenu({
      title: name,
      items: [
        {
          title: actions.edit,
          icon: 'create-outline',
          onPress: () => navigation.navigate('ShopEdit', { id }),
        },
        {
          title: actions.mergeWith,
          icon: 'git-merge-outline',
          onPress: () => navigation.navigate('MergeTarget', { kind: 'shops', sourceId: id }),
        },
        { title: actions.delete, icon: 'trash-outline', danger: true, onPress: remove },
      ],
    });
}
