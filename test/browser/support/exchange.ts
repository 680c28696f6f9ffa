import { expect } from '@playwright/test';
import { TRAITS, type Traits } from '../../../domain/fields';
import type { Phone } from './phone';
import type { Account } from './server';

/** Makes these values, and no others, the account's public profile. */
export async function publish({ api }: Account, traits: Partial<Traits>) {
  const { updatedAt } = await api.profile.get();
  const visibleFields = TRAITS.filter((trait) => trait in traits);
  return api.profile.put({ ...traits, visibleFields, updatedAt });
}

/** What is on a phone's screen now, leaving out the screens and tabs behind it. */
export function screenOf({ page }: Phone) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const text = (words: string | RegExp) =>
    page.getByText(words, { exact: true }).filter({ visible: true });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const tab = (name: string | RegExp) => page.getByRole('tab', { name });
  const tap = (name: string | RegExp) => button(name).last().tap();
  return {
    button,
    text,
    field,
    tab,
    tap,
    shows: (words: string | RegExp) => expect(text(words).first()).toBeVisible(),
    lacks: (words: string | RegExp) => expect(text(words)).toHaveCount(0),
    /** From the Exchange tab's first screen. */
    async enterId(id: string) {
      await tap(/^Enter ID/);
      await field('ID').fill(id);
      await tap('Find');
    },
  };
}
