import { aFriend, aShop } from '../support/wireRecords';
import { expect, test, type Phone } from './support';
import { button, field, heading, pickDate, row, shown } from './support/people';

const AT_THE_BAR = {
  time: '2027-01-08T01:30+09:00',
  records: {
    shops: [aShop({ name: '酒場ABC' }), aShop({ name: 'スナック 霧' })],
    friends: [
      aFriend({ nickname: '健ちゃん', appearance: '赤いメガネ', memo: '阪神ファン' }),
      aFriend({ nickname: '岳さん', appearance: '丸メガネ' }),
    ],
  },
};

async function launchCheckedInOffline(phone: Phone) {
  const { page } = phone;
  await phone.goOffline();
  await page.getByRole('tab', { name: 'Shops' }).tap();
  await row(page, '酒場ABC').tap();
  await button(page, /^I.m here/).tap();
  await expect(button(page, /^I.m here/)).toBeHidden();
  await phone.relaunch();
}

test('a new person with tonight’s encounter takes 2 taps and the nickname, offline', async ({
  openPhone,
}) => {
  const phone = await openPhone(AT_THE_BAR);
  const { page } = phone;
  await launchCheckedInOffline(phone);
  await button(page, 'Add friend').tap();
  await expect(page.getByRole('switch', { name: 'Met tonight at 酒場ABC' })).toBeChecked();
  await page.keyboard.type('みさき');
  await button(page, 'Save').tap();
  await expect(heading(page, 'みさき')).toBeVisible();
  await expect(row(page, '酒場ABC')).toContainText('Jan 7');
  expect(phone.taps).toBe(2);
});

test('a forgotten name takes no more taps than 1, and typing, offline', async ({ openPhone }) => {
  const phone = await openPhone(AT_THE_BAR);
  const { page } = phone;
  await launchCheckedInOffline(phone);
  await page.getByRole('searchbox').tap();
  await page.keyboard.type('めがね 阪神');
  await expect(row(page, '健ちゃん')).toContainText(/Appearance: 赤いメガネ.*Memo: 阪神ファン/);
  await expect(row(page, '岳さん')).toBeHidden();
  expect(phone.taps).toBe(1);
});

test('tonight’s encounter can be moved to another shop and night, or turned off', async ({
  openPhone,
}) => {
  const phone = await openPhone(AT_THE_BAR);
  const { page } = phone;
  await launchCheckedInOffline(phone);
  await button(page, 'Add friend').tap();
  await field(page, 'Nickname').fill('みさき');
  await button(page, 'Change shop').tap();
  await row(page, 'スナック 霧').tap();
  await button(page, 'Change date').tap();
  await pickDate(page, '2027-01-05');
  await expect(page.getByRole('switch', { name: 'Met on Jan 5 at スナック 霧' })).toBeChecked();
  await button(page, 'Save').tap();
  await expect(row(page, 'スナック 霧')).toContainText('Jan 5');
  await button(page, 'Back').tap();

  await button(page, 'Add friend').tap();
  await field(page, 'Nickname').fill('ちはる');
  await page.getByRole('switch').tap();
  await button(page, 'Save').tap();
  await expect(shown(page, /^None yet/)).toBeVisible();
});

test('tonight’s strip leads to the shop until 05:00', async ({ openPhone }) => {
  const phone = await openPhone(AT_THE_BAR);
  const { page } = phone;
  await launchCheckedInOffline(phone);
  const strip = button(page, /^Tonight at 酒場ABC/);
  await phone.expectAccessible();
  await strip.tap();
  await expect(heading(page, '酒場ABC')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(strip).toBeVisible();
  await page.clock.fastForward('03:30:00');
  await expect(strip).toBeHidden();
});
