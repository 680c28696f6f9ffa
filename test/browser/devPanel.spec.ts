import type { Page } from '@playwright/test';
import { OWNER } from '../../dev/samples/cast';
import { EMPTY_LOGIN, SAMPLE_LOGIN } from '../../dev/samples/logins';
import { expect, test, type Server } from './support';

const WIDE = { width: 1280, height: 900 };

const withPanel = ({ appUrl, apiUrl, codesUrl }: Server) => ({
  signedIn: false,
  url: `${appUrl}/?api=${apiUrl}&codes=${codesUrl}`,
});
const panelOf = (page: Page) => page.getByRole('complementary', { name: 'Dev panel' });
const meTab = (page: Page) => page.getByRole('tab', { name: 'Me' });

test('on a wide window the app is phone-sized, and the panel beside it shows emailed codes', async ({
  openPhone,
  server,
}) => {
  const { page, account } = await openPhone({ ...withPanel(server), ...WIDE });
  const frame = (await page.locator('#screen').boundingBox())!;
  expect(frame).toMatchObject({ width: 390, height: 844 });
  expect((await panelOf(page).boundingBox())!.x).toBeGreaterThanOrEqual(frame.x + frame.width);

  await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(panelOf(page)).toContainText(account.email);
  await expect(panelOf(page)).toContainText(server.inbox.latestCode(account.email)!);
});

test('at phone size the panel covers nothing, and a test login runs the real code sign-in', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(withPanel(server));
  const { page } = phone;
  const strip = page.getByRole('button', { name: 'Dev panel' });
  const { y, height } = (await strip.boundingBox())!;
  expect((await page.locator('#screen').boundingBox())!.y).toBe(y + height);

  await strip.tap();
  await page.getByRole('button', { name: EMPTY_LOGIN.label }).tap();
  await expect(meTab(page)).toBeInViewport({ ratio: 1 });
  await expect(panelOf(page)).toBeHidden();
  const signIn = (await phone.traffic()).find(({ path }) => path === '/auth/signin')!;
  const { email } = EMPTY_LOGIN;
  expect(JSON.parse(signIn.sent)).toEqual({ email, code: server.inbox.latestCode(email) });
});

test('the in-memory API holds the sample account, and times out or answers 401 when told to', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ signedIn: false, url: server.appUrl, ...WIDE });
  const { page } = phone;
  const syncNow = page.getByRole('button', { name: 'Sync now' });
  const timeOut = page.getByRole('switch', { name: 'API times out' });
  await page.getByRole('button', { name: EMPTY_LOGIN.label }).click();
  await expect(meTab(page)).toBeVisible();
  await page.getByRole('button', { name: SAMPLE_LOGIN.label }).click();
  await meTab(page).click();
  await expect(page.getByRole('heading', { name: OWNER.nickname })).toBeVisible();

  await timeOut.check();
  await syncNow.click();
  await expect(page.getByText(/No connection/).first()).toBeVisible();

  await page.getByRole('switch', { name: 'API answers 401' }).check();
  await expect(timeOut).not.toBeChecked();
  await phone.setForeground(false);
  await phone.setForeground(true);
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  expect(await phone.traffic()).toEqual([]);
});
