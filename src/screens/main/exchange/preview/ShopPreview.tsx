import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { likelyShops } from '../../../../../domain/duplicates';
import type { SharedShop } from '../../../../../domain/wire/shopShare';
import { Button, Card, useToast } from '../../../../components/ui';
import { useAccount, useServices } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import type { StackNavigation } from '../../../../navigation/types';
import SharedShopRows from '../SharedShopRows';
import MergeOffer from './MergeOffer';
import PreviewPage from './PreviewPage';
import { useFinish } from './useFinish';

interface Props {
  shareId: string;
  shop: SharedShop;
}

export default function ShopPreview({ shareId, shop }: Props): ReactElement {
  const { actions, exchange } = useStrings();
  const words = exchange.preview;
  const navigation = useNavigation<StackNavigation>();
  const { random } = useServices();
  const { records } = useAccount();
  const book = useBook();
  const finish = useFinish(shareId);
  const toast = useToast();
  const [id] = useState(() => random.uuid());
  const likely = useMemo(() => likelyShops(book, { ...shop, id }), [book, shop, id]);

  async function add(): Promise<void> {
    await records.saveShop({ id, values: { ...shop, memo: '' } });
    toast(words.added(shop.name));
    await finish('ShopDetail', id);
  }

  return (
    <PreviewPage
      subtitle={words.sharedShop}
      footer={<Button icon="add" title={actions.add} onPress={add} />}
    >
      <Card rows>
        <SharedShopRows shop={shop} />
      </Card>
      <MergeOffer
        kind="shops"
        likely={likely}
        onPick={(target) =>
          navigation.navigate('MergeSharedShop', { shareId, shop, targetId: target.id })
        }
      />
    </PreviewPage>
  );
}
