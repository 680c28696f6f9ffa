import { expect } from '@playwright/test';
import { createBookKeeper } from '../../../domain/book/book';
import { TRAITS, type Traits } from '../../../domain/fields';
import { button, field, shown } from './people';
import type { Phone } from './phone';
import type { Account, Server } from './server';

/** Makes these values, and no others, the account's public profile. */
export async function publish({ api }: Account, traits: Partial<Traits>) {
  const { updatedAt } = await api.profile.get();
  const visibleFields = TRAITS.filter((trait) => trait in traits);
  return api.profile.put({ ...traits, visibleFields, updatedAt });
}

/** A new account with this public profile. */
export async function someone(server: Server, traits: Partial<Traits>): Promise<Account> {
  const account = await server.createAccount();
  return { ...account, profile: await publish(account, traits) };
}

/** A small account's records as the server has them. */
export async function bookOf({ api }: Account) {
  const { changes } = await api.records.sync({ cursor: null, changes: {} });
  return createBookKeeper().apply(changes);
}

export const friendsOf = async (account: Account) => (await bookOf(account)).people();

/** What is on a phone's screen now, leaving out the screens and tabs behind it. */
export function screenOf({ page }: Phone) {
  const inFront = page.locator(':not([aria-hidden="true"] *)');
  const text = (words: string | RegExp) => shown(page, words).and(inFront);
  const tap = (name: string | RegExp) => button(page, name).last().tap();
  return {
    text,
    tap,
    button: (name: string | RegExp) => button(page, name),
    field: (name: string) => field(page, name),
    tab: (name: string) => page.getByRole('tab', { name }),
    shows: (words: string | RegExp) => expect(text(words).first()).toBeVisible(),
    lacks: (words: string | RegExp) => expect(text(words)).toHaveCount(0),
    /** From the Exchange tab's first screen. */
    async enterId(id: string) {
      await tap(/^Enter ID/);
      await field(page, 'ID').fill(id);
      await tap('Find');
    },
  };
}

export async function openExchange(phone: Phone) {
  const screen = screenOf(phone);
  await screen.tab('Exchange').tap();
  return screen;
}

/** From People, and back to it. */
export async function writeHiddenMemo(phone: Phone, nickname: string, memo: string) {
  const screen = screenOf(phone);
  await screen.tap(new RegExp(`^${nickname}`));
  await screen.tap('Edit');
  await expect(screen.button('Save')).toBeVisible();
  await screen.tap('Show hidden memo');
  await screen.field('Hidden memo').fill(memo);
  await screen.tap('Save');
  await expect(screen.button('Add encounter')).toBeVisible();
  await screen.tap('Back');
}
