import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { LIMITS } from '../../../../../domain/fields';
import type { Position } from '../../../../../domain/geo';
import { savedShopFor } from '../../../../../domain/hereNow';
import type { Shop } from '../../../../../domain/records';
import { VENUE_FIELDS, filledFrom } from '../../../../../domain/shopDetails';
import { isVenueText, type Venue } from '../../../../../domain/wire/venue';
import NameFields from '../../../../components/NameFields';
import { useServices } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useVenues } from '../../../../hooks/useVenues';
import type { ShopStart } from '../routes';
import KnownShops from './KnownShops';
import type { ShopForm } from './shopForm';
import VenueMatches from './VenueMatches';

interface Props {
  form: ShopForm;
  id: string;
  saved: Shop | undefined;
  start: ShopStart;
  /** The user chose a shop that they have already. */
  onKnown(shop: Shop): unknown;
}

/** A shop's name and reading. Typing the name looks it up, and a match fills in the form. */
export default function ShopNameFields({ form, id, saved, start, onKnown }: Props): ReactElement {
  const { fields, hereNow, shops } = useStrings();
  const { locator } = useServices();
  const book = useBook();
  const [picked, setPicked] = useState(start.venue);
  // Someone who chose to enter a shop by hand has just seen what its name finds.
  const [text, setText] = useState(start.hereOn ? '' : (start.name ?? ''));
  const [lastFix, setLastFix] = useState<Position>();
  useEffect(() => void locator.recent().then(setLastFix), [locator]);

  const from = start.position ?? lastFix;
  const lookup = useVenues({ text, from });
  const matches = (lookup.data ?? []).map((venue) => ({ venue, shop: savedShopFor(book, venue) }));

  function fill(venue: Venue): void {
    const { lat, lng, placeId, ...typed } = form.getValues();
    const values = {
      ...typed,
      lat: lat ?? undefined,
      lng: lng ?? undefined,
      placeId: placeId ?? undefined,
    };
    const filled = filledFrom(venue, values, { saved, picked });
    for (const field of VENUE_FIELDS) form.setValue(field, filled[field] ?? null);
    form.clearErrors(VENUE_FIELDS);
    setPicked(venue);
    setText('');
    Keyboard.dismiss();
  }

  function hint(): string {
    if (!isVenueText(text)) return picked ? shops.lookup.filled : shops.lookup.idle;
    if (lookup.isFetching) return hereNow.searching;
    if (lookup.isError) return hereNow.offline.title;
    return matches.length > 0 ? shops.lookup.found : shops.lookup.none;
  }

  return (
    <NameFields
      form={form}
      name="name"
      label={fields.shopName}
      limit={LIMITS.shopName}
      hint={hint()}
      indexed
      autoFocus={!saved && !start.venue && !start.name}
      onChangeText={setText}
    >
      <KnownShops
        form={form}
        id={id}
        found={matches.flatMap(({ shop }) => shop ?? [])}
        onPress={onKnown}
      />
      <VenueMatches
        venues={matches.flatMap(({ venue, shop }) => (!shop || shop.id === id ? venue : []))}
        from={from}
        onPick={fill}
        onDismiss={() => setText('')}
      />
    </NameFields>
  );
}
