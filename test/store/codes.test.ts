import { expect, test } from 'vitest';
import { GOOD_SIGNAL, NO_SIGNAL, signedInPhone } from '../support/phone';
import { editProfile, server } from './setting';

async function phoneOf(nickname: string) {
  const phone = await signedInPhone(server);
  await editProfile(phone, { nickname });
  await phone.sync();
  return { phone, shareId: phone.account.profile.getState().shareId! };
}

test('codes kept with no signal are looked up days later with their night and shop, and nobody is added', async () => {
  const { shareId } = await phoneOf('はる');
  const phone = await signedInPhone(server);
  phone.network = NO_SIGNAL;
  await phone.account.tonight.checkIn(await phone.addShop({}));
  const occasion = phone.account.tonight.getState();
  for (const code of [shareId, shareId, 'K7QM3XWD'])
    await phone.account.keptCodes.keep({ shareId: code });
  expect(await phone.account.sync.now()).toBe('offline');

  server.clock.advance({ days: 2 });
  await phone.relaunch();
  phone.network = GOOD_SIGNAL;
  await phone.sync();
  expect(phone.account.keptCodes.getState().codes).toMatchObject([
    { shareId: 'K7QM3XWD', status: 'notFound' },
    { shareId, status: 'ready', name: 'はる', ...occasion },
  ]);
  expect(phone.account.links.getState().profiles.size).toBe(0);
});

test('a field hidden just before an exchange never reaches the other side', async () => {
  const [haru, { phone }] = [await phoneOf('はる'), await phoneOf('ゆうじ')];
  await phone.account.profile.setVisible('nickname', false);
  await phone.account.codes.accept(haru.shareId, {});
  await haru.phone.sync();
  const received = [...haru.phone.account.links.getState().profiles.values()];
  expect(received.map(({ nickname }) => nickname)).toEqual([undefined]);
});

test('a shop’s code is shown again for a day, and with no signal until it expires or the shop changes', async () => {
  const phone = await signedInPhone(server);
  const id = await phone.addShop({ name: '酒場ABC' });
  const shop = phone.book.shop(id)!;
  const first = await phone.account.shopShares.share(shop);
  await phone.relaunch();
  const { shopShares, codes } = phone.account;
  expect(await shopShares.share({ ...shop, memo: '奥の席' })).toEqual(first);
  expect(await codes.lookUp(first)).toEqual({ kind: 'ownShop' });

  server.clock.advance({ days: 2 });
  const second = await shopShares.share(shop);
  expect(second.expiresAt > first.expiresAt).toBe(true);

  phone.network = NO_SIGNAL;
  server.clock.advance({ days: 29 });
  expect(await shopShares.share(shop)).toEqual(second);
  await expect(shopShares.share({ ...shop, phone: '03-0000-0123' })).rejects.toThrow('offline');
  server.clock.advance({ days: 2 });
  await expect(shopShares.share(shop)).rejects.toThrow('offline');
});
