import { randomBytes } from 'node:crypto';
import { challengeOf, newVerifier } from '../../domain/pkce';
import { APP_RETURN_URL } from '../../domain/appIdentity';
import type { ProviderName } from '../../domain/wire/social';
import type { Connect } from '../../src/api';

export interface Consent {
  email?: string;
  verified?: boolean;
  cancel?: boolean;
}

/** What the provider has the browser send to our callback. */
export interface Answer {
  method: 'GET' | 'POST';
  url: string;
  fields: URLSearchParams;
}

/** Fills in the local provider's page, as a user's browser would. */
export async function consentAt(
  page: string,
  { email = '', verified = true, cancel = false }: Consent,
): Promise<Answer> {
  const body = new URLSearchParams({ email, verified: String(verified), cancel: String(cancel) });
  const reply = await fetch(page, { method: 'POST', body, redirect: 'manual' });
  const html = await reply.text();
  if (reply.status >= 400) throw new Error(`The provider refused: ${html}`);

  const [url, query] = reply.headers.get('Location')?.split('?') ?? [];
  if (url) return { method: 'GET', url, fields: new URLSearchParams(query) };
  const inputs = [...html.matchAll(/name="(\w+)" value="(.*?)"/g)].map((input) => input.slice(1));
  return {
    method: 'POST',
    url: /action="(.*?)"/.exec(html)![1]!,
    fields: new URLSearchParams(inputs),
  };
}

/** Sends an answer on, and gives the address that the browser would then open. */
export async function deliver({ method, url, fields }: Answer): Promise<string> {
  const reply = await (method === 'GET'
    ? fetch(`${url}?${fields}`, { redirect: 'manual' })
    : fetch(url, { method, body: fields, redirect: 'manual' }));
  return reply.headers.get('Location')!;
}

export async function startSignIn(connect: Connect, provider: ProviderName) {
  const verifier = newVerifier(randomBytes);
  const start = { provider, challenge: challengeOf(verifier), returnUrl: APP_RETURN_URL };
  return { verifier, page: await connect().social.start(start) };
}

/** The whole way through the browser, ending with what the app would sign in with. */
export async function ticketFrom(connect: Connect, provider: ProviderName, consent: Consent) {
  const { verifier, page } = await startSignIn(connect, provider);
  const returned = await deliver(await consentAt(page, consent));
  const ticket = new URL(returned).searchParams.get('ticket');
  if (!ticket) throw new Error(`No ticket in ${returned}`);
  return { ticket, verifier };
}
