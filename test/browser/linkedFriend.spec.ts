import { aFriend } from '../support/wireRecords';
import { expect, test, type Server } from './support';
import { friendsOf, openExchange, publish } from './support/exchange';
import { button, field, heading, row, shown } from './support/people';

const keywords = ['建築士'];

/** An account with a friend, typed with other keywords, who follows the peer's profile. */
async function linkedPair(server: Server) {
  const [account, peer] = [await server.createAccount(), await server.createAccount()];
  const { id, shareId } = await publish(peer, { nickname: 'がく', keywords });
  await account.api.exchanges.create(shareId);
  await account.seed({ friends: [aFriend({ keywords: ['山の人'], linkedProfileId: id })] });
  return {
    account,
    peer,
    links: async () => (await peer.api.exchanges.linked(undefined)).linkedIds,
  };
}

test('a linked friend shows Synced, what I had noted, and their changes after a refresh', async ({
  openPhone,
  server,
}) => {
  const { account, peer } = await linkedPair(server);
  const phone = await openPhone({ account });
  const { page } = phone;
  await expect(row(page, 'がく')).toContainText('Synced');
  await row(page, 'がく').tap();
  for (const text of ['Synced', 'just now', '建築士', 'You noted: 山の人'])
    await expect(shown(page, text)).toBeVisible();
  await phone.expectAccessible();

  await publish(peer, { nickname: '岳さん', keywords });
  await button(page, 'Refresh').tap();
  await expect(heading(page, '岳さん')).toBeVisible();
  await expect(shown(page, 'You noted: がく')).toBeVisible();

  await button(page, 'Edit').tap();
  await expect(shown(page, /^Follows their profile/)).toHaveCount(2);
  await field(page, 'Nickname').fill('山の岳さん');
  await button(page, 'Save').tap();
  await button(page, 'Refresh').tap();
  await expect(heading(page, '山の岳さん')).toBeVisible();
  await expect(shown(page, 'You noted: 山の人')).toBeVisible();

  await button(page, 'Edit').tap();
  await field(page, 'Keywords').fill('長野');
  await button(page, 'Save').tap();
  await expect(heading(page, '山の岳さん')).toBeVisible();
  for (const chip of ['建築士', '山の人', '長野']) await expect(shown(page, chip)).toBeVisible();
});

test('Unlink ends the exchange and leaves the record as it stands', async ({
  openPhone,
  server,
}) => {
  const { account, links } = await linkedPair(server);
  const { page } = await openPhone({ account });
  await row(page, 'Synced').tap();
  await button(page, 'More').tap();
  await button(page, 'Unlink').tap();
  await expect(heading(page, 'Unlink がく?')).toBeVisible();
  await button(page, 'Unlink').tap();
  await expect(shown(page, 'Synced')).toBeHidden();
  await expect(shown(page, '建築士')).toBeVisible();
  expect(await links()).toEqual([]);
});

test('deleting a linked friend offers Unlink, and with no signal deletes nothing', async ({
  openPhone,
  server,
}) => {
  const { account, links } = await linkedPair(server);
  const phone = await openPhone({ account });
  const { page } = phone;
  async function deleteAndUnlink() {
    for (const name of ['More', 'Delete', 'Delete and unlink']) await button(page, name).tap();
  }
  await row(page, 'Synced').tap();
  await phone.goOffline();
  await deleteAndUnlink();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await expect(heading(page, 'がく')).toBeVisible();

  await phone.goOnline();
  await deleteAndUnlink();
  await expect(shown(page, /^No one yet/)).toBeVisible();
  expect(await links()).toEqual([]);
});

test('Not the same person restores what I typed, and lists the profile under Added you', async ({
  openPhone,
  server,
}) => {
  const { account } = await linkedPair(server);
  const { page } = await openPhone({ account });
  await row(page, 'Synced').tap();
  for (const name of ['More', 'Not the same person', 'Separate']) await button(page, name).tap();

  await expect(shown(page, '山の人')).toBeVisible();
  await expect(shown(page, '建築士')).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Exchange, 1' })).toBeVisible();
});

test('a profile that was merged into the wrong friend can be added from its preview', async ({
  openPhone,
  server,
}) => {
  const { account, peer } = await linkedPair(server);
  const screen = await openExchange(await openPhone({ account }));
  await screen.enterId(peer.profile.shareId);
  for (const name of ['Not the same person', 'Separate', 'Add']) await screen.tap(name);

  await expect.poll(() => friendsOf(account)).toHaveLength(2);
});
