import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import type { Regular } from '../../../../../domain/book/visits';
import RecordGone from '../../../../components/RecordGone';
import RecordList from '../../../../components/RecordList';
import { EmptyState, Header, Screen, SearchBox } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useResultsList } from '../../../../hooks/useResultsList';
import { useToday } from '../../../../hooks/useToday';
import { dotted } from '../../../../i18n/dotted';
import type { ScreenProps } from '../../../../navigation/types';
import RegularRow from './RegularRow';
import { useRegulars } from './useRegulars';

/** Everyone met at one shop, however many, and a search among them alone. */
export default function RegularsScreen({
  navigation,
  route,
}: ScreenProps<'Regulars'>): ReactElement {
  const { people, shops } = useStrings();
  const book = useBook();
  const today = useToday();
  const shop = book.shop(route.params.shopId);
  const shopId = shop?.id ?? route.params.shopId;
  const regulars = useRegulars(shopId);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const list = useResultsList<Regular>(query);

  const shown = useMemo(() => {
    if (!query) return regulars;
    const found = new Set(book.findPeople(query).map(({ id }) => id));
    return regulars.filter(({ person }) => found.has(person.id));
  }, [book, regulars, query]);
  if (!shop) return <RecordGone kind="shops" id={shopId} />;

  return (
    <Screen
      variant="list"
      header={
        <Header
          title={shops.regulars.title}
          subtitle={dotted(people.headcount(regulars.length), shop.name)}
          onBack={navigation.goBack}
        >
          <SearchBox
            label={shops.regulars.search}
            placeholder={people.search.placeholder}
            value={typed}
            onChangeText={setTyped}
          />
        </Header>
      }
    >
      <RecordList
        ref={list}
        data={shown}
        keyExtractor={({ person }) => person.id}
        ListEmptyComponent={
          <EmptyState icon="search-outline" tint="neutral" {...people.search.none} />
        }
        renderItem={({ item: { person, times } }) => (
          <RegularRow person={person} times={times} shopId={shopId} today={today} />
        )}
      />
    </Screen>
  );
}
