import { writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { systemClock } from '../../server/clock';
import { venues } from '../../server/db/schema/venues';
import { listCredits } from '../../server/venues/credits';
import {
  importFile,
  removeSource,
  type ImportOptions,
} from '../../server/venues/import/importFile';
import { createTestDatabase, readAllTables, type TestDatabase } from '../support/database';
import {
  at,
  feature,
  geojson,
  ministryCsv,
  node,
  overpass,
  scratchFiles,
  type Licence,
  type OsmNode,
} from '../support/venueFiles';

const files = scratchFiles();
let database: TestDatabase;

const clear = () =>
  database.db.$client.query(
    'delete from venues; delete from venue_listings; delete from venue_sources',
  );
const load = (name: string, contents: string, options?: ImportOptions) =>
  importFile({ db: database.db, clock: systemClock }, files.write(name, contents), options);
/** Imports one file after another from a single path. */
function overwriting(name: string) {
  const path = files.write(name, '');
  return (contents: string) => {
    writeFileSync(path, contents);
    return importFile({ db: database.db, clock: systemClock }, path);
  };
}
const table = () =>
  database.db
    .select()
    .from(venues)
    .orderBy(venues.name, venues.lat, venues.lng, venues.address, venues.phone);
const names = async () => (await table()).map(({ name }) => name).sort();
const ids = async () => (await table()).map(({ placeId }) => placeId);

beforeAll(async () => {
  database = await createTestDatabase();
});
beforeEach(async () => {
  await clear();
});
afterAll(async () => {
  files.remove();
  await database.drop();
});

/** Checks that both orders give the same venues and keep every id, and returns the venues. */
async function inEitherOrder(nodes: OsmNode[], licences: Licence[]) {
  const imports = [
    () => load('map.json', overpass(...nodes)),
    () => load('list.csv', ministryCsv(...licences)),
  ];
  const results = [];
  for (const [first, second] of [imports, imports.toReversed()]) {
    await clear();
    await first!();
    const before = await ids();
    await second!();
    expect(await ids()).toEqual(expect.arrayContaining(before));
    results.push((await table()).map(({ placeId, ...venue }) => venue));
  }
  expect(results[1]).toEqual(results[0]);
  return results[0]!;
}

describe('two sources', () => {
  const address = '東京都見本区月見1丁目2-3';

  test('one bar becomes one venue with the best of each', async () => {
    const merged = await inEitherOrder(
      [node(1, 'Bar 月光', at(0), { phone: '+81 3 1234 5678' })],
      [{ name: 'ＢＡＲ　月光', reading: 'バーゲッコウ', address, ...at(40) }],
    );
    expect(merged).toMatchObject([
      { name: 'Bar 月光', reading: 'バーゲッコウ', address, phone: '03-1234-5678', ...at(0) },
    ]);
  });

  test.each<[string, Licence, number]>([
    ['月光', { name: '居酒屋 月光', ...at(30) }, 1],
    ['バー月光', { name: 'BAR 月光', ...at(30) }, 1],
    ['げっこう', { name: '月光', reading: 'ゲッコウ', ...at(30) }, 1],
    ['月光', { name: '炭火と地酒 月光', ...at(30) }, 1],
    ['鳥見本', { name: '鳥見本月見駅前店', ...at(30) }, 1],
    ['鳥見本 駅前店', { name: '鳥見本月見駅前店', ...at(30) }, 1],
    ['鳥見本 東口店', { name: '鳥見本 西口店', ...at(10) }, 2],
    ['鳥見本', { name: '鳥見本', ...at(150) }, 2],
    ['月光', { name: '月光 ANNEX', ...at(30) }, 2],
    ['鳥見本', { name: '鳥見本 2号店', ...at(30) }, 2],
    ['Bar 月光', { name: 'スナック 月光', ...at(0) }, 2],
    ['月光', { name: '星影', ...at(0) }, 2],
    ['月光', { name: '月光', address }, 2],
  ])('%s and %j make %i', async (name, licence, count) => {
    expect(await inEitherOrder([node(1, name)], [licence])).toHaveLength(count);
  });

  test.each<[Record<string, string>, Licence]>([
    [{ phone: '+81 3 1234 5678' }, { phone: '03-1234-5678', address }],
    [{ 'addr:full': '見本区月見1-2-3' }, { address }],
  ])('a row with no position joins the bar that has %j', async (tags, licence) => {
    const merged = await inEitherOrder(
      [node(1, '月光', at(0), tags)],
      [{ name: '月光', ...licence }],
    );
    expect(merged).toMatchObject([{ address, ...at(0) }]);
  });

  test('a licence between two branches of one name goes to the nearer, and they stay two', async () => {
    const merged = await inEitherOrder(
      [node(1, '鳥見本', at(0)), node(2, '鳥見本', at(70))],
      [{ name: '鳥見本', address, ...at(45) }],
    );
    expect(merged).toMatchObject([
      { address: '', ...at(0) },
      { address, ...at(70) },
    ]);
  });

  test("branches that give their head office's phone stay apart", async () => {
    const branch = { name: '鳥見本', phone: '03-1234-5678' };
    await load(
      'list.csv',
      ministryCsv({ ...branch, address: '見本市本町1-2' }, { ...branch, address: '見本市本町5-6' }),
    );
    await load('other.csv', ministryCsv({ ...branch, address: '別市本町1-2' }));
    expect(await table()).toHaveLength(3);
  });

  test('the order never matters, however crowded the street', async () => {
    const listing = fc.record({
      name: fc.constantFrom('鳥見本', '鳥見本 東店', '鳥見本 西店', '居酒屋 鳥見本'),
      metres: fc.nat(12).map((step) => step * 15),
      phone: fc.constantFrom('', '03-1234-5678', '03-8765-4321'),
      plot: fc.nat(3),
    });
    const street = fc.array(listing, { minLength: 2, maxLength: 8 });
    const property = fc.asyncProperty(street, street, async (mapped, licensed) => {
      await inEitherOrder(
        mapped.map(({ name, metres, phone }, id) => node(id, name, at(metres), { phone })),
        licensed.map(({ metres, plot, ...row }) => ({
          ...row,
          address: `見本市本町1-${plot}`,
          ...(plot > 0 && at(metres)),
        })),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

test("a venue's several licences are one venue, and a supermarket's kitchen is none", async () => {
  const bar = { name: '月光', address: '見本市本町1-2' };
  const store = { name: 'みほん屋', address: '見本市本町3-4' };
  const report = await load(
    'list.csv',
    ministryCsv(
      bar,
      bar,
      { ...bar, address: '見本市本町一丁目2番', style: 'バー' },
      store,
      { ...store, trade: '食肉販売業' },
      { ...store, trade: '魚介類販売業' },
    ),
  );
  expect(await table()).toMatchObject([{ name: '月光', category: 'bar' }]);
  expect(Object.fromEntries(report.skipped)).toEqual({
    'repeats another row': 2,
    'not a place to eat or drink': 3,
  });
});

describe('editions', () => {
  const street = (from: number, count: number, metresNorth = 0, tags = {}) =>
    Array.from({ length: count }, (_, index) =>
      node(from + index, `店${from + index}`, at(metresNorth, index * 10), tags),
    );
  const [a, b, c, d] = street(1, 4) as [OsmNode, OsmNode, OsmNode, OsmNode];

  test('importing a file again changes nothing', async () => {
    const [loadMap, loadList] = [overwriting('map.json'), overwriting('list.csv')];
    const both = async () => [
      await loadMap(overpass(a, b)),
      await loadList(ministryCsv({ name: '店1', ...at(5) }, { name: '星' })),
    ];
    await both();
    const before = await readAllTables(database.db);
    expect(await both()).toMatchObject(Array(2).fill({ added: 0, updated: 0, removed: 0 }));
    expect(await readAllTables(database.db)).toEqual(before);
  });

  test.each([
    ['export.json', 'export.json'],
    ['export.json', 'export (1).json'],
    ['bars-20240831.json', 'bars-2025-01.json'],
    ['一覧_令和6年8月末現在.json', '一覧_R7.1.json'],
  ])('%s is replaced by %s, which removes what only it had', async (older, newer) => {
    const staying = street(10, 2, 200);
    await load(older, overpass(a, b, c, ...staying));
    await load('list.csv', ministryCsv({ name: '店3', ...at(0, 20) }));
    const before = await table();
    const report = await load(
      newer,
      overpass({ ...a, tags: { ...a.tags, name: '新1' } }, d, ...staying),
    );

    expect(report).toMatchObject({
      added: 1,
      removed: 1,
      replaced: { source: { fileName: older } },
    });
    expect(await names()).toEqual(['店10', '店11', '店3', '店4', '新1']);
    const idOf = (name: string, rows: typeof before) =>
      rows.find((row) => row.name === name)!.placeId;
    expect(idOf('新1', await table())).toBe(idOf('店1', before));
    expect(idOf('店3', await table())).toBe(idOf('店3', before));
  });

  test('a venue with no id of its own keeps its placeId when its position is corrected', async () => {
    await load('map.geojson', geojson(feature(node(1, '月光', at(0)))));
    const before = await ids();
    expect(await load('map.geojson', geojson(feature(node(1, '月光', at(40)))))).toMatchObject({
      updated: 1,
    });
    expect(await table()).toMatchObject([{ placeId: before[0], ...at(40) }]);
  });

  const town = street(100, 20);
  test.each([
    ['another city', town, street(200, 20, 50_000)],
    ['one city of a region', [...town, ...street(200, 5, 50_000)], town],
    [
      'a neighbour that overlaps it',
      [...town, ...street(200, 8, -2000)],
      [...town, ...street(300, 8, 2000)],
    ],
    ['the bars without the cafés', [...town, ...street(200, 12, 100, { amenity: 'cafe' })], town],
    ['a few of its venues', town, town.slice(0, 3)],
  ])('a file of the same name that holds %s removes nothing', async (_what, first, second) => {
    for (const nodes of [first, second, first, second]) {
      expect(await load('export.json', overpass(...nodes))).toMatchObject({ removed: 0 });
    }
    expect((await readAllTables(database.db)).venue_sources).toHaveLength(2);
  });

  test.each([
    ['one of two gone', [a, b], [a]],
    ['two of three gone', [a, b, c], [c]],
    ['two of three replaced', [a, b, c], [a, ...street(10, 2)]],
    ['half gone, and a hamlet with them', [...town, ...street(200, 3, 20_000)], town.slice(0, 10)],
    ['all but one of twenty gone', town, town.slice(0, 1)],
  ])('a file overwritten with %s leaves just its own venues', async (_what, older, newer) => {
    const asList = (nodes: OsmNode[]) =>
      ministryCsv(
        ...nodes.map(({ id, tags }) => ({ name: tags.name, address: `見本市本町${id}` })),
      );
    for (const format of [(nodes: OsmNode[]) => overpass(...nodes), asList]) {
      await clear();
      const loadEdition = overwriting('data');
      await loadEdition(format(older));
      await loadEdition(format(newer));
      expect(await names()).toEqual(newer.map(({ tags }) => tags.name).sort());
    }
  });

  test.each([
    ['another city', [a, b], street(200, 2, 50_000)],
    ['one city of its region', [...town, ...street(200, 5, 50_000)], town],
    ['no venue', [a, b], []],
  ])('a file overwritten with %s removes nothing, and says so', async (_what, first, second) => {
    const loadExport = overwriting('export.json');
    const { source } = await loadExport(overpass(...first));
    expect(await loadExport(overpass(...second))).toMatchObject({
      removed: 0,
      overwritten: source,
    });
  });

  test("a ward's own list doesn't replace the ministry's list of that ward", async () => {
    const address = '見本区月見1-2';
    await load(
      '13199_food_business_all.csv',
      ministryCsv({ name: '月', address }, { name: '星', address }),
    );
    await load(
      '131999_food_business_all.csv',
      `施設名称,所在地_連結表記\n月,${address}\n空,${address}`,
    );
    expect(await names()).toEqual(['星', '月', '空']);
    expect(await listCredits(database.db)).toHaveLength(2);
  });

  test("each of two cities' data.csv is replaced by its own next edition", async () => {
    const list = (city: string, ...shops: string[]) =>
      ministryCsv(...shops.map((name) => ({ name, address: `${city}本町1-2` })));
    await load('data.csv', list('東市', '月', '星', '空'));
    await load('data.csv', list('西市', '月', '星', '空'));
    await load('data.csv', list('東市', '月', '星'));
    expect((await table()).filter(({ name }) => name === '空')).toMatchObject([
      { address: '西市本町1-2' },
    ]);
  });

  test("an edition removes a village's last bars", async () => {
    const city = street(100, 80);
    await load('map.json', overpass(...city, ...street(200, 3, 20_000)));
    expect(await load('map.json', overpass(...city))).toMatchObject({ removed: 3 });
  });

  test('removing a source leaves the venues that another has', async () => {
    const { source } = await load('north.json', overpass(a, b, c));
    await load('south.json', overpass(c, d));
    expect(await removeSource(database.db, source!.id)).toMatchObject({ removed: 2 });
    expect(await names()).toEqual(['店3', '店4']);
  });

  test('a file of another name replaces nothing, and says what it resembles', async () => {
    await load('north.json', overpass(a, b, c));
    expect(await load('south.json', overpass(a, b))).toMatchObject({
      removed: 0,
      overlaps: [{ source: { fileName: 'north.json' }, shared: 2 }],
    });
  });

  test('a bad edition, or one with no venues, changes nothing', async () => {
    await load('map.json', overpass(a, b));
    const before = await readAllTables(database.db);
    await expect(load('map.json', overpass(a, ...street(10, 2500)).slice(0, -9))).rejects.toThrow(
      'stops short',
    );
    await load('map.json', overpass());
    expect(await readAllTables(database.db)).toEqual(before);
  });
});

describe('credits', () => {
  const cityList = '施設名称,施設所在地\n月,見本市本町1\n';

  test('each publisher is credited once, with its licence', async () => {
    await load('a.json', overpass(node(1, '月')));
    await load('b.json', overpass(node(2, '星')));
    await load('ministry.csv', ministryCsv({ name: '空' }));
    await load('city.csv', cityList);
    const credits = await listCredits(database.db);
    expect(
      credits.map(({ text, licence, url }) => [licence, text, new URL(url!).host]).sort(),
    ).toEqual([
      ['CC BY 4.0', '見本市の食品営業許可データを加工して作成', 'creativecommons.org'],
      ['ODbL 1.0', '© OpenStreetMap contributors', 'www.openstreetmap.org'],
      ['PDL 1.0', '厚生労働省「食品衛生申請等システム」を加工して作成', 'www.digital.go.jp'],
    ]);
  });

  test("the operator's wording outlasts the next edition", async () => {
    const credit = { text: '見本市オープンデータ', licence: 'CC BY 2.1 JP' };
    await load('city-1.csv', cityList, { credit });
    await load('city-2.csv', `${cityList}星,見本市本町2\n`);
    expect(await listCredits(database.db)).toMatchObject([credit]);
  });
});
