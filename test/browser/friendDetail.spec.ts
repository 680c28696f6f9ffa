import { edit } from '../../domain/reconcile';
import { tablesHolding } from '../support/database';
import { aFriend, aShop, anEncounter } from '../support/wireRecords';
import { expect, test } from './support';
import { button, expectTopDown, field, heading, row, shown } from './support/people';

const SECRET = '千円貸している';

test('the hidden memo opens only with the phone’s lock, closes on leaving, and is never searched or sent', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ records: { friends: [aFriend()] } });
  const { page } = phone;
  const unlock = button(page, 'Show hidden memo');
  async function expectLocked() {
    await expect(unlock).toBeVisible();
    await expect(field(page, 'Hidden memo')).toHaveCount(0);
    expect(await page.content()).not.toContain(SECRET);
  }
  await row(page, 'がく').tap();
  await button(page, 'Edit').tap();
  await unlock.tap();
  await field(page, 'Hidden memo').fill(SECRET);
  await phone.setForeground(false);
  await expectLocked();
  await phone.setForeground(true);
  await button(page, 'Save').tap();
  await expect(heading(page, 'がく')).toBeVisible();

  await phone.setSwitch('refuseUnlock', true);
  await unlock.tap();
  await expectLocked();
  await phone.setSwitch('refuseUnlock', false);
  await unlock.tap();
  await expect(shown(page, SECRET)).toBeVisible();
  await phone.expectAccessible();

  await button(page, 'Edit').tap();
  await field(page, 'Memo').fill('鍵を開けずに編集');
  await expectLocked();
  await button(page, 'Save').tap();
  await expect(heading(page, 'がく')).toBeVisible();
  await unlock.tap();
  await expect(shown(page, SECRET)).toBeVisible();
  await page.getByRole('tab', { name: 'Shops' }).tap();
  await page.getByRole('tab', { name: 'People' }).tap();
  await expectLocked();

  await button(page, 'Back').tap();
  await page.getByRole('searchbox').fill(SECRET);
  await expect(shown(page, 'No one matches')).toBeVisible();
  await expect.poll(() => tablesHolding(server.db, '鍵を開けずに編集')).not.toEqual([]);
  expect(JSON.stringify(await phone.traffic())).not.toContain(SECRET);
});

test('an encounter is added at a shop made on the spot, edited, deleted and brought back', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    records: { friends: [aFriend()] },
    time: '2027-01-08T01:30+09:00',
  });
  const { page } = phone;
  await row(page, 'がく').tap();
  await button(page, 'Add encounter').tap();
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText('Choose the shop where you met.');
  await phone.expectAccessible();
  await button(page, /^Shop:/).tap();
  for (const typed of ['とりまさ', '鳥政']) await page.getByRole('searchbox').fill(typed);
  await phone.expectAccessible();
  await row(page, 'Add “鳥政”').tap();
  await button(page, 'Save').tap();
  await expect(row(page, '鳥政')).toContainText('Jan 7');

  await row(page, '鳥政').tap();
  await field(page, 'Note').fill('転職した');
  await button(page, 'Save').tap();
  await expect(shown(page, '“転職した”')).toBeVisible();

  await row(page, '鳥政').tap();
  await button(page, 'Delete encounter').tap();
  await button(page, 'Delete').tap();
  await expect(shown(page, /^None yet/)).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(row(page, '鳥政')).toContainText('転職した');

  await button(page, 'Back').tap();
  await page.getByRole('searchbox').fill('torimasa');
  await expect(row(page, 'がく')).toContainText('Shop: とりまさ');
});

test('a friend shows times met, first and last seen, and leads to every encounter', async ({
  openPhone,
}) => {
  const [friend, shop] = [aFriend(), aShop()];
  const encounters = [3, 1, 7, 5, 2, 6, 4].map((month) =>
    anEncounter(friend, shop, { date: `2025-0${month}-10`, note: `${month}月の話` }),
  );
  const phone = await openPhone({ records: { friends: [friend], shops: [shop], encounters } });
  const { page } = phone;
  await row(page, 'がく').tap();
  for (const [label, figure] of [
    ['Met', '7×'],
    ['First seen', 'Jan 10'],
    ['Last seen', 'Jul 10'],
  ])
    await expect(shown(page, label).locator('..')).toContainText(figure);
  await phone.expectAccessible();
  await button(page, 'All 7').tap();
  await expectTopDown(
    page,
    [...'7654321'].map((month) => `${month}月の話`),
  );
  await phone.expectAccessible();
});

test('deleting a friend asks first, and Undo brings them back with their encounters', async ({
  openPhone,
}) => {
  const [friend, shop] = [aFriend(), aShop()];
  const { page } = await openPhone({
    records: { friends: [friend], shops: [shop], encounters: [anEncounter(friend, shop)] },
  });
  await row(page, 'がく').tap();
  await button(page, 'More').tap();
  await button(page, 'Delete').tap();
  await expect(heading(page, 'Delete がく?')).toBeVisible();
  await button(page, 'Delete').tap();
  await expect(shown(page, /^No one yet/)).toBeVisible();
  await button(page, 'Undo').tap();
  await row(page, 'がく').tap();
  await expect(row(page, '酒場ABC')).toBeVisible();
});

test('what is typed about a friend whom another phone deletes meanwhile can still be had', async ({
  openPhone,
}) => {
  const friend = aFriend();
  const phone = await openPhone({ records: { friends: [friend] } });
  const { page } = phone;
  await row(page, 'がく').tap();
  await button(page, 'Edit').tap();
  await field(page, 'Memo').fill('山が好き');
  const deletedAt = new Date().toISOString();
  await phone.account.seed({ friends: [edit('friends', friend, { deletedAt }, Date.now())] });
  await phone.setForeground(false);
  await phone.setForeground(true);
  await phone.waitUntilStored(deletedAt);
  await button(page, 'Save').tap();
  await expect(shown(page, 'This friend was deleted')).toBeVisible();
  await phone.expectAccessible();
  await button(page, 'Restore').tap();
  await expect(shown(page, '山が好き')).toBeVisible();
});
