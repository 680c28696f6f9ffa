import { expect, type Locator } from '@playwright/test';
import type { Position } from '../../../domain/geo';
import { bookOf, screenOf } from './exchange';
import type { Phone } from './phone';

export async function openShops(phone: Phone) {
  const screen = screenOf(phone);
  await screen.tab('Shops').tap();
  return { ...screen, search: (text: string) => phone.page.getByRole('searchbox').fill(text) };
}

export async function openShop(phone: Phone, name: string) {
  const screen = await openShops(phone);
  await screen.tap(new RegExp(`^${name}`));
  await screen.shows('People met here');
  return screen;
}

export async function openHereNow(phone: Phone) {
  const screen = await openShops(phone);
  await screen.tap('Here now');
  await screen.shows('Enter it myself');
  return screen;
}

/** Waits until the server has exactly these shops of the phone's account. */
export const expectShops = ({ account }: Phone, shops: Record<string, unknown>[]) =>
  expect.poll(async () => (await bookOf(account)).shops()).toMatchObject(shops);

/** Two presses at one spot, the second on whatever has come to be there. */
export async function doubleTap(control: Locator, apartMs: number) {
  await control.scrollIntoViewIfNeeded();
  await control.evaluate(async (element: HTMLElement, pause) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const paused = new Promise((resume) => setTimeout(resume, pause));
    element.click();
    if (pause > 0) await paused;
    (document.elementFromPoint(x + width * 0.75, y + height / 2) as HTMLElement).click();
  }, apartMs);
}

/** A basement: location is allowed, and the phone's answer comes only when the test gives it. */
export async function withholdFix({ page }: Phone) {
  const asked = await page.evaluateHandle(() => {
    const waiting: [PositionCallback, (PositionErrorCallback | null)?][] = [];
    navigator.geolocation.getCurrentPosition = (found, failed) =>
      void waiting.push([found, failed]);
    return waiting;
  });
  return async (position?: Position) => {
    await expect.poll(() => asked.evaluate(({ length }) => length)).toBeGreaterThan(0);
    await asked.evaluate((waiting, at) => {
      for (const [found, failed] of waiting.splice(0)) {
        const coords = { latitude: at?.lat, longitude: at?.lng, accuracy: 10 };
        if (at) found({ coords, timestamp: Date.now() } as GeolocationPosition);
        else failed?.({ code: 2 } as GeolocationPositionError);
      }
    }, position);
  };
}
