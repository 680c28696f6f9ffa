import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { indexRow, type IndexRow } from '../../../../../domain/kana';
import type { Shop } from '../../../../../domain/records';
import RecordList from '../../../../components/RecordList';
import { SectionBand } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useResultsList } from '../../../../hooks/useResultsList';
import type { StackNavigation } from '../../../../navigation/types';
import ShopRow from '../ShopRow';
import NoShops from './NoShops';

const rowOf = (shop: Shop | undefined): IndexRow | undefined =>
  shop && indexRow(shop.reading || shop.name);

interface Props {
  query: string;
}

/** Every shop under its row of the syllabary, or those that match the query. */
export default memo(function ShopList({ query }: Props): ReactElement {
  const { other } = useStrings().people.index;
  const navigation = useNavigation<StackNavigation>();
  const book = useBook();
  const shops = useMemo(() => (query ? book.findShops(query) : book.shops()), [book, query]);
  const list = useResultsList<Shop>(query);
  if (shops.length === 0) return <NoShops query={query} />;

  return (
    <RecordList
      ref={list}
      data={shops}
      keyExtractor={({ id }) => id}
      renderItem={({ item: shop, index }) => {
        const row = !query && rowOf(shop);
        return (
          <>
            {row && row !== rowOf(shops[index - 1]) && (
              <SectionBand title={row === 'other' ? other : row} />
            )}
            <ShopRow
              shop={shop}
              onPress={() => navigation.navigate('ShopDetail', { id: shop.id })}
            />
          </>
        );
      }}
    />
  );
});
