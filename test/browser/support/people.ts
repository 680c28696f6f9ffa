import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** The row whose title is `title`. */
export const row = (page: Page, title: string) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

/** Those of `texts` that are on show, from the top down. A list's DOM is in no order. */
export async function topDown(page: Page, texts: string[]): Promise<string[]> {
  const placed: { text: string; y: number }[] = [];
  for (const text of new Set(texts)) {
    const tops = await shown(page, text).evaluateAll((found) =>
      found
        .filter((element) => !element.closest('[aria-hidden="true"], [aria-label^="Jump to"]'))
        .map((element) => element.getBoundingClientRect().y),
    );
    placed.push(...tops.map((y) => ({ text, y })));
  }
  return placed.sort((a, b) => a.y - b.y).map(({ text }) => text);
}

export const expectTopDown = (page: Page, texts: string[]) =>
  expect.poll(() => topDown(page, texts)).toEqual(texts);

export async function expectHeaderAtTop(page: Page, title: string): Promise<void> {
  const distance = () =>
    heading(page, title).evaluate((element) => {
      const band = element.parentElement!;
      let list = band;
      while (!/auto|scroll/.test(getComputedStyle(list).overflowY)) list = list.parentElement!;
      return Math.abs(band.getBoundingClientRect().y - list.getBoundingClientRect().y);
    });
  await expect.poll(distance, { message: `${title} is at the top` }).toBeLessThan(1.5);
}

/** From People to the new friend's detail. `values` go by their fields' labels. */
export async function addFriend(page: Page, values: Record<string, string>): Promise<void> {
  await button(page, 'Add friend').tap();
  for (const [label, text] of Object.entries(values)) await field(page, label).fill(text);
  await button(page, 'Save').tap();
  await expect(button(page, 'Add encounter')).toBeVisible();
}

export async function pickDate(page: Page, day: string): Promise<void> {
  await page.locator('input[type="date"]').fill(day);
  await button(page, 'Done').tap();
}
