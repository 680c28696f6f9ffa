import { z } from 'zod';
import type { Entry } from './entry';
import { readJsonValues } from './jsonValues';
import { osmEntry } from './osmFeature';
import type { Piece } from './text';

const waySchema = z.looseObject({ nodes: z.array(z.number()) });
const nodeSchema = z.object({ id: z.number(), lat: z.number(), lon: z.number() });

/** Overpass's `out body` gives a way only its nodes' ids, and lists them before or after it. */
interface BareWay {
  way: z.infer<typeof waySchema>;
  line: number;
}

async function placeWays(ways: readonly BareWay[], text: AsyncIterable<Piece[]>): Promise<Entry[]> {
  const nodes = new Map<number, object | null>();
  for (const { way } of ways) for (const id of way.nodes) nodes.set(id, null);
  for await (const values of readJsonValues(text)) {
    for (const { value } of values) {
      const node = nodeSchema.safeParse(value).data;
      if (node && nodes.has(node.id)) nodes.set(node.id, node);
    }
  }
  return ways.map(({ way, line }) =>
    osmEntry({ ...way, geometry: way.nodes.map((id) => nodes.get(id)) }, line),
  );
}

/** Reads Overpass JSON, GeoJSON and GeoJSON sequences. Only a file with bare ways is read twice. */
export async function* readOsmJson(open: () => AsyncIterable<Piece[]>): AsyncGenerator<Entry[]> {
  const bareWays: BareWay[] = [];
  for await (const values of readJsonValues(open())) {
    yield values.flatMap(({ value, line }) => {
      const entry = osmEntry(value, line);
      const isUnplaced = 'listing' in entry && entry.listing.lat === undefined;
      const way = isUnplaced && waySchema.safeParse(value).data;
      if (way) bareWays.push({ way, line });
      return way ? [] : entry;
    });
  }
  if (bareWays.length > 0) yield await placeWays(bareWays, open());
}
