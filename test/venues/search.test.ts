import { afterAll, beforeAll, expect, test } from 'vitest';
import { createDice } from '../../dev/samples/dice';
import { SHINJUKU } from '../../dev/samples/shinjuku';
import { SAMPLE_CREDIT, searchSampleVenues } from '../../dev/venues';
import { loadSampleVenues } from '../../dev/venues/load';
import { rankVenues } from '../../domain/venueSearch';
import { venueSchema, type VenueQuery } from '../../domain/wire/venue';
import { venues } from '../../server/db/schema/venues';
import { importFile } from '../../server/venues/import/importFile';
import { startTestServer, type TestServer, type TestUser } from '../support/server';
import { at, ministryCsv, node, overpass, scratchFiles } from '../support/venueFiles';

const files = scratchFiles();
let server: TestServer;
let user: TestUser;
const found = async (query: VenueQuery) =>
  (await user.api.venues.search(query)).map(({ name }) => name);

beforeAll(async () => {
  server = await startTestServer();
  user = await server.newSession();
  const map = overpass(
    ...Array.from({ length: 135 }, (_, index) => node(index, `Bar ${index}`, at(10 + index * 3))),
    node(200, '足元食堂', at(2), { amenity: 'restaurant' }),
    node(201, '東の端', at(0, 495), { amenity: 'cafe' }),
    node(202, '東の外', at(0, 504), { amenity: 'cafe' }),
    node(203, '酒場ＡＢＣ', at(9000), { 'name:ja-Hira': 'さかばえーびーしー' }),
    node(204, '100%%果汁', at(9100)),
    ...['奥の灯火', '灯火横丁', '灯火'].map((name, index) =>
      node(210 + index, name, at(20_000 + index * 50)),
    ),
    node(220, '灯火', at(700_000)),
  );
  await importFile(server, files.write('map.json', map));
  await importFile(
    server,
    files.write('list.csv', ministryCsv({ name: '場所なし亭', address: '見本市本町1' })),
  );
  await loadSampleVenues(server.db);
});
afterAll(async () => {
  files.remove();
  await server.close();
});

test("bars come first by distance, and the restaurant I'm in shows even among 135 of them", async () => {
  const nearestBars = Array.from({ length: 50 }, (_, index) => `Bar ${index}`);
  expect(await found(at(0))).toEqual([...nearestBars, '足元食堂', '東の端']);
});

test('narrowing searches the whole radius, and no farther', async () => {
  expect(await found({ ...at(0), radius: 500, q: 'ＢＡＲ134' })).toEqual(['Bar 134']);
  expect(await found({ ...at(0), radius: 500, q: '東の' })).toEqual(['東の端']);
});

test.each(['ばえ', 'ﾊﾞｴ', 'abc', '場 A'])('"%s" finds 酒場ABC', async (q) => {
  expect(await found({ q })).toEqual(['酒場ABC']);
});

test('a lookup reaches the whole country, with better and nearer matches first', async () => {
  expect(await found({ q: '灯火' })).toEqual(['灯火', '灯火', '灯火横丁', '奥の灯火']);
  expect(await found({ q: '灯火', ...at(20_000) })).toEqual([
    '灯火',
    '灯火横丁',
    '奥の灯火',
    '灯火',
  ]);
});

test('a venue with no position is found by name', async () => {
  expect(await found({ q: '場所なし' })).toEqual(['場所なし亭']);
  expect(await found({ q: '場所なし', ...at(0) })).toEqual(['場所なし亭']);
});

test('search text is plain text', async () => {
  expect(await found({ q: '%%' })).toEqual(['100%%果汁']);
  for (const q of ['__', '\\\\', "';", '.*', '{}', 'c\nさ', 'z\0z'])
    expect(await found({ q })).toEqual([]);
});

test('the poles and the date line are merely empty', async () => {
  expect(await found({ lat: 90, lng: 180 })).toEqual([]);
  expect(await found({ lat: -90, lng: -180, radius: 5000 })).toEqual([]);
});

test('the indexes find what ranking every venue would', async () => {
  const all = venueSchema.array().parse(await server.db.select().from(venues));
  const dice = createDice(1);
  for (let run = 0; run < 60; run++) {
    const query = {
      ...(dice.chance(0.8) && at(dice.int(-300, 700) + 0.37, dice.int(-300, 300))),
      ...(dice.chance(0.5) && { radius: dice.int(50, 5000) }),
      q: dice.pick(['ba', 'ar', 'r1', 'bar1', 'ばー', '灯火', '酒場']),
    };
    expect(await user.api.venues.search(query)).toEqual(rankVenues(all, query));
  }
});

test('the sample venues answer alike from the table and from the fixed list', async () => {
  await loadSampleVenues(server.db);
  expect(await user.api.venues.search(SHINJUKU)).toEqual(searchSampleVenues(SHINJUKU));
  expect(await user.api.venues.credits()).toContainEqual(SAMPLE_CREDIT);
});

test.each([
  ['lat=abc&lng=139', 'lat'],
  ['lat=91&lng=139', 'lat'],
  ['lat=35&lat=36&lng=139', 'lat'],
  ['lat=35', 'lng'],
  ['lat=35&lng=139&radius=5001', 'radius'],
  ['lat=35&lng=139&radius=-1', 'radius'],
  ['q=あ', 'q'],
  [`q=${'a'.repeat(101)}`, 'q'],
  ['q=ab&q=cd', 'q'],
  ['', 'q'],
])('?%s is refused, naming %s', async (query, parameter) => {
  const { status, body } = await server.request('GET', `/venues?${query}`, user);
  expect([status, body.error.message.split(':')[0]]).toEqual([400, parameter]);
});

test('blank parameters count as left out', async () => {
  const { body } = await server.request('GET', '/venues?lat=&lng=&radius=500&q=abc', user);
  expect(body).toMatchObject([{ name: '酒場ABC' }]);
});

test.each(['/venues?q=abc', '/venues/credits'])('%s needs a session', async (path) => {
  expect((await server.request('GET', path)).status).toBe(401);
});
