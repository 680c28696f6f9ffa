import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { shopInputSchema } from '../../domain/fields';
import type { Entry } from '../../server/venues/import/read/entry';
import { readVenueFile } from '../../server/venues/import/read/file';
import {
  SHIFT_JIS_CSV,
  at,
  feature,
  geojson,
  ministryCsv,
  node,
  overpass,
  scratchFiles,
} from '../support/venueFiles';

const files = scratchFiles();
afterAll(files.remove);

async function read(contents: string | Buffer, encoding?: string) {
  const entries: Entry[] = [];
  for await (const some of readVenueFile(files.write('data', contents), { encoding }))
    entries.push(...some);
  return entries;
}
const listings = async (contents: string | Buffer, encoding?: string) =>
  (await read(contents, encoding)).flatMap((entry) => ('listing' in entry ? entry.listing : []));
const reasons = async (contents: string) =>
  (await read(contents)).map((entry) => 'skipped' in entry && entry.skipped);
const tagged = async (tags: Record<string, string>) =>
  (await listings(overpass(node(1, '月', at(0), tags))))[0];

describe('OpenStreetMap', () => {
  const bar = node(7, 'Bar 月');
  const osmium = JSON.stringify({
    ...feature(bar),
    properties: { '@type': 'node', '@id': 7, ...bar.tags },
  });

  test.each([
    ['Overpass JSON', overpass(bar)],
    ['overpass turbo GeoJSON', `\ufeff${geojson({ ...feature(bar), id: 'node/7' })}`],
    ['a GeoJSON sequence', `\u001e${osmium}\n`],
    ['a feature a line', `\r\n${osmium}\r\n`],
  ])('%s gives the same listing', async (_format, contents) => {
    expect(await listings(contents)).toMatchObject([
      { osmId: 'node/7', name: 'Bar 月', category: 'bar', ...at(0) },
    ]);
  });

  test.each([
    ['GDAL', { osm_id: '7', other_tags: '"amenity"=>"bar","name:ja"=>"Bar \\"月\\""' }],
    ['a Geofabrik shapefile', { osm_id: '7', fclass: 'bar', name: 'Bar "月"' }],
  ])('GeoJSON from %s is read', async (_exporter, properties) => {
    expect(await listings(geojson({ ...feature(bar), properties }))).toMatchObject([
      { name: 'Bar "月"', category: 'bar', ...at(0) },
    ]);
  });

  test('a way that only names its nodes is at their centre, wherever they are listed', async () => {
    const contents = overpass(
      { type: 'node', id: 1, lat: 35, lon: 139 },
      { type: 'way', id: 2, nodes: [1, 2, 3, 1], tags: bar.tags },
      { type: 'node', id: 2, lat: 35.004, lon: 139.002 },
    );
    expect(await listings(contents)).toMatchObject([{ osmId: 'way/2', lat: 35.002, lng: 139.001 }]);
  });

  test('a way or a polygon is at its centre', async () => {
    const ring = [
      [139, 35],
      [139.002, 35],
      [139.002, 35.004],
      [139, 35],
    ];
    const way = { type: 'way', id: 1, tags: bar.tags };
    const found = [
      ...(await listings(
        overpass(
          { ...way, center: { lat: 35.002, lon: 139.001 } },
          { ...way, geometry: ring.map(([lon, lat]) => ({ lat, lon })) },
        ),
      )),
      ...(await listings(
        geojson({ ...feature(bar), geometry: { type: 'MultiPolygon', coordinates: [[ring]] } }),
      )),
    ];
    expect(found).toMatchObject(Array(3).fill({ lat: 35.002, lng: 139.001 }));
  });

  test.each<[Record<string, string>, string]>([
    [
      {
        housenumber: '4',
        block_number: '3',
        neighbourhood: '2丁目',
        quarter: '月見',
        city: '見本区',
        province: '東京都',
      },
      '東京都見本区月見2丁目3-4',
    ],
    [
      {
        city: '見本区',
        suburb: '見本区',
        quarter: '月見',
        neighbourhood: '2',
        block_number: '3',
        housename: '月ビル',
        floor: '-1',
      },
      '見本区月見2丁目3 月ビル B1F',
    ],
    [
      { province: '京都府', city: '京都府見本市', street: '月見通', housenumber: '12' },
      '京都府見本市月見通12',
    ],
    [{ full: '〒100-0000 見本区月見２−３', city: '見本区' }, '見本区月見2-3'],
    [{ housenumber: '12-3' }, ''],
  ])('address parts join in Japanese order: %j', async (parts, address) => {
    const tags = Object.entries(parts).map(([key, value]) => [`addr:${key}`, value]);
    expect(await tagged(Object.fromEntries(tags))).toMatchObject({ address });
  });

  test.each<[Record<string, string>, string]>([
    [{ name: '', 'name:en': 'Moon', 'name:ja': '満月' }, '満月'],
    [{ name: '', 'name:en': 'Moon' }, 'Moon'],
    [{ branch: '見本店' }, '月 見本店'],
  ])('%j is named %s', async (tags, name) => {
    expect(await tagged(tags)).toMatchObject({ name });
  });

  test('strays, the unnamed and the closed are skipped', async () => {
    const contents = overpass(
      node(1, '月の湯', at(0), { amenity: 'public_bath' }),
      node(2, ''),
      node(3, '月（閉店）'),
      node(4, '月', at(0), { amenity: '', 'disused:amenity': 'pub' }),
      node(5, '月', at(0), { amenity: '' }),
    );
    expect(await reasons(contents)).toEqual([
      'not a place to eat or drink',
      'unnamed',
      'closed',
      'closed',
      'no amenity tag',
    ]);
  });

  test('a line far longer than one read is decoded whole', async () => {
    const nodes = Array.from({ length: 3000 }, (_, id) => node(id, `𠮷の酒場${id}`));
    const found = await listings(geojson(...nodes.map(feature)));
    expect(found.map(({ name }) => name)).toEqual(nodes.map(({ tags }) => tags.name));
  });
});

describe('licence lists', () => {
  const csv = ministryCsv(
    {
      name: '居酒屋　月',
      reading: 'イザカヤツキ',
      address: '見本市本町１−２',
      building: '２階',
      phone: '0312345678',
      ...at(0),
    },
    { name: 'Bar 星', address: '見本市本町3-4' },
  );
  const moon = {
    name: '居酒屋 月',
    reading: 'イザカヤツキ',
    address: '見本市本町1-2 2階',
    phone: '03-1234-5678',
    category: 'izakaya',
  };

  test.each([
    ['as published', csv],
    ['with a BOM', `\ufeff${csv}`],
    ['with CRLF', csv.replaceAll('\n', '\r\n')],
    ['with tabs', csv.replaceAll(',', '\t')],
    ['with tabs and no quotes', csv.replaceAll(',', '\t').replaceAll('"', '')],
    ['with empty rows', `\n${csv.replaceAll('\n', '\n\n,,,\n')}`],
    ['with a title and a note', `食品営業許可一覧,令和6年8月\n\n${csv}※廃業を除く\n`],
  ])('a CSV %s gives the same venues', async (_form, contents) => {
    expect(await listings(contents)).toMatchObject([
      { ...moon, ...at(0) },
      { name: 'Bar 星', category: 'bar' },
    ]);
  });

  test.each([
    '営業者名,営業者住所,営業者電話番号,施設名称１,施設名称かな,施設所在地１,施設所在地２,施設電話番号,業種',
    '法人名,法人住所,法人番号,施設名称,施設名称_カナ,所在地_連結表記,施設方書,施設電話番号,営業の種類',
    '氏名,住所,電話番号,屋号,屋号（カナ）,営業所所在地,ビル名,電話番号,業種名',
    '申請者氏名,申請者住所,申請者TEL,営業所の名称、屋号又は商号,フリガナ,営業所 住所,建物名等,営業所ＴＥＬ,営業種別',
    '営業者名,住所,電話番号,営業所屋号名称,カナ,施設所在地（所在地_連結標記）,営業所方書,営業所ＴＥＬ１,業種情報公開名称',
  ])("columns are found, and the proprietor's are not, in %s", async (header) => {
    const row =
      '見本太郎,別市9-9,0399999999,居酒屋 月,イザカヤツキ,見本市本町1-2,2階,0312345678,飲食店営業';
    expect(
      await listings(`${header}\n${row}\n${row.replace('飲食店営', '菓子製造')}`),
    ).toMatchObject([moon]);
  });

  test.each([
    '屋号,所在地,営業者名,電話番号\n月,本町1,見本太郎,0399999999',
    '営業者氏名,フリガナ,屋号,所在地\n見本太郎,ミホンタロウ,月,本町1',
    '申請者住所,方書,施設名称,施設所在地\n別町9,見本荘101,月,本町1',
    '住所,電話番号,氏名,屋号,所在地\n別町9,0399999999,見本太郎,月,本町1',
    '屋号,所在地,電話番号（自宅）\n月,本町1,0399999999',
    '法人名,所在地,屋号,所在地\n見本商事,別町9,月,本町1',
    '屋号,営業者名,所在地\n月,見本太郎,本町1',
    '営業所名称,申請者氏名,申請者電話番号,営業所,申請者住所\n月,見本太郎,0399999999,本町1,別町9',
  ])("nothing of the proprietor's is published from %j", async (contents) => {
    expect(await listings(contents)).toMatchObject([
      { name: '月', reading: '', address: '本町1', phone: '' },
    ]);
  });

  test("an address that may be the proprietor's home is left out, and the operator told", async () => {
    expect(await read('屋号,業種,営業者氏名,住所\n月,飲食店営業,見本太郎,別町9')).toMatchObject([
      { listing: { address: '' }, warning: { text: expect.stringContaining('施設所在地') } },
    ]);
  });

  test.each([
    '市町村名,屋号,所在地\n見本市,月,北区本町1-2',
    '屋号,施設市町村,区,施設所在地\n月,見本市,北区,本町1-2',
    '屋号,施設市町村,区,施設所在地\n月,見本市,北区,北区本町1-2',
    '屋号,施設市町村,営業所住所区,営業所住所町丁,営業所住所番地\n月,見本市,北区,本町,1-2',
    '施設名称,営業所所在地（所在地_連結標記,施設所在地（所在地_連結標記）\n月,,見本市北区本町1-2',
    '施設名称,営業所所在地（所在地_連結標記,施設所在地（所在地_連結標記）\n月,見本市北区本町1-2,',
  ])('the whole address is found in %j', async (contents) => {
    expect(await listings(contents)).toMatchObject([{ address: '見本市北区本町1-2' }]);
  });

  test('both 業態 and 形態 are read', async () => {
    expect(await reasons('屋号,業種,業態,形態\n月,飲食店営業,軽食,自動車')).toEqual([
      'no fixed premises',
    ]);
  });

  test('closed, unnamed and roving rows are skipped', async () => {
    const contents = ministryCsv(
      { name: '月', closedOn: '2024/01/31' },
      { name: '月', status: '許可(廃業)' },
      {},
      { name: '月', address: '見本市一円' },
    );
    expect(await reasons(contents)).toEqual(['closed', 'closed', 'unnamed', 'no fixed premises']);
  });

  test('swapped coordinates are put right, and unreadable ones are reported', async () => {
    expect(
      await read(
        ministryCsv({ name: '月', lat: 139.7, lng: 35.6 }, { name: '星', lat: 'abc', lng: 139.7 }),
      ),
    ).toMatchObject([
      { listing: { lat: 35.6, lng: 139.7 } },
      { listing: expect.not.objectContaining({ lng: 139.7 }), warning: { line: 3 } },
    ]);
  });

  test('Shift_JIS is read when asked for', async () => {
    expect(await listings(SHIFT_JIS_CSV, 'shift_jis')).toMatchObject([{ name: '居酒屋あ' }]);
  });
});

const line = JSON.stringify(feature(node(1, '月')));

test.each([
  ['Shift_JIS', Buffer.concat([Buffer.from('title\n'), SHIFT_JIS_CSV]), 2, '--encoding shift_jis'],
  ['an empty file', '', 1, 'empty'],
  ['no header', 'a,b\n1,2\n', 1, 'header'],
  ['an open quote', '屋号,所在地\n月,本町1\n"星,本町2\n空,本町3\n', 3, 'quote'],
  ['a row cut short', '屋号,所在地,業態\n月,本町1,バー\n星,本', 3, '2 columns'],
  ['a stray comma', '屋号,所在地\n月,星,本町1\n', 2, '3 columns'],
  ['broken JSON', `${line}\n${line}\n{oops}\n${line}`, 3, 'not valid JSON'],
  ['JSON cut short', `{"features": [\n${line},\n`, 2, 'stops short'],
  ['other JSON', '{"hello": 1}', 1, 'GeoJSON feature'],
  ['projected coordinates', geojson(feature(node(1, '月', { lat: 4e6, lng: 139 }))), 1, 'lat'],
  [
    'an Overpass time-out',
    '{"elements": [],\n"remark": "runtime error: Query timed out"}',
    2,
    'timed out',
  ],
])('%s is refused with its line and cause', async (_fault, contents, faultLine, cause) => {
  await expect(read(contents)).rejects.toMatchObject({
    line: faultLine,
    message: expect.stringContaining(cause),
  });
});

test('whatever a source says, the venue can be saved as a shop', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
    fc.string({
      unit: fc.constantFrom(...'あアｶﾞ゛ー-1店ゟヿ㍿ \0', '\ud800'),
      maxLength: 300,
      size: 'max',
    }),
  );
  const tags = fc.record({
    name: text,
    branch: text,
    'name:ja-Hira': text,
    'addr:full': text,
    'addr:housename': text,
    phone: text,
  });
  const nodes = fc
    .sample(tags, { seed: 1, numRuns: 300 })
    .map((some, id) => node(id, '', at(0), some));
  const found = await listings(overpass(...nodes));
  expect(found.length).toBeGreaterThan(250);
  expect(
    found.filter((listing) => !shopInputSchema.safeParse({ ...listing, memo: '' }).success),
  ).toEqual([]);
});
