import { formatShareId, qrText } from '../../domain/shareCode';
import { aShop } from '../support/wireRecords';
import { expect, test, type Account, type Phone } from './support';
import { bookOf, openExchange, screenOf, someone } from './support/exchange';

const AFTER_MIDNIGHT = '2027-01-08T01:30:00+09:00';
// The server dates an exchange, so such tests use a time zone where no night is about to end.
const timeZone = new Date().getUTCHours() < 12 ? 'Asia/Tokyo' : 'UTC';
const twoShops = () => ({ shops: [aShop(), aShop({ name: 'Bar 月' })] });

async function checkIn(phone: Phone, shop: RegExp) {
  const screen = screenOf(phone);
  await screen.tab('Shops').tap();
  await screen.tap(shop);
  await screen.tap(/^I.m here$/);
  await screen.shows('You are here tonight');
  return openExchange(phone);
}

async function meetingsOf(account: Account) {
  const book = await bookOf(account);
  return Object.fromEntries(
    book
      .people()
      .map(({ id, nickname }) => [
        nickname,
        book.visitsOf(id).map(({ encounter, shop }) => `${shop?.name} ${encounter.date}`),
      ]),
  );
}

test('a scanned friend gets tonight’s encounter, which can be moved or turned off', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ time: AFTER_MIDNIGHT, records: twoShops() });
  const screen = await checkIn(phone, /^酒場ABC/);
  const meeting = phone.page.getByRole('switch', { name: 'Met tonight at 酒場ABC' });
  const choices = {
    あい: () => expect(meeting).toBeChecked(),
    かな: () => meeting.tap(),
    さと: () => screen.tap('Change shop').then(() => screen.tap(/^Bar 月/)),
  };

  for (const [nickname, choose] of Object.entries(choices)) {
    await screen.enterId((await someone(server, { nickname })).profile.shareId);
    await choose();
    await screen.tap('Add');
    await screen.shows('Synced');
    await screen.tap('Back');
  }
  await expect
    .poll(() => meetingsOf(phone.account))
    .toEqual({ あい: ['酒場ABC 2027-01-07'], かな: [], さと: ['Bar 月 2027-01-07'] });
});

test('with no signal my QR shows, and a scanned code keeps its night and shop until there is one', async ({
  openPhone,
  server,
  camera,
}) => {
  const haru = await someone(server, { nickname: 'はる' });
  const phone = await openPhone({ time: AFTER_MIDNIGHT, records: twoShops() });
  await phone.goOffline();
  await phone.relaunch();
  const screen = await checkIn(phone, /^酒場ABC/);
  await screen.tap(/^Show my QR/);
  await expect(phone.page.getByRole('img', { name: 'My QR code' })).toBeVisible();
  await screen.shows(formatShareId(phone.account.profile.shareId));
  await screen.tap('Back');

  await camera.pointAtQr(qrText('profile', haru.profile.shareId));
  await screen.tap(/^Scan QR/);
  await screen.shows('No connection');
  await screen.shows(/^The code is saved/);
  await phone.expectAccessible();
  await screen.tap('Done');
  await screen.enterId('K7QM3XWD');
  await screen.shows(/^The code is saved/);

  await phone.page.clock.fastForward('48:00:00');
  await phone.relaunch();
  await checkIn(phone, /^Bar 月/);
  await expect(screen.text('Waiting for a connection')).toHaveCount(2);
  await phone.goOnline();
  await expect(screen.tab('Exchange, 2')).toBeVisible();
  await screen.shows('Code not found');
  await phone.expectAccessible();
  expect((await haru.api.exchanges.linked()).linkedIds).toEqual([]);

  await screen.tap('Discard K7QM 3XWD');
  await screen.tap('はる Jan 7 · 酒場ABC Ready to add');
  await screen.tap('Add');
  await expect.poll(() => meetingsOf(phone.account)).toEqual({ はる: ['酒場ABC 2027-01-07'] });
  await screen.tap('Back');
  await screen.shows('What others see');
  await screen.lacks('Saved codes');
});

test('a code is kept when the signal goes between the preview and Add', async ({
  openPhone,
  server,
}) => {
  const haru = await someone(server, { nickname: 'はる' });
  const phone = await openPhone();
  const screen = await openExchange(phone);
  await screen.enterId(haru.profile.shareId);
  await screen.shows('はる');
  await phone.goOffline();
  await screen.tap('Add');
  await screen.shows('No connection. The code is saved in Exchange.');

  await phone.goOnline();
  await phone.relaunch();
  await screen.tab('Exchange, 1').tap();
  await screen.shows('Ready to add');
});

test('someone who scans my QR while I am checked in is added with tonight’s encounter', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ timeZone, records: twoShops() });
  const screen = await checkIn(phone, /^酒場ABC/);
  await screen.tap(/^Show my QR/);
  await (
    await someone(server, { nickname: 'ゆうじ' })
  ).api.exchanges.create(phone.account.profile.shareId);
  await screen.tap('Add ゆうじ');
  await screen.shows('Added ゆうじ, met at 酒場ABC');
  await expect
    .poll(() => meetingsOf(phone.account))
    .toEqual({ ゆうじ: [expect.stringMatching(/^酒場ABC /)] });
});

test('someone who added me at the last shop was met there, though I have moved on', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ timeZone, records: twoShops() });
  await checkIn(phone, /^酒場ABC/);
  const peer = await someone(server, { nickname: 'みか' });
  await peer.api.exchanges.create(phone.account.profile.shareId);
  await phone.relaunch();
  const screen = await checkIn(phone, /^Bar 月/);

  await screen.tap('Add みか');
  await screen.shows('Added みか, met at 酒場ABC');
});

test('a saved code that is entered again while checked in gets tonight’s encounter', async ({
  openPhone,
  server,
}) => {
  const { shareId } = (await someone(server, { nickname: 'みか' })).profile;
  const phone = await openPhone({ time: AFTER_MIDNIGHT, records: twoShops() });
  await phone.goOffline();
  const screen = await openExchange(phone);
  await screen.enterId(shareId);
  await screen.tap('Done');
  await phone.goOnline();

  await checkIn(phone, /^酒場ABC/);
  await screen.enterId(shareId);
  await expect(phone.page.getByRole('switch', { name: 'Met tonight at 酒場ABC' })).toBeChecked();
});
