import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Invented venues in the shapes that the publishers use.

const ORIGIN = { lat: 35.65, lng: 139.7 };

export const at = (metresNorth: number, metresEast = 0) => ({
  lat: Number((ORIGIN.lat + metresNorth / 111_195).toFixed(7)),
  lng: Number((ORIGIN.lng + metresEast / 90_355).toFixed(7)),
});

export function node(
  id: number,
  name: string,
  position = at(0),
  tags: Record<string, string> = {},
) {
  return {
    type: 'node',
    id,
    lat: position.lat,
    lon: position.lng,
    tags: { amenity: 'bar', name, ...tags },
  };
}
export type OsmNode = ReturnType<typeof node>;

export const overpass = (...elements: object[]) =>
  JSON.stringify({ version: 0.6, elements }, null, 2);

/** With no id, as some exporters write them. */
export const feature = ({ lat, lon, tags }: OsmNode) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lon, lat] },
  properties: tags,
});

export const geojson = (...features: object[]) =>
  JSON.stringify({ type: 'FeatureCollection', features });

const MINISTRY_HEADERS = {
  row: '行番号',
  name: '営業施設名称、屋号又は商号',
  reading: '営業施設名称、屋号又は商号（フリガナ）',
  trade: '営業の種類',
  style: '業態',
  address: '営業施設所在地',
  building: '営業施設方書',
  lat: '緯度',
  lng: '経度',
  phone: '営業施設電話番号',
  closedOn: '廃業年月日',
  status: '申請区分',
};
export type Licence = Partial<Record<keyof typeof MINISTRY_HEADERS, string | number>>;

export function ministryCsv(...licences: Licence[]) {
  const rows: Licence[] = [
    MINISTRY_HEADERS,
    ...licences.map((row) => ({ row: 'fBiz1', trade: '① 飲食店営業', ...row })),
  ];
  const columns = Object.keys(MINISTRY_HEADERS) as (keyof Licence)[];
  return rows
    .map((row) => `${columns.map((column) => `"${row[column] ?? ''}"`).join()}\n`)
    .join('');
}

export function scratchFiles() {
  const root = mkdtempSync(path.join(tmpdir(), 'najimi-venues-'));
  return {
    /** Each file gets a folder of its own, so that names may repeat. */
    write(name: string, contents: string | Buffer) {
      const file = path.join(mkdtempSync(root + path.sep), name);
      writeFileSync(file, contents);
      return file;
    },
    remove: () => rmSync(root, { recursive: true }),
  };
}

/** `屋号,所在地` and `居酒屋あ,見本市本町1-2`, in Shift_JIS. */
export const SHIFT_JIS_CSV = Buffer.from(
  '89ae8d862c8f8a8ddd926e0a8b8f8ef089ae82a02c8ca9967b8e73967b92ac312d320a',
  'hex',
);
