import type { Page } from '@playwright/test';
import { button } from './people';
import type { Server } from './server';

/** Presses a button in the sheet that is asking something. */
export const answer = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export async function openInMe(page: Page, row: string) {
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await button(page, new RegExp(`^${row}`)).click();
}

export async function askForCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await button(page, 'Email me a code').click();
}

/** Goes through the address and code screens. */
export async function proveEmail(page: Page, server: Server, email: string) {
  await askForCode(page, email);
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.waitFor();
  await code.fill(server.inbox.latestCode(email)!);
}

export const providerPage = (page: Page) => page.frameLocator('[title="Sign-in browser"]');

export async function approveAs(page: Page, email: string) {
  await providerPage(page).getByLabel('Address').fill(email);
  await providerPage(page).getByRole('button', { name: 'Approve' }).click();
}
