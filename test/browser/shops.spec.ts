import { SHINJUKU } from '../../dev/samples/shinjuku';
import { loadSampleVenues } from '../../dev/venues/load';
import { SAMPLE_VENUES } from '../../dev/venues/sampleVenues';
import { tablesHolding } from '../support/database';
import { aFriend, aShop, aStaffMember, anEncounter } from '../support/wireRecords';
import { expect, test } from './support';
import { bookOf } from './support/exchange';
import { expectTopDown } from './support/people';
import { doubleTap, expectShops, openShop, openShops } from './support/shops';

const venue = (name: string) => SAMPLE_VENUES.find((sample) => sample.name.includes(name))!;
const abc = aShop({ name: '酒場ABC', reading: 'さかばえーびーしー' });
const gaku = aFriend({ nickname: '岳さん' });
const metAtAbc = {
  shops: [abc],
  friends: [gaku],
  staff: [aStaffMember(abc, { name: '源さん' })],
  encounters: [anEncounter(gaku, abc)],
};

test.beforeAll(({ server }) => loadSampleVenues(server.db));

test('acceptance 11: searching ばえ finds 酒場ABC by its reading', async ({ openPhone }) => {
  const others = [
    aShop({ name: 'Zinc' }),
    aShop({ name: '虎', reading: 'トラ' }),
    aShop({ name: '霧', reading: 'きり' }),
  ];
  const phone = await openPhone({ records: { shops: [abc, ...others] } });
  const screen = await openShops(phone);
  await expectTopDown(phone.page, ['霧', '酒場ABC', '虎', 'Zinc']);
  await phone.expectAccessible();

  for (const query of ['ばえ', 'ﾊﾞｴ', 'ａｂ']) {
    await screen.search(query);
    await screen.shows('酒場ABC');
    await screen.lacks('霧');
    await screen.search('%(\\');
    await screen.shows('No shop matches');
  }
});

test('a shop is added offline, refuses a reading in kanji, and is edited later', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const screen = await openShops(phone);
  await screen.shows('No shops saved.');
  await phone.expectAccessible();
  await phone.goOffline();

  await screen.tap('Add shop');
  await screen.tap('Save');
  await screen.shows('This can’t be empty.');
  await screen.field('Shop name').fill('とらや');
  await expect(screen.field('Reading')).toHaveValue('とらや');
  await screen.shows('Search needs a connection');
  await screen.field('Reading').fill('虎屋');
  await screen.field('Phone').fill('（０３）００００－１２３４');
  await screen.tap('Save');
  await screen.shows('Use hiragana or katakana only.');
  await screen.field('Reading').fill('とらや');
  await screen.tap('Save');

  await phone.page.getByRole('link', { name: /^Call/ }).tap();
  await expect(phone.notifications).toContainText('tel:0300001234');
  await phone.goOnline();
  await phone.relaunch();
  await openShop(phone, 'とらや');
  await screen.tap('More');
  await screen.tap('Edit');
  await screen.field('Address').fill('東京都新宿区新宿3-1-1');
  await screen.tap('Save');
  await screen.tap(/^Copy address/);
  await screen.shows('Address copied');
  expect(await phone.clipboard()).toBe('東京都新宿区新宿3-1-1');
  await expectShops(phone, [{ name: 'とらや', address: '東京都新宿区新宿3-1-1' }]);
});

test('a double tap on Save makes one shop, and one staff member', async ({ openPhone }) => {
  const phone = await openPhone();
  const screen = await openShops(phone);
  await screen.tap('Add shop');
  await screen.field('Shop name').fill('霧');
  await doubleTap(screen.button('Save'), 0);
  await screen.tap('Add staff');
  await screen.field('Name').fill('ママ');
  await doubleTap(screen.button('Save'), 0);
  await screen.shows('People met here');

  const counts = async () => {
    const { shops, staff } = (await bookOf(phone.account)).tables.records;
    return [shops.size, staff.size];
  };
  await expect.poll(counts).toEqual([1, 1]);
});

test('a few characters of a name find the venue, which fills in the form', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const screen = await openShops(phone);
  await screen.tap('Add shop');
  await screen.field('Shop name').fill('ホロヨイ');
  await screen.shows(/Invented sample venues \(CC0 1.0\)/);
  await phone.expectAccessible();
  await screen.tap(/^居酒屋 ほろよい提灯/);
  await expect(screen.field('Reading')).toHaveValue('いざかやほろよいちょうちん');
  await screen.tap('Save');

  const { category, ...details } = venue('ほろよい');
  await expectShops(phone, [details]);
  await expect(screen.button("I'm here")).toBeVisible();
});

test('picking another venue leaves nothing of the first', async ({ openPhone }) => {
  const phone = await openPhone();
  const screen = await openShops(phone);
  await screen.tap('Add shop');
  await screen.field('Shop name').fill('ほろよい');
  await screen.tap(/^居酒屋 ほろよい提灯/);
  await screen.field('Shop name').fill('まよい');
  await screen.tap(/^酒場 まよい猫/);
  await expect(screen.field('Phone')).toHaveValue('');
  await screen.tap('Save');

  await expectShops(phone, [{ placeId: venue('まよい猫').placeId, phone: '' }]);
  expect((await bookOf(phone.account)).shops()[0]!.lat).toBeUndefined();
});

test('looking up a venue that is saved already opens my shop', async ({ openPhone }) => {
  const mine = aShop({ name: 'いつもの店', placeId: venue('ほろよい').placeId });
  const phone = await openPhone({ records: { shops: [mine] } });
  const screen = await openShops(phone);
  await screen.tap('Add shop');
  await screen.field('Shop name').fill('ほろよい');
  await screen.shows('Already in your shops');
  await screen.lacks('居酒屋 ほろよい提灯');
  await screen.tap(/^いつもの店/);
  await screen.shows('People met here');
  await screen.tap('Back');
  await screen.shows('1 place');
});

test('a shop saved by its name alone can be filled in from a venue later', async ({
  openPhone,
}) => {
  const mine = aShop({ name: 'まんまる', memo: '現金のみ' });
  const phone = await openPhone({ records: { shops: [mine] } });
  const screen = await openShop(phone, 'まんまる');
  await screen.tap('Add address and phone');
  await screen.tap(/^大衆酒場 まんまる/);
  await screen.tap('Save');
  await screen.shows('03-0000-0107');
  await expectShops(phone, [{ id: mine.id, memo: '現金のみ', placeId: venue('まんまる').placeId }]);
});

test('a saved shop can be given my position, and lose it again', async ({ openPhone }) => {
  const phone = await openPhone({ records: { shops: [abc] }, position: SHINJUKU });
  const screen = await openShop(phone, '酒場ABC');
  const latitude = async () => (await bookOf(phone.account)).shop(abc.id)?.lat;

  for (const [control, lat] of [
    [/^Use where I am now/, SHINJUKU.lat],
    ['Remove location'],
  ] as const) {
    await screen.tap('More');
    await screen.tap('Edit');
    await screen.tap(control);
    await screen.shows(lat ? 'Where you are now' : 'Use where I am now');
    await screen.tap('Save');
    await expect.poll(latitude).toBe(lat);
  }
});

test('a half-written shop asks before it is left, and survives the app being killed', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const screen = await openShops(phone);
  await screen.tap('Add shop');
  await screen.field('Shop name').fill('ほろよい');
  await screen.tap(/^居酒屋 ほろよい提灯/);
  await screen.field('Memo').fill('煮込みがうまい');
  await screen.tap('Back');
  await screen.tap('Keep editing');

  await phone.relaunch();
  await screen.tap('Continue');
  await screen.tap('Save');
  await screen.shows('煮込みがうまい');
  await expectShops(phone, [{ placeId: venue('ほろよい').placeId, memo: '煮込みがうまい' }]);
});

test('staff are added, edited and deleted, and their hidden memo stays on the phone', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ records: { shops: [abc] } });
  const screen = await openShop(phone, '酒場ABC');
  const staff = async () => (await bookOf(phone.account)).staffAt(abc.id);
  await screen.tap('Add staff');
  await phone.expectAccessible();
  await screen.field('Name').fill('くろだ');
  await screen.field('Name').fill('黒田');
  await screen.tap('Add Bartender');
  await screen.tap('Show hidden memo');
  await screen.field('Hidden memo').fill('来月で辞めるらしい');
  await screen.tap('Save');

  await screen.tap(/^黒田/);
  await screen.field('Memo').fill('アイラ好き');
  await screen.tap('Show hidden memo');
  await expect(screen.field('Hidden memo')).toHaveValue('来月で辞めるらしい');
  await screen.tap('Save');
  await expect
    .poll(staff)
    .toMatchObject([{ name: '黒田', reading: 'くろだ', role: 'Bartender', memo: 'アイラ好き' }]);
  expect(JSON.stringify(await phone.traffic())).not.toContain('辞める');
  expect(await tablesHolding(server.db, '辞める')).toEqual([]);

  await screen.tap(/^黒田/);
  await screen.tap('Delete staff member');
  await screen.tap('Delete');
  await screen.shows(/^Who’s behind the counter/);
  await screen.tap('Undo');
  await screen.shows('Bartender · アイラ好き');
});

test('encounters that are kept when their shop is deleted show Unknown shop', async ({
  openPhone,
}) => {
  const phone = await openPhone({ records: metAtAbc });
  const screen = await openShop(phone, '酒場ABC');
  await screen.tap("I'm here");
  await screen.tap('More');
  await screen.tap('Delete');
  await screen.shows(/^Keep the 1 encounter you logged here/);
  await phone.expectAccessible();
  await screen.tap('Delete, keep encounters');
  await screen.shows('No shops saved.');

  await screen.tab('People').tap();
  await expect(screen.button(/^Tonight at/)).toHaveCount(0);
  await screen.tap(/^岳さん/);
  await screen.shows('Unknown shop');
});

test('a shop can take its encounters with it, and Undo brings everything back', async ({
  openPhone,
}) => {
  const phone = await openPhone({ records: metAtAbc });
  const screen = await openShop(phone, '酒場ABC');
  async function deleteWithEncounters() {
    await screen.tap('More');
    await screen.tap('Delete');
    await screen.tap('Delete encounters too');
    await screen.shows('No shops saved.');
  }

  await deleteWithEncounters();
  await screen.tap('Undo');
  await screen.tap(/^酒場ABC/);
  await screen.shows('岳さん');
  await screen.shows('源さん');

  await deleteWithEncounters();
  await expect.poll(async () => (await bookOf(phone.account)).visitsOf(gaku.id)).toEqual([]);
});

test('a shop that another phone deletes while it is open can be restored on the spot', async ({
  openPhone,
}) => {
  const phone = await openPhone({ records: metAtAbc });
  const screen = await openShop(phone, '酒場ABC');
  const now = new Date().toISOString();
  await phone.account.seed({ shops: [{ ...abc, updatedAt: now, deletedAt: now }] });
  await phone.setForeground(false);
  await phone.setForeground(true);
  await screen.shows('This shop was deleted');
  await screen.tap('Restore');
  await screen.shows('源さん');
});
