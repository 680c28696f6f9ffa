import type { Route } from '@playwright/test';
import { SHINJUKU } from '../../dev/samples/shinjuku';
import { loadSampleVenues } from '../../dev/venues/load';
import { SAMPLE_VENUES } from '../../dev/venues/sampleVenues';
import { aFriend, aShop, anEncounter } from '../support/wireRecords';
import { expect, test } from './support';
import { expectTopDown } from './support/people';
import { expectShops, openHereNow, withholdFix } from './support/shops';

const { category, ...horoyoi } = SAMPLE_VENUES[0]!;
const MOUNTAINS = { lat: 36.342, lng: 137.6477 };

const gaku = aFriend();
const nextDoor = aShop({ name: '酒場ABC', lat: SHINJUKU.lat + 0.0002, lng: SHINJUKU.lng });
const acrossTown = aShop({ name: 'スナック 霧', lat: SHINJUKU.lat + 0.05, lng: SHINJUKU.lng });
const myShops = {
  shops: [nextDoor, acrossTown],
  friends: [gaku],
  encounters: [
    anEncounter(gaku, nextDoor, { date: '2026-02-01' }),
    anEncounter(gaku, acrossTown, { date: '2026-03-01' }),
  ],
};

test.beforeAll(({ server }) => loadSampleVenues(server.db));

test('acceptance 4: with location denied, Here now explains and offers text search', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const screen = await openHereNow(phone);
  await screen.shows(/isn’t allowed to use your location/);
  await screen.shows('Find it by name');
  await phone.expectAccessible();

  await screen.search('かくれ');
  await screen.tap(/^小料理 かくれ里/);
  await expect(screen.field('Phone')).toHaveValue('03-0000-0120');
});

test('acceptance 5: a nearby venue fills Shop edit, and saving adds it to Shops', async ({
  openPhone,
}) => {
  const phone = await openPhone({ position: SHINJUKU });
  const screen = await openHereNow(phone);
  await screen.tap(/^居酒屋 ほろよい提灯/);
  await expect(screen.field('Shop name')).toHaveValue('居酒屋 ほろよい提灯');
  await expect(screen.field('Address')).toHaveValue('東京都新宿区新宿3-41-2');
  await expect(screen.field('Phone')).toHaveValue('03-0000-0101');
  await screen.tap('Save');

  await screen.shows('You are here tonight');
  await screen.tap('Back');
  await screen.shows('1 place');
  await expect(screen.button(/^居酒屋 ほろよい提灯/)).toBeVisible();
  await expectShops(phone, [horoyoi]);
});

test('my shops come first, then bars and izakaya by distance, then the rest', async ({
  openPhone,
}) => {
  const phone = await openPhone({ position: SHINJUKU, records: myShops, height: 1700 });
  const screen = await openHereNow(phone);
  await expectTopDown(phone.page, [
    'Your shops',
    '酒場ABC',
    'Bars and izakaya',
    '居酒屋 ほろよい提灯',
    'Bar 月あかり',
    'もつ焼き けむり横丁',
    'Other places',
    'らーめん 〆の一杯',
    'Venue data: Invented sample venues (CC0 1.0)',
  ]);
  await screen.lacks('スナック 霧');
  await screen.lacks('Bar 石畳');
  await phone.expectAccessible();
});

test('two characters narrow the list, and the search can be widened', async ({ openPhone }) => {
  const phone = await openPhone({ position: SHINJUKU });
  const screen = await openHereNow(phone);
  await screen.search('火');
  await screen.shows('Bar 月あかり');
  await screen.search('火の');
  await screen.lacks('Bar 月あかり');
  await screen.shows('やきとり 火の鳥居 三丁目店');
  await screen.lacks('やきとり 火の鳥居 西口店');
  await screen.tap('Search all of Japan');
  await screen.shows('やきとり 火の鳥居 西口店');

  await screen.search('');
  await screen.search('%%');
  await screen.shows('No match within 500 m');
  await screen.tap('Search all of Japan');
  await screen.search('あ'.repeat(150));
  await screen.shows('No match');
});

test('a reply that is overtaken by a later search never shows', async ({ openPhone }) => {
  const phone = await openPhone();
  const held: Route[] = [];
  await phone.page.route(
    (url) => url.searchParams.get('q') === 'やきとり',
    (route) => void held.push(route),
  );
  const screen = await openHereNow(phone);
  await screen.search('やきとり');
  await expect.poll(() => held.length).toBe(1);
  await screen.search('すなっく');
  await screen.shows('スナック 夜更かし');

  const late = await held[0]!.fetch();
  expect(await late.text()).toContain('火の鳥居');
  await held[0]!.fulfill({ response: late });
  await phone.page.waitForTimeout(300);
  await screen.lacks(/火の鳥居/);
  await screen.shows('スナック 夜更かし');
});

test('a venue that I have saved is listed once, and opens my shop', async ({ openPhone }) => {
  const mine = aShop({ name: 'いつもの店', placeId: horoyoi.placeId });
  const phone = await openPhone({ position: SHINJUKU, records: { shops: [mine] } });
  const screen = await openHereNow(phone);
  await screen.shows('Bar 月あかり');
  await screen.lacks(horoyoi.name);
  await screen.tap(/^いつもの店/);
  await screen.shows('You are here tonight');
  await screen.tap('Back');
  await screen.shows('1 place');
});

test('with no signal my own shop is still there, and venues follow once it returns', async ({
  openPhone,
}) => {
  const phone = await openPhone({ position: SHINJUKU, records: myShops });
  await phone.goOffline();
  const screen = await openHereNow(phone);
  await expectTopDown(phone.page, [
    'Search needs a connection',
    'Your shops',
    '酒場ABC',
    'Enter it myself',
  ]);
  await phone.expectAccessible();
  await phone.goOnline();
  await screen.shows(horoyoi.name);
});

test('a server error reads as no connection, and Try again recovers', async ({ openPhone }) => {
  const phone = await openPhone({ position: SHINJUKU });
  const json = { error: { code: 'internal', message: 'Something went wrong.' } };
  await phone.page.route('**/venues?*', (route) => route.fulfill({ status: 500, json }), {
    times: 1,
  });
  const screen = await openHereNow(phone);
  await screen.shows('Search needs a connection');
  await screen.tap('Try again');
  await screen.shows(horoyoi.name);
});

test('with nothing nearby, a shop entered by hand takes my position', async ({ openPhone }) => {
  const phone = await openPhone({ position: MOUNTAINS });
  const screen = await openHereNow(phone);
  await screen.shows('Nothing within 500 m');
  await phone.goOffline();
  await screen.search('ヤマゴヤ');
  await screen.shows('Search needs a connection');
  await screen.tap('Enter it myself');
  await screen.shows('Where you are now');
  await screen.tap('Save');
  await screen.shows('You are here tonight');
  await phone.goOnline();
  await expectShops(phone, [{ name: 'ヤマゴヤ', reading: 'やまごや', ...MOUNTAINS }]);
});

test('while a fix is slow or missing my recent shops show, and a late one is taken', async ({
  openPhone,
}) => {
  const phone = await openPhone({ position: SHINJUKU, records: myShops, time: new Date() });
  const giveFix = await withholdFix(phone);
  const screen = await openHereNow(phone);
  await expectTopDown(phone.page, ['Recent shops', 'スナック 霧', '酒場ABC']);
  await phone.page.clock.fastForward(5_000);
  await screen.shows(/^Still looking/);
  await phone.page.clock.fastForward(15_000);
  await screen.shows(/^Couldn’t find where you are/);

  await giveFix(SHINJUKU);
  await screen.shows(horoyoi.name);
  await screen.lacks('スナック 霧');
});

test('a shop entered by hand before the fix arrives still takes my position', async ({
  openPhone,
}) => {
  const phone = await openPhone({ position: MOUNTAINS });
  const giveFix = await withholdFix(phone);
  const screen = await openHereNow(phone);
  await screen.tap('Enter it myself');
  await screen.field('Shop name').fill('山小屋');
  await giveFix(MOUNTAINS);
  await screen.shows('Where you are now');
  await screen.tap('Save');
  await expectShops(phone, [{ name: '山小屋', ...MOUNTAINS }]);
});

test('when location fails, Try again asks once more', async ({ openPhone }) => {
  const phone = await openPhone({ position: SHINJUKU });
  const giveFix = await withholdFix(phone);
  const screen = await openHereNow(phone);
  await giveFix(undefined);
  await screen.tap('Try again');
  await giveFix(SHINJUKU);
  await screen.shows(horoyoi.name);
});

test('an approximate location leads to settings, and is never saved with a shop', async ({
  openPhone,
}) => {
  const phone = await openPhone({ position: SHINJUKU, switches: ['roughLocation'] });
  const screen = await openHereNow(phone);
  await screen.shows(/Turn on precise location/);
  await screen.lacks(horoyoi.name);
  await screen.tap('Enter it myself');
  await screen.shows('Use where I am now');
  await screen.tap('Back');

  await screen.tap('Open settings');
  await expect(phone.notifications).toContainText('settings');
  await phone.setForeground(false);
  await phone.setSwitch('roughLocation', false);
  await phone.setForeground(true);
  await screen.shows(horoyoi.name);
});

test('a venue’s half-written form opens again after the position has drifted', async ({
  openPhone,
}) => {
  const phone = await openPhone({ position: SHINJUKU });
  const screen = await openHereNow(phone);
  await screen.tap(/^居酒屋 ほろよい提灯/);
  await screen.field('Memo').fill('現金のみ');
  await phone.waitUntilStored('現金のみ');
  await phone.moveTo({ ...SHINJUKU, lat: SHINJUKU.lat + 0.00001 });
  await phone.relaunch();

  await openHereNow(phone);
  await screen.tap(/^居酒屋 ほろよい提灯/);
  await expect(screen.field('Memo')).toHaveValue('現金のみ');
});
