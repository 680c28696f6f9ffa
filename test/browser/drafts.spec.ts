import { edit } from '../../domain/reconcile';
import { aFriend, aShop } from '../support/wireRecords';
import { expect, test, type Phone } from './support';
import { button, field, heading, row, shown } from './support/people';
import { openShop } from './support/shops';

const stored = async (phone: Phone) => JSON.stringify(await phone.storage());

async function killOnceStored(phone: Phone, text: string) {
  await phone.waitUntilStored(text);
  await phone.relaunch();
}

test('leaving a form asks first only if it has changes, and Discard leaves nothing behind', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await button(page, 'Add friend').tap();
  await field(page, 'Nickname').fill('み');
  await field(page, 'Nickname').fill('');
  await button(page, 'Show hidden memo').tap();
  await button(page, 'Back').tap();

  await button(page, 'Add friend').tap();
  await field(page, 'Nickname').fill('みさき');
  await button(page, 'Back').tap();
  await expect(heading(page, 'Discard your changes?')).toBeVisible();
  await phone.expectAccessible();
  await button(page, 'Keep editing').tap();
  await expect(field(page, 'Nickname')).toHaveValue('みさき');
  await button(page, 'Back').tap();
  await button(page, 'Discard').tap();
  await expect(heading(page, 'People')).toBeVisible();
  expect(await stored(phone)).not.toContain('みさき');
});

test('after a kill, People leads back to the half-written form, its hidden memo still locked', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await button(page, 'Add friend').tap();
  await field(page, 'Nickname').fill('みさき');
  await field(page, 'Hobbies').fill('三味線');
  await button(page, 'Show hidden memo').tap();
  await field(page, 'Hidden memo').fill('千円借りた');
  await killOnceStored(phone, '千円借りた');

  await expect(shown(page, 'You hadn’t finished “みさき”.')).toBeVisible();
  await button(page, 'Continue').tap();
  await expect(field(page, 'Nickname')).toHaveValue('みさき');
  await expect(button(page, 'Remove 三味線')).toBeVisible();
  await expect(field(page, 'Hidden memo')).toHaveCount(0);
  expect(await page.content()).not.toContain('千円借りた');

  await button(page, 'Save').tap();
  await expect(heading(page, 'みさき')).toBeVisible();
  await button(page, 'Show hidden memo').tap();
  await expect(shown(page, '千円借りた')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(shown(page, '1 familiar face')).toBeVisible();
  await expect(button(page, 'Continue')).toBeHidden();
});

test('after a kill, + opens the half-written form', async ({ openPhone }) => {
  const phone = await openPhone();
  await button(phone.page, 'Add friend').tap();
  await field(phone.page, 'Nickname').fill('みさき');
  await killOnceStored(phone, 'みさき');

  await button(phone.page, 'Add friend').tap();
  await expect(field(phone.page, 'Nickname')).toHaveValue('みさき');
});

test('last night’s draft doesn’t give tonight’s new friend its shop and night', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    records: { shops: [aShop({ name: '酒場ABC' }), aShop({ name: 'バー月' })] },
    time: '2027-01-07T22:00+09:00',
  });
  const { page } = phone;
  async function checkInAndAddFriend(shopName: string) {
    await openShop(phone, shopName);
    await button(page, "I'm here").tap();
    await page.getByRole('tab', { name: 'People' }).tap();
    await expect(button(page, new RegExp(`^Tonight at ${shopName}`))).toBeVisible();
    await button(page, 'Add friend').tap();
  }
  await checkInAndAddFriend('酒場ABC');
  await field(page, 'Nickname').fill('みさき');
  await page.clock.fastForward('24:00:00');
  await killOnceStored(phone, 'みさき');

  await checkInAndAddFriend('バー月');
  await expect(page.getByRole('switch', { name: 'Met tonight at バー月' })).toBeChecked();
  await expect(field(page, 'Nickname')).toHaveValue('');
});

test('an encounter finished the next day keeps the night on which it was begun', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    records: { friends: [aFriend()], shops: [aShop()] },
    time: '2027-01-08T01:30+09:00',
  });
  const { page } = phone;
  await row(page, 'がく').tap();
  await button(page, 'Add encounter').tap();
  await field(page, 'Note').fill('転職したらしい');
  await page.clock.fastForward('20:00:00');
  await killOnceStored(phone, '転職したらしい');

  await button(page, 'Continue').tap();
  await expect(field(page, 'Note')).toHaveValue('転職したらしい');
  await expect(button(page, 'Date: Thu, Jan 7, 2027')).toBeVisible();
});

test('a draft of a saved friend opens on what another phone has written since', async ({
  openPhone,
}) => {
  const friend = aFriend({ memo: '古いメモ' });
  const phone = await openPhone({ records: { friends: [friend] } });
  const { page } = phone;
  await row(page, 'がく').tap();
  await button(page, 'Edit').tap();
  await field(page, 'Appearance').fill('丸メガネ');
  const since = { nickname: '岳さん', memo: '新しいメモ' };
  await phone.account.seed({ friends: [edit('friends', friend, since, Date.now())] });
  await killOnceStored(phone, '丸メガネ');

  await expect(row(page, '岳さん')).toBeVisible();
  await button(page, 'Continue').tap();
  await expect(field(page, 'Appearance')).toHaveValue('丸メガネ');
  await expect(field(page, 'Memo')).toHaveValue('新しいメモ');
  await button(page, 'Save').tap();
  await expect(heading(page, '岳さん')).toBeVisible();
});

test('a hidden memo that is too long says so while locked, and isn’t cut', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  const memo = 'あ'.repeat(2001);
  await button(page, 'Add friend').tap();
  await field(page, 'Nickname').fill('みさき');
  await button(page, 'Show hidden memo').tap();
  await field(page, 'Hidden memo').fill(memo);
  await button(page, 'Hide hidden memo').tap();
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText(/^Hidden memo: Too long/);
  await button(page, 'Show hidden memo').tap();
  await expect(field(page, 'Hidden memo')).toHaveValue(memo);
});

test('a full disk says so and keeps the form, which saves once there is room', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await phone.setSwitch('diskFull', true);
  await button(page, 'Add friend').tap();
  await field(page, 'Nickname').fill('みさき');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('storage may be full');
  await expect(field(page, 'Nickname')).toHaveValue('みさき');

  await phone.setSwitch('diskFull', false);
  await button(page, 'Save').tap();
  await expect(heading(page, 'みさき')).toBeVisible();
  expect(await page.getByRole('alert').count()).toBe(0);
  await phone.relaunch();
  await expect(shown(page, '1 familiar face')).toBeVisible();
});

test('a profile draft opens on the nickname that was chosen since', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await page.getByRole('tab', { name: 'Me' }).tap();
  await button(page, 'Edit profile').first().tap();
  await field(page, 'Appearance').fill('緑のニット帽');
  await killOnceStored(phone, '緑のニット帽');
  await page.getByRole('tab', { name: 'Exchange' }).tap();
  await field(page, 'Nickname').fill('はる');
  await button(page, 'Save').tap();

  await page.getByRole('tab', { name: 'People' }).tap();
  await button(page, 'Continue').tap();
  await expect(field(page, 'Appearance')).toHaveValue('緑のニット帽');
  await expect(field(page, 'Nickname')).toHaveValue('はる');
});
