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

/** The spacer lets the last header reach the top. FlashList won't scroll into a footer for that. */
type Entry = Person | IndexRow | 'spacer';

/**
 * FlashList assumes 200 pt a row until it has measured some. Withholding the rest until then gives
 * them accurate offsets, so an index jump doesn't have to correct itself.
 */
const INITIAL_ENTRY_COUNT = 20;

const getEntryKey = (entry: Entry): string => (typeof entry === 'string' ? entry : entry.id);

function getEntryType(entry: Entry): string {
  if (typeof entry !== 'string') return 'person';
  return entry === 'spacer' ? entry : 'header';
}

export default memo(function ByKana(): ReactElement {
  const { index: words } = useStrings().people;
  const people = usePeople();
  const sections = useMemo(() => kanaSections(people), [people]);
  const [isMeasured, setIsMeasured] = useState(false);
  const entries = useMemo(
    (): Entry[] =>
      isMeasured ? [...sections.entries, 'spacer'] : sections.entries.slice(0, INITIAL_ENTRY_COUNT),
    [isMeasured, sections],
  );
  const list = useRef<FlashListRef<Entry>>(null);
  const [height, setHeight] = useState(0);
  const [topRow, setTopRow] = useState<IndexRow>('あ');

  const lastSectionSize = sections.entries.length - Math.max(...sections.starts.values()) - 1;
  const spacerHeight = Math.max(sizes.row, height - lastSectionSize * sizes.row - sizes.band);
  const getTitle = useCallback((row: IndexRow) => (row === 'other' ? words.other : row), [words]);

  const renderEntry = useCallback<ListRenderItem<Entry>>(
    ({ item }) => {
      if (item === 'spacer') return <View style={{ height: spacerHeight }} />;
      return typeof item === 'string' ? (
        <SectionBand title={getTitle(item)} />
      ) : (
        <PersonRow person={item} />
      );
    },
    [spacerHeight, getTitle],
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

  function updateTopRow(offset: number): void {
    if (!list.current) return;
    const first = list.current.getFirstVisibleIndex();
    const { y = Infinity } = list.current.getLayout(first + 1) ?? {};
    // After a jump, rounding can leave a few points of the previous row in view.
    const isFirstAlmostHidden = y + list.current.getFirstItemOffset() - offset < sizes.band;
    const entry = sections.entries[isFirstAlmostHidden ? first + 1 : first];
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
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        showsVerticalScrollIndicator={false}
        onLoad={() => setIsMeasured(true)}
        onScroll={({ nativeEvent }) => updateTopRow(nativeEvent.contentOffset.y)}
      />
      <IndexRail
        entries={INDEX_ROWS.map((row) => ({
          value: row,
          mark: row === 'other' ? words.otherMark : row,
          label: words.jumpTo(getTitle(row)),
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
