import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../../../domain/fields';
import type { Position } from '../../../../domain/geo';
import { fold, isReading } from '../../../../domain/kana';
import { joinAddress, tidyAddress, withBuilding } from '../tidy/address';
import { classifyOsm } from '../tidy/category';
import { isMarkedClosed, tidyName, tidyReading, tidyText } from '../tidy/names';
import { tidyPhone } from '../tidy/phone';
import { BadFile, type Entry } from './entry';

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

const tagsSchema = z.record(z.string(), z.unknown()).nullish();
const idSchema = z.union([z.string(), z.number()]).nullish();
const pointSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
type Point = z.infer<typeof pointSchema>;

const featureSchema = z.object({
  type: z.literal('Feature'),
  id: idSchema,
  properties: tagsSchema,
  geometry: z.object({ coordinates: z.array(z.unknown()).optional() }).nullish(),
});

const elementSchema = pointSchema.partial().extend({
  type: z.enum(['node', 'way', 'relation', 'area', 'count']),
  id: idSchema,
  tags: tagsSchema,
  center: pointSchema.optional(),
  bounds: z
    .object({
      minlat: latitudeSchema,
      minlon: longitudeSchema,
      maxlat: latitudeSchema,
      maxlon: longitudeSchema,
    })
    .transform(({ minlat, minlon, maxlat, maxlon }) => [
      { lat: minlat, lon: minlon },
      { lat: maxlat, lon: maxlon },
    ])
    .optional(),
  geometry: z.array(pointSchema.nullable()).optional(),
});

const objectSchema = z.discriminatedUnion('type', [featureSchema, elementSchema], {
  error: 'expected a GeoJSON feature or an Overpass element',
});

interface OsmObject {
  osmId?: string;
  tags: Record<string, unknown>;
  outline: Point[];
}
type Tag = (key: string) => string;

/** Exporters write `node/1`, `n1`, or the type and the number apart. */
function osmIdOf(text: string): string | undefined {
  const [, letter, number] = /^([nwra])(?:ode|ay|elation)?\/?(\d+)$/.exec(text) ?? [];
  if (!number) return undefined;
  // osmium numbers an area as twice its way, or twice its relation plus one.
  if (letter === 'a')
    return `${Number(number) % 2 ? 'relation' : 'way'}/${Math.floor(Number(number) / 2)}`;
  return `${['node', 'way', 'relation'].find((type) => type[0] === letter)}/${number}`;
}

function pointsIn(coordinates: unknown[]): Point[] {
  if (coordinates.every(Array.isArray)) return coordinates.flatMap(pointsIn);
  return [pointSchema.parse({ lon: coordinates[0], lat: coordinates[1] })];
}

function parseObject(value: unknown): OsmObject {
  const object = objectSchema.parse(value);
  if (object.type !== 'Feature') {
    const { type, id, tags, lat, lon, center, bounds, geometry } = object;
    const point = lat === undefined || lon === undefined ? center : { lat, lon };
    const outline = point ? [point] : (bounds ?? geometry?.filter((node) => node !== null) ?? []);
    return { osmId: osmIdOf(`${type}/${id}`), tags: tags ?? {}, outline };
  }
  const properties = object.properties ?? {};
  const id = properties['@id'] ?? properties.id ?? properties.osm_id;
  const type = properties['@type'] ?? properties.type ?? properties.osm_type;
  return {
    osmId: osmIdOf(`${type}/${id}`) ?? osmIdOf(`${id}`) ?? osmIdOf(`${object.id}`),
    tags: (typeof properties.tags === 'object' && tagsSchema.parse(properties.tags)) || properties,
    outline: pointsIn(object.geometry?.coordinates ?? []),
  };
}

/** The middle of the bounding box, which is what Overpass gives as a way's centre. */
function centreOf(outline: readonly Point[]): Position | undefined {
  if (outline.length === 0) return undefined;
  const middle = (axis: keyof Point): number => {
    const low = outline.reduce((least, point) => Math.min(least, point[axis]), Infinity);
    const high = outline.reduce((most, point) => Math.max(most, point[axis]), -Infinity);
    return Math.round(((low + high) / 2) * 1e7) / 1e7;
  };
  return { lat: middle('lat'), lng: middle('lon') };
}

function addressOf(tag: Tag): string {
  const part = (key: string): string => {
    const [value = ''] = tag(`addr:${key}`).split(';');
    return value && tidyAddress(value);
  };
  const [quarter, neighbourhood, block] = [
    part('quarter'),
    part('neighbourhood'),
    part('block_number'),
  ];
  const isChome = /^\d{1,2}$/.test(neighbourhood) && block !== '';
  // Japanese addresses go by town and block; the street serves only where no town is given.
  const town =
    quarter || neighbourhood
      ? [quarter, neighbourhood + (isChome ? '丁目' : '')]
      : [part('street') || part('place')];
  const parts = [...AREA_PARTS.map(part), joinAddress(town), block, part('housenumber')];
  const floor = part('floor')
    .replace(/^-(?=\d)/, 'B')
    .replace(/^B?[\d-]+$/, '$&F');
  const address = part('full') || joinAddress(parts);
  const isBareNumber = /^[\d -]+F?$/.test(address);
  return isBareNumber ? '' : withBuilding(address, part('housename'), floor);
}

function entryOf({ osmId, tags, outline }: OsmObject): Entry {
  const tag: Tag = (key) => {
    const value = tags[key];
    return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
  };
  const valuesOf = (keys: string[], tidy: (text: string) => string): string[] =>
    keys
      .flatMap((key) => tag(key).split(';'))
      .filter(Boolean)
      .map(tidy)
      .filter(Boolean);

  const names = valuesOf(NAME_TAGS, tidyName);
  const [name = ''] = names.length
    ? names
    : valuesOf(
        Object.keys(tags)
          .filter((key) => /^name:[a-z]{2,3}(?![a-z])/.test(key))
          .sort(),
        tidyName,
      );
  const category = classifyOsm(tidyText(tag('amenity')), tag('cuisine'), name);
  if (!category) {
    const wasOne = PAST_LIVES.some((life) => classifyOsm(tag(`${life}:amenity`), '', ''));
    return { skipped: wasOne ? 'closed' : 'not a place to eat or drink' };
  }
  const isShut =
    PAST_LIVES.some((life) => tag(life) === 'yes') || /^(?:closed|off)$/.test(tag('opening_hours'));
  if (isShut || isMarkedClosed(name)) return { skipped: 'closed' };
  if (!name) return { skipped: 'unnamed' };

  const branch = tidyName(tag('branch'));
  const [reading = isReading(name) ? name : ''] = valuesOf(READING_TAGS, tidyReading);
  return {
    publisher: 'osm',
    listing: {
      kind: 'osm',
      osmId,
      name: branch && !fold(name).includes(fold(branch)) ? tidyName(`${name} ${branch}`) : name,
      aliases: [...new Set(names)].slice(branch ? 0 : 1),
      reading,
      address: addressOf(tag),
      phone: valuesOf(PHONE_TAGS, tidyPhone)[0] ?? '',
      ...centreOf(outline),
      category,
    },
  };
}

export function osmEntry(value: unknown, line: number): Entry {
  try {
    return entryOf(parseObject(value));
  } catch (error) {
    if (!(error instanceof z.ZodError)) throw error;
    const causes = error.issues.map(({ path, message }) => [...path.slice(-1), message].join(': '));
    throw new BadFile(`the value that ends here can't be read (${causes.join('; ')})`, line);
  }
}
