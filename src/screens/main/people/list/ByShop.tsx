import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Book } from '../../../../../domain/book/book';
import { shopSections, type ShopSection } from '../../../../../domain/book/sections';
import RecordList from '../../../../components/RecordList';
import { LoadingState, SectionBand } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import PersonRow from '../PersonRow';

/** Someone is listed once for each of their shops, so the list grows only as it is scrolled. */
const FIRST_ENTRIES = 200;

interface Entry {
  key: string;
  section: ShopSection;
  /** Missing in the section's header. */
  member?: ShopSection['members'][number];
}

function firstEntries(book: Book, wanted: number): { entries: Entry[]; headers: number[] } {
  const entries: Entry[] = [];
  const headers: number[] = [];
  for (const section of shopSections(book)) {
    const { place, members } = section;
    if (members.length === 0) continue;
    const key = typeof place === 'string' ? place : place.id;
    headers.push(entries.length);
    entries.push({ key, section });
    for (const member of members) entries.push({ key: key + member.person.id, section, member });
    if (entries.length >= wanted) break;
  }
  return { entries, headers };
}

function ShopBand({ place, members }: ShopSection): ReactElement {
  const { forms, people } = useStrings();
  const titles = { unknownShop: forms.unknownShop, noShop: people.noShop };
  return (
    <SectionBand
      title={typeof place === 'string' ? titles[place] : place.name}
      note={people.headcount(members.length)}
    />
  );
}

function drawEntry({ item: { section, member }, target }: ListRenderItemInfo<Entry>): ReactElement {
  if (member) return <PersonRow person={member.person} times={member.times} />;
  return (
    <View aria-hidden={target === 'StickyHeader'}>
      <ShopBand {...section} />
    </View>
  );
}

export default memo(function ByShop(): ReactElement {
  const book = useBook();
  const complete = useStore(useAccount().notebook, (state) => state.complete);
  const [wanted, setWanted] = useState(FIRST_ENTRIES);
  const { entries, headers } = useMemo(() => firstEntries(book, wanted), [book, wanted]);
  if (!complete) return <LoadingState />;

  return (
    <RecordList
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ member }) => (member ? 'person' : 'header')}
      renderItem={drawEntry}
      stickyHeaderIndices={headers}
      onEndReachedThreshold={4}
      onEndReached={() => entries.length >= wanted && setWanted(2 * entries.length)}
    />
  );
});
