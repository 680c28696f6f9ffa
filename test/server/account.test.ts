import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { startLocalProvider, type LocalProvider } from '../../dev/provider';
import { sampleAccount, SIZES } from '../../dev/samples/account';
import { upload } from '../../dev/samples/upload';
import { LANGUAGES } from '../../domain/language';
import { PRIVACY_NOTICE } from '../../domain/privacyNotice';
import { KINDS } from '../../domain/records';
import { compareText } from '../../domain/text';
import { PROVIDERS, type ProviderName } from '../../domain/wire/social';
import { identities } from '../../server/db/schema/social';
import { hashOf } from '../../server/secrets';
import { readAllTables, tablesHolding } from '../support/database';
import { ticketFrom } from '../support/provider';
import { newEmail, startTestServer, type TestServer } from '../support/server';

const SHOP = { name: '酒場ABC', reading: '', address: '', phone: '' };

let local: LocalProvider;
let server: TestServer;
beforeAll(async () => {
  local = await startLocalProvider();
  server = await startTestServer({ providers: local.providers });
});
beforeEach(() => {
  server.clock.advance({ hours: 1 });
  local.revoked.length = 0;
});
afterAll(() => Promise.all([server.close(), local.close()]));

const ticketFor = (provider: ProviderName, email = newEmail()) =>
  ticketFrom(server.connect, provider, { email });
const download = (url: string, method = 'GET') => server.request(method, new URL(url).pathname);

async function signInWith(provider: ProviderName, email?: string) {
  const reply = await server.connect().auth.signIn(await ticketFor(provider, email));
  return { ...reply, api: server.connect(reply.token) };
}

async function codeFor(email: string) {
  await server.connect().auth.requestCode({ email });
  return { email, code: server.inbox.latestCode(email)! };
}

describe('sign-in methods', () => {
  test('once attached, LINE opens my account and not a second one', async () => {
    const { api, email, userId } = await server.newSession();
    expect(await api.account.methods()).toEqual({ email, providers: [] });
    for (let time = 0; time < 2; time++) {
      expect(await api.account.attach(await ticketFor('line', email))).toEqual({
        email,
        providers: ['line'],
      });
    }
    expect((await signInWith('line', email)).userId).toBe(userId);
  });

  test('a LINE-only account takes an address, given its code', async () => {
    const { api, userId } = await signInWith('line');
    const { email, code } = await codeFor(newEmail());
    const wrong = code === '000000' ? '000001' : '000000';
    await expect(api.account.attach({ email, code: wrong })).rejects.toMatchObject({
      code: 'wrong_code',
    });
    expect(await api.account.methods()).toEqual({ providers: ['line'] });

    expect(await api.account.attach({ email, code })).toEqual({ email, providers: ['line'] });
    expect((await server.signIn(email)).userId).toBe(userId);
    await expect(api.account.attach(await codeFor(newEmail()))).rejects.toMatchObject({
      code: 'has_email',
    });
  });

  test('a method that opens another account stays with that account', async () => {
    const atLine = newEmail();
    const [byEmail, byLine] = [await server.newSession(), await signInWith('line', atLine)];
    const inUse = { kind: 'conflict', code: 'method_in_use' };
    await expect(byEmail.api.account.attach(await ticketFor('line', atLine))).rejects.toMatchObject(
      inUse,
    );
    await expect(byLine.api.account.attach(await codeFor(byEmail.email))).rejects.toMatchObject(
      inUse,
    );
    expect((await signInWith('line', atLine)).userId).toBe(byLine.userId);
    expect((await server.signIn(byEmail.email)).userId).toBe(byEmail.userId);
  });

  test('a removed method no longer opens the account, and its grant is revoked', async () => {
    const { api, email, userId } = await server.newSession();
    for (const provider of ['apple', 'line'] as const)
      await api.account.attach(await ticketFor(provider, email));

    expect(await api.account.detach('line')).toEqual({ email, providers: ['apple'] });
    expect(local.revoked).toEqual(['line']);
    expect((await signInWith('line', email)).userId).not.toBe(userId);

    expect(await api.account.detach('email')).toEqual({ providers: ['apple'] });
    expect((await server.signIn(email)).userId).not.toBe(userId);
    expect((await signInWith('apple', email)).userId).toBe(userId);
  });

  test('the last method stays, even when two phones each remove one of two', async () => {
    const { api } = await server.newSession();
    await api.account.attach(await ticketFor('line'));
    const outcomes = await Promise.allSettled([
      api.account.detach('email'),
      api.account.detach('line'),
    ]);
    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'last_method' } },
    ]);
  });

  test('signing out other phones leaves this phone, and other people’s', async () => {
    const [mine, stranger] = [await server.newSession(), await server.newSession()];
    const lost = await server.newSession(mine.email);
    await mine.api.account.signOutOthers();
    await expect(lost.api.profile.get()).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(await mine.api.profile.get()).toEqual(mine.profile);
    expect(await stranger.api.profile.get()).toEqual(stranger.profile);
  });
});

describe('export', () => {
  test('holds all of mine, no secret, and nothing of anyone else’s', async () => {
    const [me, friend, removed] = await Promise.all([1, 2, 3].map(() => server.newSession()));
    const { api, email, userId, profile, token } = me!;
    const mine = sampleAccount({ friends: 20, shops: 5, encounters: 1200 });
    const theirs = sampleAccount(SIZES.small, 2);
    await Promise.all([upload(api, mine), upload(friend!.api, theirs)]);
    await api.account.attach(await ticketFor('apple'));
    for (const peer of [friend!, removed!]) await api.exchanges.create(peer.profile.shareId);
    await api.exchanges.end(removed!.profile.id);
    const { shareId } = await api.shopShares.create(SHOP);

    const { body, text, headers } = await download((await api.account.exportLink()).url);
    expect(headers.get('Content-Disposition')).toMatch(/^attachment/);
    expect(body).toMatchObject({
      account: { id: userId, email },
      identities: [{ provider: 'apple' }],
      sessions: [{ createdAt: expect.any(String) }],
      profile,
      exchanges: [{ profileId: friend!.profile.id }],
      endedExchanges: [{ profileId: removed!.profile.id }],
      shopShares: [{ shareId, shop: SHOP }],
    });
    for (const kind of KINDS) {
      expect(body[kind]).toEqual([...mine[kind]].sort((a, b) => compareText(a.id, b.id)));
    }
    const grants = (await server.db.select().from(identities)).flatMap(({ grant }) => grant ?? []);
    const { email: theirEmail, userId: theirId, profile: theirProfile } = friend!;
    const others = [theirEmail, theirId, theirProfile.shareId, theirs.friends[0]!.id];
    expect([hashOf(token), ...grants, ...others].filter((secret) => text.includes(secret))).toEqual(
      [],
    );
  });

  test('a link works once, and a HEAD request doesn’t use it up', async () => {
    const { url } = await (await server.newSession()).api.account.exportLink();
    await download(url, 'HEAD');
    const replies = await Promise.all([download(url), download(url), download(url)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 404, 404]);
    expect((await download(url)).text).toContain('This link has expired');
  });

  test('a link dies when the phone that made it is signed out by another', async () => {
    const mine = await server.newSession();
    const { url } = await (await server.newSession(mine.email)).api.account.exportLink();
    await mine.api.account.signOutOthers();
    expect((await download(url)).status).toBe(404);
  });

  test('a link dies after five minutes, or when another is made', async () => {
    const { account } = (await server.newSession()).api;
    const [older, newer] = [await account.exportLink(), await account.exportLink()];
    expect((await download(older.url)).status).toBe(404);
    server.clock.advance({ minutes: 5 });
    expect((await download(newer.url)).status).toBe(404);
  });
});

describe('deleting the account', () => {
  test('leaves every table as it was before the account existed', async () => {
    const friend = await server.newSession();
    // Counters of the friend's requests, and of the network address, move by themselves.
    const tables = async () => ({ ...(await readAllTables(server.db)), rate_counters: [] });
    const before = await tables();

    const { api, email, userId, profile } = await server.signIn();
    await upload(api, sampleAccount(SIZES.small));
    await api.profile.put({ ...profile, nickname: 'はる' });
    for (const provider of PROVIDERS) await api.account.attach(await ticketFor(provider, email));
    await api.exchanges.create(friend.profile.shareId);
    const { shareId } = await api.shopShares.create(SHOP);
    const link = await api.account.exportLink();
    const unused = [await codeFor(email), await ticketFor('line', email)];

    await api.account.delete();

    expect(await tables()).toEqual(before);
    for (const trace of [userId, hashOf(email)])
      expect(await tablesHolding(server.db, trace)).toEqual([]);
    expect(local.revoked.sort()).toEqual(['apple', 'line']);
    await expect(api.profile.get()).rejects.toMatchObject({ kind: 'unauthorized' });
    await expect(friend.api.shopShares.find(shareId)).rejects.toMatchObject({ kind: 'notFound' });
    expect((await friend.api.exchanges.linked()).linkedIds).toEqual([]);
    expect((await download(link.url)).status).toBe(404);
    for (const proof of unused) {
      await expect(server.connect().auth.signIn(proof)).rejects.toMatchObject({ kind: 'refused' });
    }
  });

  test('forgets who removed whom', async () => {
    const [me, peer] = [await server.newSession(), await server.newSession()];
    await me.api.exchanges.create(peer.profile.shareId);
    await peer.api.exchanges.end(me.profile.id);
    await me.api.account.delete();
    expect(await tablesHolding(server.db, me.userId)).toEqual([]);
  });

  test('goes through while the provider is down', async () => {
    const { api, userId } = await signInWith('apple');
    const refuse = (response: { statusCode: number }) => (response.statusCode = 503);
    local.services.apple.on('beforeRevoke', refuse);
    onTestFinished(() => void local.services.apple.off('beforeRevoke', refuse));
    await api.account.delete();
    expect(await tablesHolding(server.db, userId)).toEqual([]);
  });
});

test.each(LANGUAGES)('the privacy notice is a page for anyone, in %s', async (language) => {
  const { title, sections } = PRIVACY_NOTICE[language];
  const pages = [
    await server.request('GET', `/privacy?lang=${language}`),
    await server.request('GET', '/privacy', { headers: { 'Accept-Language': `fr, ${language}` } }),
  ];
  for (const { text } of pages) {
    expect(text).toContain(`<h1>${title}</h1>`);
    for (const paragraph of sections.flatMap(({ paragraphs }) => paragraphs))
      expect(text).toContain(paragraph);
  }
});
