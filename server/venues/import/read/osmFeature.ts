import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../../../domain/fields';
import type { Position } from '../../../../domain/geo';
import { BadFile, type Entry } from './entry';
import { entryFromTags } from './osmTags';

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
  const id = properties['@id'] ?? properties.osm_id ?? properties.id;
  const type = properties['@type'] ?? properties.osm_type ?? properties.type;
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

/** GDAL and QGIS pack most tags into `other_tags`: "amenity"=>"bar","phone"=>"…". */
const PACKED_TAG = /"([^"]+)"=>"((?:[^"\\]|\\.)*)"/g;

function textTags(properties: Record<string, unknown>): Map<string, string> {
  const tags = new Map<string, string>();
  for (const key of Object.keys(properties)) {
    const value = properties[key];
    if (typeof value === 'string' || typeof value === 'number') tags.set(key, String(value));
  }
  for (const [, key = '', value = ''] of tags.get('other_tags')?.matchAll(PACKED_TAG) ?? []) {
    tags.set(key, value.replace(/\\(.)/g, '$1'));
  }
  return tags;
}

export function osmEntry(value: unknown, line: number): Entry {
  try {
    const { osmId, tags, outline } = parseObject(value);
    return entryFromTags(textTags(tags), osmId, centreOf(outline));
  } catch (error) {
    if (!(error instanceof z.ZodError)) throw error;
    const causes = error.issues.map(({ path, message }) => [...path.slice(-1), message].join(': '));
    throw new BadFile(`the value that ends here can't be read (${causes.join('; ')})`, line);
  }
}
