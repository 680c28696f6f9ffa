import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { personClues, staffClues, type StaffAtShop } from '../../../../../domain/book/clues';
import type { Person } from '../../../../../domain/book/filing';
import RecordList from '../../../../components/RecordList';
import { EmptyState, ListRow, LoadingState, SectionBand } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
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
  const list = useRef<FlashListRef<Entry>>(null);
  const entries = useMemo(
    () => headed('friends', book.findPeople(query)).concat(headed('staff', book.findStaff(query))),
    [book, query],
  );
  useLayoutEffect(() => list.current?.scrollToTop({ animated: false }), [query]);

  function drawEntry(entry: Entry): ReactElement {
    if ('group' in entry)
      return (
        <SectionBand title={people.search[entry.group]} note={people.headcount(entry.count)} />
      );
    if ('friend' in entry) {
      return (
        <PersonRow person={entry}>
          <Reasons query={query} clues={personClues(entry, book.visitsOf(entry.id))} />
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
        <Reasons query={query} clues={staffClues(entry)} />
      </ListRow>
    );
  }

  return (
    <RecordList
      ref={list}
      data={entries}
      getItemType={typeOf}
      renderItem={({ item }) => drawEntry(item)}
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
