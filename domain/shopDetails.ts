import type { ShopInput } from './fields';
import { fold } from './kana';
import { isBlank } from './text';
import type { Venue } from './wire/venue';

export const BLANK_SHOP: ShopInput = { name: '', reading: '', address: '', phone: '', memo: '' };

const PREFECTURE = /^(東京都|北海道|京都府|大阪府|\D{2,3}県)\s*/;
const CITY = /^((四日市|廿日市|野々市)市|\D{1,6}?[市区](?![郡町]))(\D{1,4}?区)?\s*/;

/** An address without its prefecture, city and ward, which every place nearby shares. */
export function streetOf(address: string): string {
  return address.replace(PREFECTURE, '').replace(CITY, '') || address;
}

const GAP = '[\\s().\\-‐‑–—―−ー]*';
const digits = (count: string): string => `(?:${GAP}\\d){${count}}`;
/** International, mobile, landline or local. Their lengths keep a "17時から" from being dialled too. */
const PHONE_NUMBER = new RegExp(
  [
    `\\+${digits('7,15')}`,
    `0[25-9]0${digits('8')}`,
    `0${digits('9')}(?!\\d)`,
    `\\d${digits('5,')}`,
  ].join('|'),
);

/** The link that dials the first number in what the user typed, if there is one. */
export function callLink(phone: string): string | undefined {
  const [number] = PHONE_NUMBER.exec(phone.normalize('NFKC')) ?? [];
  return number && `tel:${number.replace(/[^+\d]/g, '')}`;
}

export const VENUE_FIELDS = [
  'name',
  'reading',
  'address',
  'phone',
  'lat',
  'lng',
  'placeId',
] as const;
export type VenueFields = Pick<ShopInput, (typeof VENUE_FIELDS)[number]>;

interface Origins {
  /** The shop as it is saved, if the form edits one. */
  saved?: VenueFields;
  /** The venue that filled the form before this one. */
  picked?: Venue;
}

/**
 * A form's fields once a venue is picked. Where the venue has nothing, what the user gave stays, but
 * not what an earlier pick gave, nor the reading of the few characters that were typed to find it.
 */
export function filledFrom(
  venue: Venue,
  form: VenueFields,
  { saved, picked }: Origins = {},
): VenueFields {
  // A saved shop or a resumed draft has no `picked`, but its `placeId` shows that it had one.
  const isAnotherVenue = form.placeId !== undefined && form.placeId !== venue.placeId;
  const previous = picked ?? (isAnotherVenue ? form : undefined);
  function chooseValue<Field extends keyof VenueFields>(field: Field): VenueFields[Field] {
    return isBlank(venue[field]) && form[field] !== previous?.[field] ? form[field] : venue[field];
  }
  const readingHolds = fold(form.name) === fold(venue.name) || form.reading === saved?.reading;
  return {
    name: venue.name,
    reading: readingHolds ? chooseValue('reading') : venue.reading,
    address: chooseValue('address'),
    phone: chooseValue('phone'),
    lat: chooseValue('lat'),
    lng: chooseValue('lng'),
    placeId: venue.placeId,
  };
}
