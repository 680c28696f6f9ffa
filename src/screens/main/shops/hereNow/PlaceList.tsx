import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import type { Position } from '../../../../../domain/geo';
import {
  distanceTo,
  ownShopsHere,
  placeSections,
  type PlaceSection,
} from '../../../../../domain/hereNow';
import type { Shop } from '../../../../../domain/records';
import { NEARBY_GROUP_CAP } from '../../../../../domain/venueSearch';
import type { Venue } from '../../../../../domain/wire/venue';
import { PullToRefresh, SectionBand } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useResultsList } from '../../../../hooks/useResultsList';
import { useTonight } from '../../../../hooks/useTonight';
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
  venues: readonly Venue[] | undefined;
  above: ReactElement;
  /** Is told whether any place is listed. */
  below(listed: boolean): ReactElement;
  onVenue(venue: Venue): void;
  onRefresh(): Promise<unknown>;
}

/** The user's own shops, where a tap checks in, and then the venues. */
export default function PlaceList({
  position,
  text,
  venues,
  above,
  below,
  onVenue,
  onRefresh,
}: Props): ReactElement {
  const { headings, nearest } = useStrings().hereNow;
  const account = useAccount();
  const book = useBook();
  const { shop: tonight } = useTonight();
  const openShop = useOpenShop();
  const list = useResultsList<Entry>(text);

  const own = useMemo(
    () => ownShopsHere(book, { position, text, tonight }),
    [book, position, text, tonight],
  );
  const entries = useMemo(
    () =>
      placeSections(book, own, venues ?? []).flatMap((section): Entry[] => [
        section,
        ...section.places,
      ]),
    [book, own, venues],
  );

  async function checkIn({ id }: Shop): Promise<void> {
    await account.tonight.checkIn(id);
    openShop(id);
  }

  function drawEntry(entry: Entry): ReactElement {
    if ('heading' in entry) {
      const capped = entry.places.length === NEARBY_GROUP_CAP;
      return (
        <SectionBand
          note={capped ? nearest(NEARBY_GROUP_CAP) : undefined}
          {...headings[entry.heading]}
        />
      );
    }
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
      ListFooterComponent={below(entries.length > 0)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
    />
  );
}
