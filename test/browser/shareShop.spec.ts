import { aShop } from '../support/wireRecords';
import { expect, test } from './support';
import { bookOf, openExchange, screenOf } from './support/exchange';

const SIX_FIELDS = {
  name: '酒場ABC',
  reading: 'さかばえーびーしー',
  address: '東京都新宿区新宿3-5-2',
  phone: '03-0000-0123',
  lat: 35.6909,
  lng: 139.7053,
};

test('a shop is passed on by QR with its six fields and nothing else', async ({
  openPhone,
  camera,
}) => {
  const phoneA = await openPhone({
    timeZone: 'UTC',
    records: { shops: [aShop({ ...SIX_FIELDS, placeId: 'place-1', memo: 'ツケあり' })] },
  });
  const a = screenOf(phoneA);
  await phoneA.goOffline();
  await a.tab('Shops').tap();
  await a.tap(/^酒場ABC/);
  await a.tap('Share by QR or ID');
  await a.shows('Sharing needs a connection');
  await phoneA.goOnline();
  await expect(phoneA.page.getByRole('img', { name: 'QR code for 酒場ABC' })).toBeVisible();
  await phoneA.expectAccessible();

  const call = (await phoneA.traffic()).findLast(({ path }) => path === '/shop-shares')!;
  expect(JSON.parse(call.sent)).toEqual(SIX_FIELDS);
  const expiry = new Date(JSON.parse(call.received).expiresAt);
  await a.shows(
    `Valid until ${expiry.toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' })}`,
  );

  const phoneB = await openPhone();
  const b = await openExchange(phoneB);
  await camera.pointAt(await phoneA.page.screenshot());
  await b.tap(/^Scan QR/);
  await b.shows(SIX_FIELDS.address);
  await phoneB.expectAccessible();
  await b.button('Add').dblclick();
  await expect(b.button('Share by QR or ID')).toBeVisible();
  await expect
    .poll(async () => (await bookOf(phoneB.account)).shops())
    .toMatchObject([{ ...SIX_FIELDS, memo: '' }]);
});

test('a shared shop that I already have is merged into mine, and backing out adds nothing', async ({
  openPhone,
  server,
}) => {
  const { shareId } = await (await server.createAccount()).api.shopShares.create(SIX_FIELDS);
  const mine = aShop({ name: 'ABC', phone: '0300000123', memo: '奥の席がいい' });
  const phone = await openPhone({ records: { shops: [mine] } });
  const screen = await openExchange(phone);
  await screen.enterId(shareId);
  await screen.tap('Merge into existing: ABC');
  await screen.shows('Choose what to keep');
  await screen.tap('Back');
  await screen.tap('Merge into existing: ABC');
  await phone.page.getByRole('radio', { name: '酒場ABC' }).tap();
  await screen.tap('Merge into ABC');
  await expect(screen.button('Share by QR or ID')).toBeVisible();
  await expect
    .poll(async () => [...(await bookOf(phone.account)).tables.records.shops.values()])
    .toMatchObject([{ ...SIX_FIELDS, id: mine.id, phone: mine.phone, memo: mine.memo }]);
});

test('after 30 days a shop’s ID gives "Code not found"', async ({ openPhone, server }) => {
  const { shareId } = await (await server.createAccount()).api.shopShares.create(SIX_FIELDS);
  server.clock.advance({ days: 30, minutes: 1 });
  const screen = await openExchange(await openPhone());
  await screen.enterId(shareId);
  await screen.shows('Code not found');
});
