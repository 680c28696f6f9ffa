import { aFriend, aShop } from '../support/wireRecords';
import { expect, test } from './support';
import { friendsOf } from './support/exchange';
import { button, field, heading, row } from './support/people';
import { openShop } from './support/shops';

test('two new-friend forms that are open at once save two friends', async ({ openPhone }) => {
  const phone = await openPhone({
    records: { friends: [aFriend({ nickname: 'けん' })], shops: [aShop({ name: '酒場ABC' })] },
  });
  const { page } = phone;
  await openShop(phone, '酒場ABC');
  await button(page, "I'm here").tap();
  await button(page, 'New friend met here').tap();
  await field(page, 'Nickname').fill('けんちゃん');
  await row(page, 'けん').tap();

  await page.getByRole('tab', { name: 'People' }).tap();
  await button(page, /^Tonight at/).tap();
  await button(page, 'New friend met here').tap();
  await field(page, 'Nickname').fill('みか');
  await button(page, 'Save').tap();
  await page.getByRole('tab', { name: 'Shops' }).tap();
  await button(page, 'Back').tap();
  await button(page, 'Save').tap();

  await expect
    .poll(async () => (await friendsOf(phone.account)).map(({ nickname }) => nickname))
    .toEqual(['けん', 'けんちゃん', 'みか']);
});

test('a form still saves after the form beneath it has blocked leaving', async ({ openPhone }) => {
  const { page } = await openPhone({
    records: { friends: [aFriend({ nickname: 'けん' }), aFriend({ nickname: 'みか' })] },
  });
  await button(page, 'Add friend').tap();
  await field(page, 'Nickname').fill('けんちゃん');
  await row(page, 'けん').tap();
  await button(page, 'Edit').tap();
  await field(page, 'Nickname').fill('みかさん');
  await row(page, 'みか').tap();
  await page.getByRole('tab', { name: 'People' }).tap();
  await button(page, 'Discard').tap();
  await button(page, 'Keep editing').tap();

  await button(page, 'Back').tap();
  await button(page, 'Save').tap();
  await expect(heading(page, 'みかさん')).toBeVisible();
});
