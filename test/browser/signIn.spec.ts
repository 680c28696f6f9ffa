import type { Page } from '@playwright/test';
import { PROVIDER_TITLES } from '../../domain/wire/social';
import { newEmail } from '../support/server';
import { aFriend } from '../support/wireRecords';
import { expect, test } from './support';
import { button } from './support/people';
import {
  answer,
  approveAs,
  askForCode,
  openInMe,
  proveEmail,
  providerPage,
} from './support/signInSteps';

const records = { friends: [aFriend({ nickname: 'がく' })] };
const lastUsed = (page: Page) =>
  page.getByText('Last used').locator('xpath=ancestor::*[button][1]/button');

async function signOut(page: Page) {
  await openInMe(page, 'Sign out$');
  await answer(page, 'Sign out');
}

test('a carelessly typed address and code sign in, and a wrong code asks for another try', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ signedIn: false, records });
  const { page, account } = phone;
  await expect(button(page, 'Continue with LINE')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await phone.expectAccessible();

  await askForCode(page, 'haru@');
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await askForCode(page, ` ${account.email.toUpperCase().replace('@', '＠')}`);
  await expect(page.getByText(account.email, { exact: true })).toBeVisible();

  const field = page.getByRole('textbox', { name: 'Code' });
  const code = server.inbox.latestCode(account.email)!;
  await field.fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('Try again');
  await expect(field).toHaveValue('');
  await phone.expectAccessible();

  await field.fill(code.replace(/\d/g, (digit) => `${'０１２３４５６７８９'[Number(digit)]} `));
  await expect(page.getByText('がく', { exact: true })).toBeVisible();
  await signOut(page);
  await expect(lastUsed(page)).toHaveAccessibleName('Email me a code');
});

test('with no signal, each step says to try again and keeps what was typed', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ signedIn: false });
  const { page, account } = phone;
  await phone.goOffline();
  await phone.relaunch();
  await askForCode(page, account.email);
  await expect(page.getByRole('alert')).toHaveText(
    'No connection. Try again when you have a signal.',
  );

  await phone.goOnline();
  await expect(button(page, 'Continue with Apple')).toBeVisible();
  await button(page, 'Email me a code').click();
  const field = page.getByRole('textbox', { name: 'Code' });
  await field.waitFor();
  await phone.goOffline();
  await field.fill(server.inbox.latestCode(account.email)!);
  await expect(page.getByRole('alert')).toContainText('No connection');

  await phone.goOnline();
  await button(page, 'Sign in').click();
  await expect(page.getByRole('tab')).toHaveCount(4);
});

test('a new code can be asked for once the countdown ends', async ({ openPhone, server }) => {
  const { page, account } = await openPhone({ signedIn: false, time: new Date() });
  await askForCode(page, account.email);
  await expect(page.getByText(/a new code in \d+ s$/)).toBeVisible();
  server.clock.advance({ minutes: 11 });
  await page.clock.fastForward(30_000);
  await button(page, 'Send a new code').click();
  await expect(page.getByText(/a new code in \d+ s$/)).toBeVisible();

  await page.getByRole('textbox', { name: 'Code' }).fill(server.inbox.latestCode(account.email)!);
  await expect(page.getByRole('tab')).toHaveCount(4);
});

for (const provider of Object.values(PROVIDER_TITLES)) {
  test(`${provider}: cancelling returns quietly, approving signs in, and it is marked as last used`, async ({
    openPhone,
  }) => {
    const { page } = await openPhone({ signedIn: false });
    const start = button(page, `Continue with ${provider}`);
    for (const wayOut of [
      providerPage(page).getByRole('button', { name: 'Cancel' }),
      button(page, 'Close browser'),
    ]) {
      await start.click();
      await wayOut.click();
      await expect(start).toHaveAttribute('aria-busy', 'false');
      await expect(page.getByRole('alert')).toHaveCount(0);
    }

    await start.click();
    await approveAs(page, newEmail());
    await expect(page.getByRole('tab', { name: 'People', selected: true })).toBeVisible();
    await signOut(page);
    await expect(lastUsed(page)).toHaveAccessibleName(`Continue with ${provider}`);
  });
}

test('a social sign-in that fails shows the retry message, and the retry works', async ({
  openPhone,
  server,
}) => {
  const { page, account } = await openPhone({ signedIn: false, records });
  await button(page, 'Continue with Google').click();
  await providerPage(page).getByLabel('Address').waitFor();
  server.clock.advance({ hours: 1 });
  await approveAs(page, account.email);
  await expect(page.getByRole('alert')).toHaveText('Sign-in didn’t work. Try again.');

  await button(page, 'Continue with Google').click();
  await approveAs(page, account.email);
  await expect(page.getByText('がく', { exact: true })).toBeVisible();
});

test('only the providers that the server has get a button', async ({ openPhone }) => {
  const phone = await openPhone({ signedIn: false });
  await phone.page.route('**/auth/providers', (route) =>
    route.fulfill({ json: { providers: ['line', 'a-later-one'] } }),
  );
  await phone.relaunch();
  await expect(button(phone.page, /^Continue with/)).toHaveAccessibleName('Continue with LINE');
});

test('LINE, once added in Me, opens the same account on a new phone', async ({ openPhone }) => {
  const phone = await openPhone({ records });
  const atLine = newEmail();
  await openInMe(phone.page, 'Sign-in methods');
  await button(phone.page, 'Add LINE').click();
  await approveAs(phone.page, atLine);
  await expect(button(phone.page, 'Remove LINE')).toBeVisible();
  await phone.expectAccessible();

  const { page } = await openPhone({ signedIn: false });
  await button(page, 'Continue with LINE').click();
  await approveAs(page, atLine);
  await expect(page.getByText('がく', { exact: true })).toBeVisible();
});

test('a LINE-only account moves to an address, but not to one that has an account', async ({
  openPhone,
  server,
}) => {
  const { page, account: other } = await openPhone({ signedIn: false });
  await button(page, 'Continue with LINE').click();
  await approveAs(page, newEmail());
  await openInMe(page, 'Sign-in methods');
  await button(page, 'Add Email').click();
  await proveEmail(page, server, other.email);
  await expect(page.getByRole('alert')).toContainText('already opens another Najimi account');

  const email = newEmail();
  await button(page, 'Back').click();
  await button(page, 'Add Email').click();
  await proveEmail(page, server, email);
  await button(page, 'Remove LINE').click();
  await answer(page, 'Remove');
  await expect(button(page, 'Add LINE')).toBeVisible();
  await expect(button(page, /^Remove/)).toHaveCount(0);
  await expect(page.getByText(email)).toBeVisible();
});

test('the privacy notice can be read before signing in', async ({ openPhone }) => {
  const phone = await openPhone({ signedIn: false, language: 'ja' });
  await button(phone.page, 'プライバシーについて').click();
  await expect(phone.page.getByRole('heading', { name: 'データの削除' })).toBeVisible();
  await phone.expectAccessible();
});
