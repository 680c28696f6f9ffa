import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { personClues, staffClues, type StaffAtShop } from '../../../../../domain/book/clues';
import type { Person } from '../../../../../domain/book/filing';
import { termsOf } from '../../../../../domain/search';
import RecordList from '../../../../components/RecordList';
import { EmptyState, ListRow, LoadingState, SectionBand } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useResultsList } from '../../../../hooks/useResultsList';
import { dotted } from '../../../../i18n/dotted';
import type { StackNavigation } from '../../../../navigation/types';
import PersonRow from '../PersonRow';
import Reasons from './Reasons';

interface Heading {
  group: 'friends' | 'staff';
  count: number;
}
type Entry = Heading | Person | StaffAtShop;

function headed(group: Heading['group'], found: Entry[]): Entry[] {
  return found.length > 0 ? [{ group, count: found.length }, ...found] : [];
}

function typeOf(entry: Entry): string {
  if ('group' in entry) return 'header';
  return 'staff' in entry ? 'staff' : 'person';
}

interface Props {
  query: string;
}

export default memo(function SearchResults({ query }: Props): ReactElement {
  const { people } = useStrings();
  const navigation = useNavigation<StackNavigation>();
  const book = useBook();
  const complete = useStore(useAccount().notebook, (state) => state.complete);
  const listRef = useResultsList<Entry>(query);
  const terms = useMemo(() => termsOf(query), [query]);
  const entries = useMemo(
    () => headed('friends', book.findPeople(query)).concat(headed('staff', book.findStaff(query))),
    [book, query],
  );

  function renderEntry(entry: Entry): ReactElement {
    if ('group' in entry)
      return (
        <SectionBand title={people.search[entry.group]} note={people.headcount(entry.count)} />
      );
    if ('friend' in entry) {
      return (
        <PersonRow person={entry}>
          <Reasons terms={terms} clues={personClues(entry, book.visitsOf(entry.id))} />
        </PersonRow>
      );
    }
    return (
      <ListRow
        clipped
        chevron
        avatar={entry.staff.name}
        title={entry.staff.name}
        subtitle={dotted(entry.shop.name, entry.staff.role)}
        onPress={() => navigation.navigate('ShopDetail', { id: entry.shop.id })}
      >
        <Reasons terms={terms} clues={staffClues(entry)} />
      </ListRow>
    );
  }

  return (
    <RecordList
      ref={listRef}
      data={entries}
      getItemType={typeOf}
      renderItem={({ item }) => renderEntry(item)}
      ListEmptyComponent={
        complete ? (
          <EmptyState icon="search-outline" tint="neutral" {...people.search.none} />
        ) : (
          <LoadingState />
        )
      }
    />
  );
});
