import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DuplicatePair } from '../../../../domain/duplicates';
import { Button, Card, Columns, Stack, useToast } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import type { StackNavigation } from '../../../navigation/types';
import RecordRow, { nameOf, type Mergeable } from './RecordRow';

export default function DuplicateCard({
  first,
  second,
  likeness,
}: DuplicatePair<Mergeable>): ReactElement {
  const { actions, merge } = useStrings();
  const words = merge.duplicates;
  const navigation = useNavigation<StackNavigation>();
  const { notebook, records } = useAccount();
  const toast = useToast();
  const kind = 'friend' in first ? 'friends' : 'shops';
  const about = (title: string): { title: string; label: string } => ({
    title,
    label: words.about(title, nameOf(first), nameOf(second)),
  });

  async function keepApart(): Promise<void> {
    const remember = (distinct: boolean): Promise<void> =>
      records.tellApart(kind, [second.id, first.id], distinct);
    await remember(true);
    toast(words.keptApart, { action: { title: actions.undo, onPress: () => remember(false) } });
  }

  /** The one with the longer history stays, unless the user swaps them. */
  function openMerge(): void {
    const { encountersOf } = notebook.getState().book.tables;
    const swapped = encountersOf(second.id).length > encountersOf(first.id).length;
    const [target, source] = swapped ? [second, first] : [first, second];
    navigation.navigate('Merge', { kind, targetId: target.id, sourceId: source.id });
  }

  return (
    <Card rows icon="copy-outline" title={words.likeness[likeness]}>
      {[first, second].map((record, place) => (
        <RecordRow
          key={place}
          record={record}
          chevron
          onPress={() =>
            navigation.navigate(kind === 'friends' ? 'FriendDetail' : 'ShopDetail', {
              id: record.id,
            })
          }
        />
      ))}
      <Stack padded>
        <Columns gap="sm">
          <Button compact variant="secondary" {...about(words.distinct)} onPress={keepApart} />
          <Button compact variant="tinted" {...about(words.merge)} onPress={openMerge} />
        </Columns>
      </Stack>
    </Card>
  );
}
