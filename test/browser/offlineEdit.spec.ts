import { tablesHolding } from '../support/database';
import { aFriend } from '../support/wireRecords';
import { expect, test } from './support';
import { button, field, heading, row, shown } from './support/people';

test('acceptance 12: a friend edited in airplane mode reaches the database and a second phone', async ({
  openPhone,
  server,
}) => {
  const nickname = '地下の岳さん';
  const phone = await openPhone({ records: { friends: [aFriend()] } });
  const second = await openPhone({ account: phone.account });
  const { page } = phone;
  await phone.goOffline();
  await row(page, 'がく').tap();
  await button(page, 'Edit').tap();
  await field(page, 'Nickname').fill(nickname);
  await button(page, 'Save').tap();
  await expect(heading(page, nickname)).toBeVisible();

  await phone.relaunch();
  await button(page, 'Refresh').tap();
  await expect(shown(page, /^No connection/)).toBeVisible();
  await expect(row(page, nickname)).toBeVisible();
  expect(await tablesHolding(server.db, nickname)).toEqual([]);

  await phone.goOnline();
  await expect.poll(() => tablesHolding(server.db, nickname)).toEqual(['records']);
  await expect(row(second.page, 'がく')).toBeVisible();
  await button(second.page, 'Refresh').tap();
  await expect(row(second.page, nickname)).toBeVisible();
});
