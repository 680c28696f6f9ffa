import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';
import { lastNightOf } from '../../../../domain/book/whosWho';
import { daysBetween } from '../../../../domain/day';
import type { Shop } from '../../../../domain/records';
import { streetOf } from '../../../../domain/shopDetails';
import { ListRow } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { useTonight } from '../../../hooks/useTonight';
import { dotted } from '../../../i18n/dotted';
import { wordDistance } from './wordDistance';

/** A shop's icon stays lit for this many days after someone was met there. */
const LIT_DAYS = 30;

interface Props extends Pick<ComponentProps<typeof ListRow>, 'onPress'> {
  shop: Shop;
  /** In metres. Shown in place of how long ago someone was last met there. */
  distance?: number;
  /** Sets it apart from venues in the same list. */
  starred?: boolean;
}

export default function ShopRow({ shop, distance, starred, onPress }: Props): ReactElement {
  const { dates, shops } = useStrings();
  const { night, shop: here } = useTonight();
  const regulars = useStore(useAccount().notebook, ({ book }) => book.regularsAt(shop.id));
  const lastNight = lastNightOf(regulars);
  const known = regulars.length > 0 && shops.known(regulars.length);
  const tonight = shop.id === here?.id;
  const lately = lastNight && daysBetween(lastNight, night) < LIT_DAYS;

  return (
    <ListRow
      clipped
      icon={starred ? 'star' : 'beer-outline'}
      tint={starred || tonight || lately ? 'accent' : 'neutral'}
      title={shop.name}
      badge={tonight ? shops.tonight.badge : undefined}
      subtitle={dotted(known, streetOf(shop.address)) || shop.reading}
      note={lastNight && !tonight ? dates.age(lastNight, night) : undefined}
      {...wordDistance(distance)}
      onPress={onPress}
    />
  );
}
