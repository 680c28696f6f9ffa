import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { recentlyDeleted } from '../../../../domain/deletion';
import { Card, ListRow } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { useBook } from '../../../hooks/useBook';
import type { StackNavigation } from '../../../navigation/types';
import { useDuplicates } from './useDuplicates';

/** Me's way to Possible duplicates and Recently deleted. */
export default function TidyUpCard(): ReactElement {
  const { duplicates, deleted } = useStrings().merge;
  const navigation = useNavigation<StackNavigation>();
  const { now } = useAccount();

  // The counts take a pass over every record, which a save on another tab shouldn't pay for.
  const latest = useBook();
  const [book, setBook] = useState(latest);
  if (useIsFocused() && book !== latest) setBook(latest);
  const pairs = useDuplicates(book);
  const restorable = useMemo(() => recentlyDeleted(book, now()), [book, now]);

  return (
    <Card rows>
      <ListRow
        icon="git-merge-outline"
        title={duplicates.title}
        subtitle={duplicates.count(pairs.length)}
        chevron
        onPress={() => navigation.navigate('PossibleDuplicates')}
      />
      <ListRow
        icon="trash-outline"
        title={deleted.title}
        subtitle={deleted.count(restorable.length)}
        chevron
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </Card>
  );
}
