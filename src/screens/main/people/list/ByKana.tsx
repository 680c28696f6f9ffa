import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '../../../../../domain/book/filing';
import { kanaSections, nearestRow } from '../../../../../domain/book/sections';
import { INDEX_ROWS, type IndexRow } from '../../../../../domain/kana';
import RecordList from '../../../../components/RecordList';
import { IndexRail, SectionBand } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { usePeople } from '../../../../hooks/usePeople';
import { sizes } from '../../../../theme';
import PersonRow from '../PersonRow';
import Notices from './Notices';
import UpcomingBirthdays from './UpcomingBirthdays';

/** The room that lets the last header reach the top is an entry: FlashList won't jump into a footer. */
type Entry = Person | IndexRow | 'room';

const keyOf = (entry: Entry): string => (typeof entry === 'string' ? entry : entry.id);

function typeOf(entry: Entry): string {
  if (typeof entry !== 'string') return 'person';
  return entry === 'room' ? entry : 'header';
}

export default memo(function ByKana(): ReactElement {
  const { index: words } = useStrings().people;
  const people = usePeople();
  const sections = useMemo(() => kanaSections(people), [people]);
  const entries = useMemo((): Entry[] => [...sections.entries, 'room'], [sections]);
  const list = useRef<FlashListRef<Entry>>(null);
  const [height, setHeight] = useState(0);
  const [topRow, setTopRow] = useState<IndexRow>('あ');

  const lastRows = sections.entries.length - Math.max(...sections.starts.values()) - 1;
  const room = Math.max(sizes.row, height - lastRows * sizes.row - sizes.band);
  const titleOf = useCallback((row: IndexRow) => (row === 'other' ? words.other : row), [words]);

  const drawEntry = useCallback<ListRenderItem<Entry>>(
    ({ item }) => {
      if (item === 'room') return <View style={{ height: room }} />;
      return typeof item === 'string' ? (
        <SectionBand title={titleOf(item)} />
      ) : (
        <PersonRow person={item} />
      );
    },
    [room, titleOf],
  );
  const header = useMemo(
    () => (
      <>
        <Notices />
        <UpcomingBirthdays people={people} />
      </>
    ),
    [people],
  );

  function jumpTo(row: IndexRow): void {
    const index = sections.starts.get(nearestRow(sections, row) ?? row);
    if (index !== undefined) void list.current?.scrollToIndex({ index, animated: false });
  }

  function followScroll(offset: number): void {
    if (!list.current) return;
    const first = list.current.getFirstVisibleIndex();
    const { y = Infinity } = list.current.getLayout(first + 1) ?? {};
    // After a jump, rounding can leave a sliver of the row above in view.
    const sliver = y + list.current.getFirstItemOffset() - offset < sizes.band;
    const entry = sections.entries[sliver ? first + 1 : first];
    if (entry) setTopRow(typeof entry === 'string' ? entry : entry.row);
  }

  return (
    <View
      style={styles.beside}
      // A covered screen may measure nothing.
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      <RecordList
        ref={list}
        data={entries}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={drawEntry}
        ListHeaderComponent={header}
        showsVerticalScrollIndicator={false}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y)}
      />
      <IndexRail
        entries={INDEX_ROWS.map((row) => ({
          value: row,
          mark: row === 'other' ? words.otherMark : row,
          label: words.jumpTo(titleOf(row)),
          empty: !sections.starts.has(row),
        }))}
        current={nearestRow(sections, topRow)}
        onSelect={jumpTo}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  beside: { flex: 1, flexDirection: 'row' },
});
