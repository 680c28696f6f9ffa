import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';
import { lastNightOf } from '../../../../domain/book/whosWho';
import type { Shop } from '../../../../domain/records';
import { streetOf } from '../../../../domain/shopDetails';
import { ListRow } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { useTonight } from '../../../hooks/useTonight';
import { dotted } from '../../../i18n/dotted';
import { wordDistance } from './wordDistance';

interface Props extends Pick<ComponentProps<typeof ListRow>, 'icon' | 'onPress'> {
  shop: Shop;
  /** In metres. Shown in place of how long ago someone was last met there. */
  distance?: number;
}

export default function ShopRow({
  shop,
  distance,
  icon = 'beer-outline',
  onPress,
}: Props): ReactElement {
  const { dates, shops } = useStrings();
  const { night, shop: here } = useTonight();
  const regulars = useStore(useAccount().notebook, ({ book }) => book.regularsAt(shop.id));
  const lastNight = lastNightOf(regulars);
  const known = regulars.length > 0 && shops.known(regulars.length);
  const tonight = shop.id === here?.id;

  return (
    <ListRow
      clipped
      icon={icon}
      title={shop.name}
      badge={tonight ? shops.tonight.badge : undefined}
      subtitle={dotted(known, streetOf(shop.address)) || shop.reading}
      note={lastNight && !tonight ? dates.age(lastNight, night) : undefined}
      {...wordDistance(distance)}
      onPress={onPress}
    />
  );
}
