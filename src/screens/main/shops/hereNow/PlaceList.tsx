import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import type { Position } from '../../../../../domain/geo';
import { distanceTo, type PlaceSection } from '../../../../../domain/hereNow';
import type { Shop } from '../../../../../domain/records';
import { NEARBY_GROUP_CAP } from '../../../../../domain/venueSearch';
import type { Venue } from '../../../../../domain/wire/venue';
import { PullToRefresh, SectionBand, useLargeText } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useResultsList } from '../../../../hooks/useResultsList';
import ShopRow from '../ShopRow';
import { useOpenShop } from '../useOpenShop';
import VenueRow from '../venues/VenueRow';

type Entry = PlaceSection | Shop | Venue;

function keyOf(entry: Entry): string {
  if ('heading' in entry) return entry.heading;
  return 'id' in entry ? entry.id : entry.placeId;
}

function typeOf(entry: Entry): string {
  if ('heading' in entry) return 'heading';
  return 'id' in entry ? 'shop' : 'venue';
}

interface Props {
  position: Position | undefined;
  text: string;
  sections: readonly PlaceSection[];
  above: ReactElement;
  below: ReactElement;
  onVenue(venue: Venue): void;
  onRefresh(): Promise<unknown>;
}

/** The user's own shops, where a tap checks in, and then the venues. */
export default function PlaceList({
  position,
  text,
  sections,
  above,
  below,
  onVenue,
  onRefresh,
}: Props): ReactElement {
  const words = useStrings().hereNow;
  const { tonight } = useAccount();
  const large = useLargeText();
  const openShop = useOpenShop();
  const list = useResultsList<Entry>(text);

  const entries = useMemo(
    () => sections.flatMap((section): Entry[] => [section, ...section.places]),
    [sections],
  );

  async function checkIn({ id }: Shop): Promise<void> {
    await tonight.checkIn(id);
    openShop(id);
  }

  function noteOn({ heading, places }: PlaceSection): string | undefined {
    if (heading === 'own' || heading === 'recent') return words.tapToCheckIn;
    return places.length === NEARBY_GROUP_CAP ? words.nearest(NEARBY_GROUP_CAP) : undefined;
  }

  function drawEntry(entry: Entry): ReactElement {
    if ('heading' in entry)
      return (
        <SectionBand
          title={words.headings[entry.heading]}
          note={large ? undefined : noteOn(entry)}
        />
      );
    const distance = distanceTo(entry, position);
    return 'id' in entry ? (
      <ShopRow starred shop={entry} distance={distance} onPress={() => checkIn(entry)} />
    ) : (
      <VenueRow venue={entry} distance={distance} onPress={() => onVenue(entry)} />
    );
  }

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={entries}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item }) => drawEntry(item)}
      ListHeaderComponent={above}
      ListFooterComponent={below}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
    />
  );
}
