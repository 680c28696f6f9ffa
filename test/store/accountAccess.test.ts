import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startLocalProvider, type LocalProvider } from '../../dev/provider';
import { APP_RETURN_URL } from '../../domain/appIdentity';
import { NO_TRAITS } from '../../domain/fields';
import type { AuthBrowser } from '../../src/device/authBrowser';
import type { System } from '../../src/device/system';
import { GOOD_SIGNAL, NO_SIGNAL, signedInPhone, startPhone, type Phone } from '../support/phone';
import { consentAt, deliver, type Consent } from '../support/provider';
import { newEmail, startTestServer, type TestServer } from '../support/server';

let local: LocalProvider;
let server: TestServer;
beforeAll(async () => {
  local = await startLocalProvider();
  server = await startTestServer({ providers: local.providers });
});
afterAll(() => Promise.all([server.close(), local.close()]));

const withBrowser = (open: AuthBrowser['open']) => ({
  services: { authBrowser: { returnUrl: APP_RETURN_URL, open } },
});
const consenting = (consent: Consent) => async (page: string) =>
  deliver(await consentAt(page, consent));
const lastMethod = (phone: Phone) => phone.stores.settings.getState().lastSignInMethod;
const keysOf = async (phone: Phone, userId: string) =>
  (await phone.disk.keys()).filter((key) => key.includes(userId));

describe('social sign-in', () => {
  test('an attached provider opens the copy that email left, and is remembered as last used', async () => {
    const phone = await signedInPhone(
      server,
      newEmail(),
      withBrowser(consenting({ email: newEmail() })),
    );
    const id = await phone.addFriend({ nickname: 'がく' }, 'ひみつ');
    expect((await phone.account.access.attachProvider('line'))?.providers).toEqual(['line']);
    await phone.stores.session.signOut();

    await phone.stores.signIn.withProvider('line');
    await phone.relaunch();
    expect(phone.account.hiddenMemos.read(id)).toBe('ひみつ');
    expect(lastMethod(phone)).toBe('line');
  });

  test.each([
    ['cancelling', consenting({ cancel: true })],
    ['closing the browser', async () => undefined],
  ])('%s is no failure, and changes nothing', async (_how, open) => {
    const phone = await startPhone(server, withBrowser(open));
    await phone.stores.signIn.withProvider('apple');
    expect([phone.account, phone.keychain, lastMethod(phone)]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  test('a ticket from someone else’s sign-in doesn’t put this phone in their account', async () => {
    let theirs: string | undefined;
    const other = await startPhone(
      server,
      withBrowser(async (page) => void (theirs = await consenting({ email: newEmail() })(page))),
    );
    await other.stores.signIn.withProvider('google');
    expect(theirs).toContain('ticket=');

    const phone = await startPhone(
      server,
      withBrowser(async () => theirs),
    );
    await expect(phone.stores.signIn.withProvider('google')).rejects.toMatchObject({
      code: 'wrong_ticket',
    });
    expect(phone.account).toBeUndefined();
  });
});

test('an export includes what was written a moment before', async () => {
  let exported = '';
  const system = {
    openUrl: async (url) => void (exported = await (await fetch(url)).text()),
  } as System;
  const phone = await signedInPhone(server, newEmail(), { services: { system } });
  await phone.addFriend({ nickname: 'がく' }, 'ひみつ');
  await phone.account.access.exportData();
  expect(JSON.parse(exported).friends).toMatchObject([{ nickname: 'がく' }]);
  expect(exported).not.toContain('ひみつ');
});

describe('deleting the account', () => {
  test('erases its copy and its token, and no other account’s copy', async () => {
    const phone = await signedInPhone(server);
    const earlier = phone.account.userId;
    await phone.addFriend({}, 'stays');
    await phone.stores.session.signOut();
    await phone.signIn(newEmail());
    const { userId } = phone.account;
    await phone.addFriend({}, 'goes');

    await phone.stores.session.deleteAccount();
    expect(phone.stores.session.getState()).toEqual({ expired: false, deleted: true });
    expect([phone.keychain, await keysOf(phone, userId)]).toEqual([undefined, []]);
    expect(await phone.stores.session.copies()).toMatchObject([
      { userId: earlier, hiddenMemos: 1 },
    ]);
  });

  test('with no signal, deletes nothing', async () => {
    const phone = await signedInPhone(server);
    const id = await phone.addFriend({}, 'ひみつ');
    phone.network = NO_SIGNAL;
    await expect(phone.stores.session.deleteAccount()).rejects.toMatchObject({ kind: 'offline' });
    await phone.relaunch();
    expect(phone.account.hiddenMemos.read(id)).toBe('ひみつ');
  });

  test('erases the copy even if a sync meets the dead token first', async () => {
    const phone = await signedInPhone(server);
    const { userId, sync } = phone.account;
    let syncFailure;
    phone.network = async (_request, send) => {
      phone.network = GOOD_SIGNAL;
      const reply = await send();
      syncFailure = await sync.now();
      return reply;
    };
    await phone.stores.session.deleteAccount();
    expect([syncFailure, await keysOf(phone, userId)]).toEqual(['unauthorized', []]);
  });

  test('leaves friends with their record, unlinked', async () => {
    const [me, friend] = [await signedInPhone(server), await signedInPhone(server)];
    await me.account.profile.save({ ...NO_TRAITS, nickname: 'はる' }, NO_TRAITS);
    await me.sync();
    const profile = await friend.account.links.exchange(me.account.profile.getState().shareId!);
    await friend.account.links.befriend(profile);
    await friend.sync();

    await me.stores.session.deleteAccount();
    await friend.sync();
    expect(friend.book.people().map(({ nickname }) => nickname)).toEqual(['はる']);
    expect(friend.account.links.hasEnded(profile.id)).toBe(true);
  });
});
