import { useMemo, type ReactElement } from 'react';
import type { Book } from '../../../../domain/book/book';
import type { MergeKind } from '../../../../domain/records';
import RecordList from '../../../components/RecordList';
import { EmptyState, SectionBand } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import { useBook } from '../../../hooks/useBook';
import RecordRow, { type Mergeable } from './RecordRow';

interface Props {
  kind: MergeKind;
  query: string;
  likely: readonly Mergeable[];
  exceptId?: string;
  onPick(record: Mergeable): unknown;
}

function find(book: Book, kind: MergeKind, query: string): readonly Mergeable[] {
  if (kind === 'shops') return query ? book.findShops(query) : book.shops();
  return query ? book.findPeople(query) : book.people();
}

/** The records that another can be merged into, the likely ones first. */
export default function TargetList({ kind, query, likely, exceptId, onPick }: Props): ReactElement {
  const words = useStrings().merge.target;
  const book = useBook();

  const items = useMemo(() => {
    const found = new Set(find(book, kind, query).filter(({ id }) => id !== exceptId));
    const first = likely.filter((record) => found.delete(record));
    const section = (title: string, records: Mergeable[]): (string | Mergeable)[] =>
      records.length > 0 && first.length > 0 ? [title, ...records] : records;
    return [...section(words.likely, first), ...section(words.others[kind], [...found])];
  }, [book, kind, query, likely, exceptId, words]);

  return (
    <RecordList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      ListEmptyComponent={
        query ? (
          <EmptyState icon="search-outline" {...words.noMatch} />
        ) : (
          <EmptyState icon="git-merge-outline" {...words.alone} />
        )
      }
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionBand title={item} />
        ) : (
          <RecordRow record={item} chevron onPress={() => onPick(item)} />
        )
      }
    />
  );
}
