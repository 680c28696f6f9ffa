import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { MutableResponse, MutableToken } from 'oauth2-mock-server';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { startLocalProvider, type LocalProvider } from '../../dev/provider';
import { GOOGLE, signWithSecret } from '../../dev/provider/habits';
import { APP_RETURN_URL } from '../../domain/appIdentity';
import { challengeOf } from '../../domain/pkce';
import { PROVIDERS, type ProviderName } from '../../domain/wire/social';
import { googleProvider } from '../../server/social/providers/google';
import { readProviders } from '../../server/social/providers/settings';
import { tablesHolding } from '../support/database';
import { consentAt, deliver, startSignIn, ticketFrom, type Consent } from '../support/provider';
import { newEmail, startTestServer, type TestServer } from '../support/server';

const FAILED = `${APP_RETURN_URL}?error=failed`;

let local: LocalProvider;
let server: TestServer;
beforeAll(async () => {
  local = await startLocalProvider();
  server = await startTestServer({ providers: local.providers });
});
beforeEach(() => server.clock.advance({ hours: 1 }));
afterAll(() => Promise.all([server.close(), local.close()]));

const ticketFor = (provider: ProviderName, consent: Consent = { email: newEmail() }) =>
  ticketFrom(server.connect, provider, consent);
const signIn = async (provider: ProviderName, consent: Consent) =>
  server.connect().auth.signIn(await ticketFor(provider, consent));
const redeem = (body: object) => server.request('POST', '/auth/signin', { body });
const answerFrom = async (provider: ProviderName, consent: Consent = { email: newEmail() }) =>
  consentAt((await startSignIn(server.connect, provider)).page, consent);

function changeClaims(provider: ProviderName, claims: object) {
  const change = ({ payload }: MutableToken) => Object.assign(payload, claims);
  local.services[provider].on('beforeTokenSigning', change);
  onTestFinished(() => void local.services[provider].off('beforeTokenSigning', change));
}

function changeIdToken(provider: ProviderName, change: (token: string) => string) {
  local.services[provider].once('beforeResponse', ({ body }: MutableResponse) => {
    if (body) body.id_token = change(String(body.id_token));
  });
}

describe.each(PROVIDERS)('signing in with %s', (provider) => {
  test('opens the same account each time, and another for another person', async () => {
    const email = newEmail();
    const first = await signIn(provider, { email });
    expect(await server.connect(first.token).profile.get()).toEqual(first.profile);
    expect((await signIn(provider, { email })).userId).toBe(first.userId);
    expect((await signIn(provider, { email: newEmail() })).userId).not.toBe(first.userId);
  });

  test('cancelling comes back as cancelled', async () => {
    const answer = await answerFrom(provider, { cancel: true });
    expect(await deliver(answer)).toBe(`${APP_RETURN_URL}?error=cancelled`);
  });

  test('a wrong or missing state gets no ticket', async () => {
    const answer = await answerFrom(provider);
    answer.fields.set('state', 'f'.repeat(64));
    expect(await deliver(answer)).toBe(FAILED);
    answer.fields.delete('state');
    expect(await deliver(answer)).toBe(FAILED);
  });

  test('one sign-in’s code gets no ticket with the state of another', async () => {
    const [theirs, mine] = [await answerFrom(provider), await answerFrom(provider)];
    mine.fields.set('code', theirs.fields.get('code')!);
    expect(await deliver(mine)).toBe(FAILED);
  });

  test('a token with a wrong signature gets no ticket', async () => {
    changeIdToken(provider, (token) =>
      token.replace(/[^.]+$/, (signature) =>
        Buffer.from(signature, 'base64url').reverse().toString('base64url'),
      ),
    );
    expect(await deliver(await answerFrom(provider))).toBe(FAILED);
  });

  test('a token signed with a secret of the sender’s choice gets no ticket', async () => {
    changeIdToken(provider, (token) => signWithSecret(token, 'a guess'));
    expect(await deliver(await answerFrom(provider))).toBe(FAILED);
  });

  test.each([{ aud: 'another-app' }, { iss: 'another-issuer' }, { nonce: 'old' }, { exp: 1 }])(
    'a token with %o gets no ticket',
    async (claims) => {
      changeClaims(provider, claims);
      expect(await deliver(await answerFrom(provider))).toBe(FAILED);
    },
  );

  test('an unverified address neither opens nor claims that address’s account', async () => {
    const { email, userId } = await server.newSession();
    expect((await signIn(provider, { email, verified: false })).userId).not.toBe(userId);

    const unclaimed = newEmail();
    await signIn(provider, { email: unclaimed, verified: false });
    expect(await tablesHolding(server.db, unclaimed)).toEqual([]);
  });
});

describe('joining an email account', () => {
  test.each([
    ['apple', 'example.com', true],
    ['apple', 'privaterelay.appleid.com', false],
    ['google', 'gmail.com', true],
    ['google', 'example.com', true],
    ['line', 'example.com', false],
  ] as const)('%s, with a verified address at %s: %s', async (provider, domain, joins) => {
    const { email, userId } = await server.newSession(`${randomUUID()}@${domain}`);
    expect((await signIn(provider, { email })).userId === userId).toBe(joins);
  });

  test('Google doesn’t vouch for a verified address that it doesn’t host', async () => {
    const { email, userId } = await server.newSession();
    changeClaims('google', { hd: undefined });
    expect((await signIn('google', { email })).userId).not.toBe(userId);
  });

  test('an emailed code opens the account that a vouching provider made', async () => {
    const email = newEmail();
    const { userId } = await signIn('apple', { email: email.toUpperCase() });
    expect((await server.signIn(email)).userId).toBe(userId);
  });

  test('a changed address at the provider still opens the first account', async () => {
    const email = newEmail();
    const { userId } = await signIn('google', { email });
    changeClaims('google', { email: (await server.newSession()).email });
    expect((await signIn('google', { email })).userId).toBe(userId);
  });

  test('two first sign-ins at once open one account', async () => {
    const email = newEmail();
    const tickets = [await ticketFor('line', { email }), await ticketFor('line', { email })];
    const [first, second] = await Promise.all(tickets.map(server.connect().auth.signIn));
    expect(second!.userId).toBe(first!.userId);
  });
});

describe('the ticket', () => {
  test('signs in once, however many try at the same time', async () => {
    const ticket = await ticketFor('line');
    const replies = await Promise.all(Array.from({ length: 10 }, () => redeem(ticket)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(400)]);
  });

  test('is of no use without its verifier', async () => {
    const { ticket, verifier } = await ticketFor('google');
    for (const wrong of [undefined, '', 'x'.repeat(43), challengeOf(verifier)]) {
      expect((await redeem({ ticket, verifier: wrong })).status).toBe(400);
    }
    expect((await server.request('GET', '/profile', { token: ticket })).status).toBe(401);
    expect(await tablesHolding(server.db, ticket)).toEqual([]);
    expect((await redeem({ ticket, verifier })).status).toBe(200);
  });

  test('expires after two minutes', async () => {
    const ticket = await ticketFor('google');
    server.clock.advance({ minutes: 2 });
    expect((await redeem(ticket)).body.error.code).toBe('wrong_ticket');
  });
});

describe('the way through the browser', () => {
  test('Apple answers with a posted form', async () => {
    expect((await answerFrom('apple')).method).toBe('POST');
  });

  test.each(['other.app://signin', `${APP_RETURN_URL}.other`, `${APP_RETURN_URL}?next=x`, ''])(
    'the return address “%s” is refused',
    async (returnUrl) => {
      const body = { provider: 'google', challenge: challengeOf('verifier'), returnUrl };
      const reply = await server.request('POST', '/auth/social', { body });
      expect(reply.status).toBe(400);
      expect(reply.body.error.message).toContain('returnUrl');
    },
  );

  test('an answer counts once, at its own provider’s callback, within fifteen minutes', async () => {
    const answer = await answerFrom('google');
    expect(await deliver({ ...answer, url: answer.url.replace('google', 'line') })).toBe(FAILED);
    expect(await deliver(answer)).toContain('?ticket=');
    expect(await deliver(answer)).toBe(FAILED);

    const late = await answerFrom('google');
    server.clock.advance({ minutes: 15 });
    expect(await deliver(late)).toBe(FAILED);
  });

  test('the provider’s own error comes back as a failure', async () => {
    const answer = await answerFrom('line', { cancel: true });
    answer.fields.set('error', 'SERVER_ERROR');
    expect(await deliver(answer)).toBe(FAILED);
  });
});

describe('setting providers up', () => {
  test('only those set up are offered, and one that is down says so', async () => {
    const partial = await startTestServer({
      providers: { google: googleProvider(GOOGLE, `${local.url}/nowhere`) },
    });
    onTestFinished(partial.close);
    expect(await partial.connect().social.providers()).toEqual(['google']);
    await expect(startSignIn(partial.connect, 'line')).rejects.toMatchObject({ kind: 'notFound' });
    await expect(startSignIn(partial.connect, 'google')).rejects.toMatchObject({
      code: 'provider_unavailable',
    });
  });

  test('settings are read provider by provider, and a missing or bad one is named', () => {
    const configured = (env: Record<string, string>) =>
      PROVIDERS.filter((name) => readProviders(env)[name]);
    const apple = { APPLE_CLIENT_ID: 'a', APPLE_TEAM_ID: 'b', APPLE_KEY_ID: 'c' };
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const pem = String(privateKey.export({ type: 'pkcs8', format: 'pem' }));

    expect(configured({ GOOGLE_CLIENT_ID: ' ' })).toEqual([]);
    expect(configured({ LINE_CHANNEL_ID: '1', LINE_CHANNEL_SECRET: 's' })).toEqual(['line']);
    expect(configured({ ...apple, APPLE_PRIVATE_KEY: pem.replaceAll('\n', '\\n') })).toEqual([
      'apple',
    ]);
    expect(() => configured({ GOOGLE_CLIENT_ID: 'a' })).toThrow('GOOGLE_CLIENT_SECRET');
    expect(() => configured({ ...apple, APPLE_PRIVATE_KEY: 'key.p8' })).toThrow(
      'APPLE_PRIVATE_KEY',
    );
  });
});
