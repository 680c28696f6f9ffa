import { useMemo, useState, type ReactElement } from 'react';
import { likelyFriends, likelyShops } from '../../../../domain/duplicates';
import { EmptyState, Header, Screen, SearchBox } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import { useBook } from '../../../hooks/useBook';
import type { ScreenProps } from '../../../navigation/types';
import { nameOf } from './RecordRow';
import TargetList from './TargetList';

export default function MergeTargetScreen({
  navigation,
  route,
}: ScreenProps<'MergeTarget'>): ReactElement {
  const { kind, sourceId } = route.params;
  const { merge } = useStrings();
  const book = useBook();
  const [query, setQuery] = useState('');
  const source = kind === 'friends' ? book.person(sourceId) : book.shop(sourceId);
  const likely = useMemo(() => {
    if (!source) return [];
    return 'friend' in source ? likelyFriends(book, source) : likelyShops(book, source);
  }, [book, source]);

  return (
    <Screen
      variant="list"
      header={
        <Header
          title={merge.target.title}
          subtitle={source && merge.target.question(nameOf(source))}
          onBack={navigation.goBack}
        >
          <SearchBox label={merge.target.search[kind]} value={query} onChangeText={setQuery} />
        </Header>
      }
    >
      {source ? (
        <TargetList
          kind={kind}
          query={query.trim()}
          likely={likely}
          exceptId={source.id}
          onPick={({ id }) =>
            navigation.navigate('Merge', { kind, sourceId: source.id, targetId: id })
          }
        />
      ) : (
        <EmptyState icon="git-merge-outline" {...merge.gone} />
      )}
    </Screen>
  );
}
