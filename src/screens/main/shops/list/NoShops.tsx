import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import NothingSaved from '../../../../components/NothingSaved';
import { Button } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import type { StackNavigation } from '../../../../navigation/types';

interface Props {
  query: string;
}

export default function NoShops({ query }: Props): ReactElement {
  const { empty, search } = useStrings().shops;
  const navigation = useNavigation<StackNavigation>();
  if (!query) return <NothingSaved icon="beer-outline" {...empty} />;
  return (
    <NothingSaved icon="search-outline" tint="neutral" {...empty} {...search.none}>
      <Button
        icon="add"
        title={search.add}
        onPress={() => navigation.navigate('ShopEdit', { name: query })}
      />
    </NothingSaved>
  );
}
