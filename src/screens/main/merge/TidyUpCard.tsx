import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import type { Book } from '../../../../domain/book/book';
import { recentlyDeleted } from '../../../../domain/deletion';
import { findDuplicatePairs } from '../../../../domain/duplicates';
import { Card, ListRow } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { useBook } from '../../../hooks/useBook';
import type { StackNavigation } from '../../../navigation/types';

/** Me's way to Possible duplicates and Recently deleted. */
export default function TidyUpCard(): ReactElement {
  const { duplicates, deleted } = useStrings().merge;
  const navigation = useNavigation<StackNavigation>();
  const { links, now } = useAccount();

  // Counting scans every record, so it runs only while Me is focused, and after its first paint.
  const latestBook = useBook();
  const [focusedBook, setFocusedBook] = useState(latestBook);
  if (useIsFocused() && focusedBook !== latestBook) setFocusedBook(latestBook);
  const book = useDeferredValue<Book | null>(focusedBook, null);
  const subtitles = useMemo(
    () =>
      book && {
        duplicates: duplicates.count(findDuplicatePairs(book, links.hasEnded).length),
        deleted: deleted.count(recentlyDeleted(book, now()).length),
      },
    [book, deleted, duplicates, links, now],
  );

  return (
    <Card rows>
      <ListRow
        icon="git-merge-outline"
        title={duplicates.title}
        subtitle={subtitles?.duplicates}
        chevron
        onPress={() => navigation.navigate('PossibleDuplicates')}
      />
      <ListRow
        icon="trash-outline"
        title={deleted.title}
        subtitle={subtitles?.deleted}
        chevron
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </Card>
  );
}
