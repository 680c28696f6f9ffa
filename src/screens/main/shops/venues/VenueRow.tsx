import type { ReactElement } from 'react';
import { NEARBY_RADIUS } from '../../../../../domain/geo';
import { streetOf } from '../../../../../domain/shopDetails';
import type { Venue, VenueCategory } from '../../../../../domain/wire/venue';
import { ListRow, type IconName } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { dotted } from '../../../../i18n/dotted';
import { wordDistance } from '../wordDistance';

const ICONS: Record<VenueCategory, IconName> = {
  bar: 'wine-outline',
  izakaya: 'beer-outline',
  restaurant: 'restaurant-outline',
  cafe: 'cafe-outline',
};

interface Props {
  venue: Venue;
  /** In metres. */
  distance: number | undefined;
  onPress(): unknown;
}

export default function VenueRow({ venue, distance, onPress }: Props): ReactElement {
  const { categories } = useStrings().hereNow;
  const { name, address, category } = venue;
  const nearby = distance !== undefined && distance <= NEARBY_RADIUS;
  return (
    <ListRow
      // Farther off, it is the end of the name and the town that tell one branch from another.
      clipped={nearby}
      icon={ICONS[category]}
      title={name}
      subtitle={dotted(categories[category], nearby ? streetOf(address) : address)}
      {...wordDistance(distance)}
      onPress={onPress}
    />
  );
}
