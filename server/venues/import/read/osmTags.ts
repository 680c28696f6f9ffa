import type { Position } from '../../../../domain/geo';
import { fold, isReading } from '../../../../domain/kana';
import { joinAddress, tidyAddress, withBuilding } from '../tidy/address';
import { classifyOsm } from '../tidy/category';
import { isMarkedClosed, tidyName, tidyReading, tidyText } from '../tidy/names';
import { tidyPhone } from '../tidy/phone';
import type { Entry } from './entry';

const NAME_TAGS = [
  'name',
  'name:ja',
  'name:en',
  'official_name',
  'alt_name',
  'name:ja-Latn',
  'name:ja_rm',
];
const READING_TAGS = ['name:ja-Hira', 'name:ja_kana', 'name:ja-Kana', 'name:ja-Hrkt'];
const PHONE_TAGS = ['phone', 'contact:phone', 'mobile', 'contact:mobile'];
const AREA_PARTS = ['province', 'state', 'county', 'city', 'district', 'suburb'];
const PAST_LIVES = ['disused', 'abandoned', 'was', 'closed', 'demolished', 'removed'];

type Tags = ReadonlyMap<string, string>;

/** A tag may hold several values, with semicolons between them. */
function valuesOf(tags: Tags, keys: readonly string[], tidy: (text: string) => string): string[] {
  const values: string[] = [];
  for (const key of keys) {
    for (const value of tags.get(key)?.split(';') ?? []) values.push(tidy(value));
  }
  return values.filter(Boolean);
}

const keysLike = (tags: Tags, pattern: RegExp): string[] =>
  [...tags.keys()].filter((key) => pattern.test(key)).sort();

function addressOf(tags: Tags): string {
  if (keysLike(tags, /^addr:/).length === 0) return '';
  const part = (key: string): string => valuesOf(tags, [`addr:${key}`], tidyAddress)[0] ?? '';
  const quarter = part('quarter');
  const neighbourhood = part('neighbourhood');
  const block = part('block_number');
  const chome = /^\d{1,2}$/.test(neighbourhood) && block ? `${neighbourhood}丁目` : neighbourhood;
  // Japanese addresses go by town and block; the street serves only where no town is given.
  const town = joinAddress([quarter, chome]) || part('street') || part('place');
  const address =
    part('full') || joinAddress([...AREA_PARTS.map(part), town, block, part('housenumber')]);
  const isBareNumber = /^[\d -]+F?$/.test(address);
  const floor = part('floor')
    .replace(/^-(?=\d)/, 'B')
    .replace(/^B?[\d-]+$/, '$&F');
  return isBareNumber ? '' : withBuilding(address, part('housename'), floor);
}

function isShut(tags: Tags): boolean {
  return (
    PAST_LIVES.some((life) => tags.get(life) === 'yes') ||
    /^(?:closed|off)$/.test(tags.get('opening_hours') ?? '')
  );
}

export function entryFromTags(tags: Tags, osmId?: string, position?: Position): Entry {
  const names = valuesOf(tags, NAME_TAGS, tidyName);
  const name =
    names[0] ?? valuesOf(tags, keysLike(tags, /^name:[a-z]{2,3}(?![a-z])/), tidyName)[0] ?? '';
  // Geofabrik's shapefiles call it `fclass`.
  const amenity = tidyText(tags.get('amenity') ?? tags.get('fclass') ?? '');
  const category = classifyOsm(amenity, tags.get('cuisine') ?? '', name);
  if (!category) {
    const wasOne = PAST_LIVES.some((life) =>
      classifyOsm(tags.get(`${life}:amenity`) ?? '', '', ''),
    );
    if (wasOne) return { skipped: 'closed' };
    return {
      skipped: amenity || tags.has('shop') ? 'not a place to eat or drink' : 'no amenity tag',
    };
  }
  if (isShut(tags) || isMarkedClosed(name)) return { skipped: 'closed' };
  if (!name) return { skipped: 'unnamed' };

  const [branch] = valuesOf(tags, ['branch'], tidyName);
  return {
    publisher: 'osm',
    listing: {
      kind: 'osm',
      osmId,
      name: branch && !fold(name).includes(fold(branch)) ? tidyName(`${name} ${branch}`) : name,
      aliases: [...new Set(names)].slice(branch ? 0 : 1),
      reading: valuesOf(tags, READING_TAGS, tidyReading)[0] ?? (isReading(name) ? name : ''),
      address: addressOf(tags),
      phone: valuesOf(tags, PHONE_TAGS, tidyPhone)[0] ?? '',
      lat: position?.lat,
      lng: position?.lng,
      category,
    },
  };
}
