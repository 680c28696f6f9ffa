import type { ReactElement } from 'react';
import { shopInputSchema, type ShopInput } from '../../../../../domain/fields';
import { planShopMerge } from '../../../../../domain/merge';
import { useAccount } from '../../../../context/AppContext';
import { useBook } from '../../../../hooks/useBook';
import type { ScreenProps } from '../../../../navigation/types';
import MergeView from '../../merge/MergeView';
import { shopSide, type Pairing } from '../../merge/pairing';
import { useFinish } from './useFinish';

/** The shared shop never becomes a record, so backing out leaves no duplicate behind. */
export default function MergeSharedShopScreen({
  route,
}: ScreenProps<'MergeSharedShop'>): ReactElement {
  const { shareId, shop, targetId } = route.params;
  const { records } = useAccount();
  const book = useBook();
  const finish = useFinish(shareId);
  const target = book.shop(targetId);

  const pairing: Pairing<ShopInput> | undefined = target && {
    target: shopSide(book, target),
    source: { name: shop.name, encounters: 0, staff: 0 },
    plan: planShopMerge(target, { ...shop, memo: '' }),
    linked: false,
    merge: (values) =>
      records.saveShop({ id: target.id, values, before: shopInputSchema.parse(target) }),
  };
  return <MergeView pairing={pairing ?? 'gone'} onMerged={() => finish('ShopDetail', targetId)} />;
}
