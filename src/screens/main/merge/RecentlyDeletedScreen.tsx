import { useMemo, type ReactElement } from 'react';
import { recentlyDeleted, type DeletedRecord } from '../../../../domain/deletion';
import RecordList from '../../../components/RecordList';
import {
  Button,
  EmptyState,
  Header,
  ListRow,
  Screen,
  Settling,
  useConfirm,
  useToast,
} from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { useBook } from '../../../hooks/useBook';
import type { ScreenProps } from '../../../navigation/types';

export default function RecentlyDeletedScreen({
  navigation,
}: ScreenProps<'RecentlyDeleted'>): ReactElement {
  const { actions, dates, merge } = useStrings();
  const words = merge.deleted;
  const { records, now } = useAccount();
  const book = useBook();
  const confirm = useConfirm();
  const toast = useToast();
  const deleted = useMemo(() => recentlyDeleted(book, now()), [book, now]);

  async function restore({ kind, id, name, mergedInto }: DeletedRecord): Promise<void> {
    const agreed =
      mergedInto === undefined ||
      (await confirm({
        title: words.question(name),
        message: words.unmerge(mergedInto),
        choices: [{ value: true, title: actions.restore }],
      }));
    if (!agreed) return;
    await records.restore(kind, id);
    const detail = kind === 'friends' ? 'FriendDetail' : 'ShopDetail';
    toast(words.restored(name), {
      action: { title: words.open, onPress: () => navigation.navigate(detail, { id }) },
    });
  }

  return (
    <Screen
      variant={deleted.length > 0 ? 'list' : 'page'}
      header={<Header title={words.title} subtitle={words.subtitle} onBack={navigation.goBack} />}
    >
      {deleted.length > 0 ? (
        <Settling fill after={deleted.length}>
          <RecordList
            data={deleted}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ListRow
                {...(item.kind === 'friends' ? { avatar: item.name } : { icon: 'beer-outline' })}
                clipped
                title={item.name}
                subtitle={
                  item.mergedInto === undefined
                    ? words.on(dates.instant(item.deletedAt))
                    : words.mergedInto(item.mergedInto)
                }
                detail={words.daysLeft(item.daysLeft)}
                control={
                  <Button
                    compact
                    variant="tinted"
                    title={actions.restore}
                    label={words.restore(item.name)}
                    onPress={() => restore(item)}
                  />
                }
              />
            )}
          />
        </Settling>
      ) : (
        <EmptyState icon="trash-outline" tint="neutral" {...words.empty} />
      )}
    </Screen>
  );
}
