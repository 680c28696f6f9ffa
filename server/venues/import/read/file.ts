import { stat } from 'node:fs/promises';
import { BadFile, type Entry } from './entry';
import { readLicenceCsv } from './licenceCsv';
import { readOsmJson } from './osmJson';
import { joinPieces, readText, type Piece } from './text';

const JSON_START = /^[\s\p{Cc}]*(?:\{|\[\s*[{\]])/u;
const TO_CONVERT: [RegExp, string][] = [
  [/\.xlsx?$/i, 'this is a workbook. Save its sheet as CSV first'],
  [/\.(?:pbf|osm)$/i, 'convert it with osmium first, as docs/venues.md shows'],
  [/\.(?:zip|gz|bz2)$/i, 'this is an archive. Unpack it first'],
];

export interface ReadOptions {
  encoding?: string;
  /** Told how much of the file has been read, from 0 to 1. */
  onRead?: (share: number) => void;
}

async function headOf(path: string, encoding: string): Promise<string> {
  for await (const pieces of readText(path, encoding)) return joinPieces(pieces);
  return '';
}

/** A file's entries, some at a time. Its contents tell the format. Throws `BadFile`. */
export async function* readVenueFile(
  path: string,
  { encoding = 'utf-8', onRead }: ReadOptions = {},
): AsyncGenerator<Entry[]> {
  const file = await stat(path).catch(() => undefined);
  if (!file?.isFile()) throw new BadFile(file ? 'this is not a file' : 'there is no such file');
  const advice = TO_CONVERT.find(([extension]) => extension.test(path))?.[1];
  if (advice) throw new BadFile(advice);

  const head = await headOf(path, encoding);
  if (!head.trim()) throw new BadFile('the file is empty', 1);
  const open = (): AsyncIterable<Piece[]> =>
    readText(path, encoding, (bytes) => onRead?.(bytes / file.size));
  yield* JSON_START.test(head) ? readOsmJson(open) : readLicenceCsv(open(), head);
}
