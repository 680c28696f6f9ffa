import { aFriend } from '../support/wireRecords';
import { expect, test, type Phone } from './support';

const EIGHT_PM = '2027-01-07T20:00:00+09:00';
const TODAY = { month: 1, day: 7 };
const DENIED = 'Notifications are off, so birthday reminders can’t reach you.';

const pendingTimes = async (phone: Phone) => (await phone.pendingReminders()).map(({ at }) => at);
const inTokyo = (...times: string[]) => times.map((time) => Date.parse(`${time}+09:00`));
const openMe = ({ page }: Phone) => page.getByRole('tab', { name: 'Me' }).tap();

/** At 20:00, sets the reminder time to 20:01 and lets that minute pass. */
async function remindInAMinute(phone: Phone) {
  const { page } = phone;
  await openMe(phone);
  await page.getByRole('button', { name: /Reminder time/ }).tap();
  await page.getByRole('textbox', { name: 'Reminder time' }).fill('20:01');
  await page.clock.setSystemTime(EIGHT_PM);
  await page.getByRole('button', { name: 'Done' }).tap();

  await expect(page.getByText('Next: Jan 7', { exact: true })).toBeVisible();
  expect(await pendingTimes(phone)).toEqual(inTokyo('2027-01-07T20:01'));
  await expect(phone.notifications).toHaveCount(0);
  await page.clock.fastForward('01:00');
}

test('acceptance 10: a friend’s birthday is today, and a minute later the reminder names them', async ({
  openPhone,
}) => {
  const phone = await openPhone({ time: EIGHT_PM });
  const { page } = phone;
  await page.getByRole('button', { name: 'Add friend' }).first().tap();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('がく');
  await page.getByRole('button', { name: /^Birthday/ }).tap();
  await page.getByRole('radio', { name: 'Jan' }).tap();
  await page.getByRole('radio', { name: '7', exact: true }).tap();
  await page.getByRole('button', { name: 'Done' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('heading', { name: 'がく' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();

  await remindInAMinute(phone);
  await expect(phone.notifications).toHaveCount(1);
  await phone.notifications.getByText('It’s がく’s birthday today.').tap();
  await expect(page.getByRole('heading', { name: 'がく' })).toBeVisible();

  await phone.relaunch();
  await expect.poll(() => pendingTimes(phone)).toEqual(inTokyo('2028-01-07T20:01'));
  await expect(phone.notifications).toHaveCount(0);
});

test('friends who share a birthday share one reminder, which opens People', async ({
  openPhone,
}) => {
  const friends = ['あや', 'けん', 'ゆみ'].map((nickname) =>
    aFriend({ nickname, reading: '', birthday: TODAY }),
  );
  const phone = await openPhone({ time: EIGHT_PM, records: { friends } });

  await remindInAMinute(phone);
  await expect(phone.notifications).toHaveCount(1);
  await phone.notifications.getByText('あや, けん and ゆみ have birthdays today.').tap();
  await expect(phone.page.getByRole('tab', { name: 'People', selected: true })).toBeVisible();
});

test('a heads-up survives a restart, and the switch cancels everything', async ({ openPhone }) => {
  const friends = [aFriend({ birthday: { month: 2, day: 29 } })];
  const phone = await openPhone({ time: EIGHT_PM, records: { friends } });
  const { page } = phone;
  await openMe(phone);
  await page.getByRole('radio', { name: '7 days' }).tap();
  await expect
    .poll(() => pendingTimes(phone))
    .toEqual(inTokyo('2027-02-21T09:00', '2027-02-28T09:00'));

  await phone.relaunch();
  await openMe(phone);
  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
  await page.getByRole('switch', { name: 'Remind me of birthdays' }).tap();
  await expect.poll(() => pendingTimes(phone)).toEqual([]);
});

test('denied notifications put a banner in Me, which leads to settings and then goes', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    switches: ['denyNotifications'],
    records: { friends: [aFriend({ birthday: TODAY })] },
  });
  const { page } = phone;
  await openMe(phone);
  await expect(page.getByText(DENIED)).toBeVisible();
  await phone.expectAccessible();

  await page.getByRole('button', { name: 'Settings' }).tap();
  await expect(phone.notifications).toContainText(/settings/i);
  await phone.setForeground(false);
  await phone.setSwitch('denyNotifications', false);
  await phone.setForeground(true);

  await expect(page.getByText(DENIED)).toBeHidden();
  expect(await phone.pendingReminders()).toHaveLength(1);
});
