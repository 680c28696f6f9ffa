import type { ReactElement } from 'react';
import { positionOf } from '../../../../domain/geo';
import type { SharedShop } from '../../../../domain/wire/shopShare';
import { ListRow } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';

interface Props {
  shop: SharedShop;
}

/** All that a shop's code carries. Sender and receiver see these same rows. */
export default function SharedShopRows({ shop }: Props): ReactElement {
  const words = useStrings().exchange.preview;
  const { name, reading, address, phone } = shop;
  return (
    <>
      <ListRow icon="beer-outline" title={name} subtitle={reading} />
      {address !== '' && <ListRow icon="location-outline" tint="neutral" title={address} />}
      {phone !== '' && <ListRow icon="call-outline" tint="neutral" title={phone} />}
      {positionOf(shop) && <ListRow icon="navigate-outline" tint="neutral" {...words.position} />}
    </>
  );
}
