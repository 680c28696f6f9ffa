import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import { loadSampleVenues } from '../../dev/venues/load';
import { users } from '../../server/db/schema/users';
import { DEFAULT_LIMITS } from '../../server/limits/limits';
import { tablesHolding } from '../support/database';
import { aFriend, aShop, pullAll } from '../support/wireRecords';
import { expect, test, type Phone } from './support';
import { button } from './support/people';
import { answer, openInMe, proveEmail } from './support/signInSteps';

const SECRET = 'ツケが3000円';

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const storedText = async (phone: Phone) => JSON.stringify(await phone.storage());

async function addGakuWithSecret(page: Page) {
  await button(page, 'Add friend').first().click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('がく');
  await button(page, 'Show hidden memo').click();
  await page.getByRole('textbox', { name: 'Hidden memo' }).fill(SECRET);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'がく' })).toBeVisible();
}

async function expectGakuWithSecret(page: Page) {
  await tab(page, 'People').click();
  await button(page, /がく/).click();
  await button(page, 'Show hidden memo').click();
  await expect(page.getByText(SECRET)).toBeVisible();
}

test('Me says what is waiting, and Sync now fetches another phone’s changes', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page, account } = phone;
  await phone.goOffline();
  await addGakuWithSecret(page);
  await openInMe(page, 'Sync now');
  await expect(page.getByRole('status')).toContainText('No connection');
  await expect(page.getByText('1 change waiting to sync')).toBeVisible();
  await phone.expectAccessible();

  await phone.goOnline();
  await expect(page.getByText('All changes saved')).toBeVisible();
  await account.seed({ shops: [aShop({ name: '酒場ABC' })] });
  await button(page, /^Sync now/).click();
  await tab(page, 'Shops').click();
  await expect(page.getByText('酒場ABC')).toBeVisible();
});

test('a record that the server refuses is named, and goes through once there is room', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  const { page, account } = phone;
  const countAs = (recordCount: number) =>
    server.db.update(users).set({ recordCount }).where(eq(users.id, account.userId));
  await countAs(DEFAULT_LIMITS.accountRecords);
  await addGakuWithSecret(page);
  await openInMe(page, '1 record not accepted');
  await phone.expectAccessible();
  await button(page, /^がく Your account is full/).click();
  await expect(page.getByRole('heading', { name: 'がく' })).toBeVisible();

  await countAs(0);
  await openInMe(page, 'Sync now');
  await expect(page.getByText('All changes saved')).toBeVisible();
  await expect(button(page, /not accepted/)).toHaveCount(0);
});

test('the chosen language outlasts a restart, until the phone’s is chosen again', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await openInMe(page, 'Language');
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(tab(page, 'マイページ')).toBeVisible();
  await phone.relaunch();
  await tab(page, 'マイページ').click();
  await button(page, /^言語/).click();
  await page.getByRole('radio', { name: '端末の設定に合わせる' }).click();
  await expect(tab(page, 'Me')).toBeVisible();
});

test('a phone that another signs out returns to Sign-in with nothing lost', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  const { page, account } = phone;
  await phone.goOffline();
  await addGakuWithSecret(page);

  const other = await openPhone({ account });
  await openInMe(other.page, 'Sign-in methods');
  await button(other.page, /^Sign out other phones/).click();
  await answer(other.page, 'Sign them out');
  await expect(other.page.getByRole('status')).toHaveText('Your other phones are signed out.');

  await phone.goOnline();
  await expect(page.getByText('You were signed out')).toBeVisible();
  await proveEmail(page, server, account.email);
  await expectGakuWithSecret(page);
  const { api } = await server.newSession(account.email);
  await expect
    .poll(async () => [...(await pullAll(api)).pulled.values()])
    .toMatchObject([{ nickname: 'がく' }]);
});

test('a signed-out copy is hidden from the next account, and Sign-in can erase it', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  const { page, account } = phone;
  await phone.goOffline();
  await addGakuWithSecret(page);
  await openInMe(page, 'Sign out$');
  await answer(page, 'Sign out');
  await expect(page.getByText('1 person and 0 shops')).toBeVisible();

  await phone.goOnline();
  const next = await server.createAccount();
  await proveEmail(page, server, next.email);
  await expect(page.getByText('No one yet')).toBeVisible();
  await openInMe(page, 'Sign out$');
  await answer(page, 'Sign out and erase…');
  await expect(page.getByRole('dialog')).toContainText('Everything here has been synced');
  await answer(page, 'Erase');

  await button(page, /^Erase this phone’s copy/).click();
  expect(await storedText(phone)).not.toContain(next.userId);
  expect(await storedText(phone)).toContain(SECRET);
  await expect(page.getByRole('dialog')).toContainText('• 1 hidden memo • 1 change not yet synced');
  await answer(page, 'Erase');
  await expect(page.getByText('Kept on this phone')).toHaveCount(0);
  expect(await storedText(phone)).not.toContain(account.userId);
});

test('a double tap on “Sign out and erase” erases nothing', async ({ openPhone }) => {
  const phone = await openPhone({ time: new Date() });
  const { page } = phone;
  await addGakuWithSecret(page);
  await openInMe(page, 'Sign out$');
  await button(page, 'Sign out and erase…').hover();

  // With time stopped, the second tap follows the first at once however slow the machine is.
  await page.clock.pauseAt(addMinutes(new Date(), 5));
  await button(page, 'Sign out and erase…').click({ force: true });
  await button(page, 'Erase').click({ force: true });
  await page.clock.resume();

  await answer(page, 'Cancel');
  await phone.relaunch();
  await expectGakuWithSecret(page);
});

test('Export downloads my records, without the hidden memo', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await addGakuWithSecret(page);
  await openInMe(page, 'Export my data');
  await answer(page, 'Download');

  const browser = await phone.context.newPage();
  const [link] = /http\S+/.exec(await phone.notifications.getByText('/exports/').innerText())!;
  const download = browser.waitForEvent('download');
  await browser.evaluate((url) => location.assign(url), link);
  const file = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(file).friends).toMatchObject([{ nickname: 'がく' }]);
  expect(file).not.toContain(SECRET);
});

test('hidden memos move to a new phone behind the lock, and never through the API', async ({
  openPhone,
}) => {
  const old = await openPhone();
  await addGakuWithSecret(old.page);
  await openInMe(old.page, 'Move hidden memos');
  const shownKey = old.page.getByText(/^(\w{4} ){4}\w{4}$/);

  await old.setSwitch('refuseUnlock', true);
  await button(old.page, 'Copy 1 memo').click();
  expect(await old.clipboard()).not.toContain('najimi-memos');
  await old.setSwitch('refuseUnlock', false);
  await button(old.page, 'Copy 1 memo').click();
  const key = (await shownKey.textContent())!;
  const sealed = await old.clipboard();
  await old.expectAccessible();

  await old.setForeground(false);
  await old.setForeground(true);
  await expect(shownKey).toHaveCount(0);
  await button(old.page, 'Show the key').click();
  await expect(shownKey).toHaveText(key);

  const fresh = await openPhone({ account: old.account });
  const { page } = fresh;
  await openInMe(page, 'Move hidden memos');
  await page.evaluate((text) => navigator.clipboard.writeText(text), sealed);
  await page.getByRole('textbox', { name: 'Transfer key' }).fill('A'.repeat(20));
  await button(page, 'Paste memos').click();
  await expect(page.getByRole('alert')).toContainText('That key doesn’t open this text');
  await page.getByRole('textbox', { name: 'Transfer key' }).fill(key.toLowerCase());
  await button(page, 'Paste memos').click();
  await expect(page.getByText('1 hidden memo added')).toBeVisible();
  await button(page, 'Back').click();
  await expectGakuWithSecret(page);

  const traffic = JSON.stringify([await old.traffic(), await fresh.traffic()]);
  expect([SECRET, key, 'najimi-memos'].filter((text) => traffic.includes(text))).toEqual([]);
});

test('Delete account says what goes, then leaves nothing on the server or the phone', async ({
  openPhone,
  server,
}) => {
  const friends = [aFriend({ nickname: 'がく', birthday: { month: 2, day: 29 } })];
  const phone = await openPhone({ records: { friends } });
  const { page, account } = phone;
  await expect.poll(() => phone.pendingReminders()).not.toEqual([]);
  await openInMe(page, 'Delete account');
  await expect(page.getByText('1 person and 0 shops')).toBeVisible();
  await phone.expectAccessible();

  await phone.goOffline();
  await button(page, 'Delete my account').click();
  await answer(page, 'Delete everything');
  await expect(page.getByRole('alert')).toContainText('No connection');

  await phone.goOnline();
  await button(page, 'Delete my account').click();
  await answer(page, 'Delete everything');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect.poll(() => phone.pendingReminders()).toEqual([]);
  expect(await storedText(phone)).not.toMatch(new RegExp(`${account.userId}|がく`));
  expect(await tablesHolding(server.db, account.userId)).toEqual([]);
});

test('About gives the version, the venue data’s credit and the privacy notice', async ({
  openPhone,
  server,
}) => {
  await loadSampleVenues(server.db);
  const phone = await openPhone();
  const { page, account } = phone;
  const [credit] = await account.api.venues.credits();
  await openInMe(page, 'About Najimi');
  await expect(page.getByText(/^Version \d/)).toBeVisible();
  await expect(page.getByText(credit!.text)).toBeVisible();
  await phone.expectAccessible();
  await button(page, /^Privacy notice/).click();
  await expect(page.getByRole('heading', { name: 'Only on your phone' })).toBeVisible();
});

test('signing out with no signal warns that a field hidden just now is still public', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await phone.goOffline();
  await page.getByRole('tab', { name: 'Me' }).tap();
  await page.getByRole('switch', { name: 'Reading' }).tap();
  await button(page, 'Sign out').tap();

  await expect(page.getByRole('dialog')).toContainText('any field you have just hidden');
});
