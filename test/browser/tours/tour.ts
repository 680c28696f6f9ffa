import { expect } from '@playwright/test';
import type { Language } from '../../../domain/language';
import { catalogues } from '../../../src/i18n';
import type { Phone, Server } from '../support';
import { button, field } from '../support/people';

/** Navigates through part of the app, and yields the name of each screen or state once it is visible. */
export type Tour = (driver: TourDriver) => AsyncGenerator<string>;

type TourDriver = ReturnType<typeof createTourDriver>;

export function createTourDriver(phone: Phone, server: Server, language: Language) {
  const { page } = phone;
  const activeScreen = page.locator(':not([aria-hidden="true"] *)');
  const strings = catalogues[language];
  const tapButton = (name: string) => button(page, name).last().tap();
  return {
    phone,
    server,
    strings,
    tapButton,
    tapRow: (text: string) => page.getByRole('button', { name: text }).first().tap(),
    tapRadio: (name: string) => page.getByRole('radio', { name }).tap(),
    openTab: (name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).tap(),
    goBack: () => tapButton(strings.actions.back),
    async closeSheet() {
      await tapButton(strings.actions.close);
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
    fillField: (label: string, text: string) => field(page, label).fill(text),
    fillSearch: (text: string) => page.getByRole('searchbox').last().fill(text),
    waitForText: (text: string) =>
      expect(
        page.getByText(text).and(activeScreen).filter({ visible: true }).first(),
      ).toBeVisible(),
  };
}
