import { randomUUID } from 'node:crypto';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import type { SignInReply } from '../../domain/wire/auth';
import { startInbox, type Inbox } from '../../dev/server/inbox';
import { createApp, type AppOptions } from '../../server/app';
import { openSession } from '../../server/auth/sessions';
import { userIdForEmail } from '../../server/auth/users';
import { listen } from '../../server/http/listen';
import { RATE_NAMES, type Limits } from '../../server/limits/limits';
import { smtpMailer } from '../../server/mail/mailer';
import { connectOverHttp, type Api, type Connect } from '../../src/api';
import { createTestDatabase, type TestDatabase } from './database';

/** For `limits`, where a test or a benchmark works faster than any person. */
export const NO_RATE_LIMITS: Partial<Limits> = Object.fromEntries(
  RATE_NAMES.map((name) => [name, { count: Infinity, minutes: 1 }]),
);

export interface TestUser extends SignInReply {
  email: string;
  /** The app's own client, signed in. */
  api: Api;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

interface RawRequest {
  token?: string;
  /** Sent as JSON; a string is sent as it is. */
  body?: unknown;
  headers?: Record<string, string>;
}

export const newEmail = () => `${randomUUID()}@example.com`;

/** Runs with the real time, plus whatever it has been moved by. */
export function movableClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    advance(by: Duration) {
      offset += milliseconds(by);
    },
  };
}

/** A request that bypasses the app's client, to see statuses or send what the app never would. */
async function sendRaw(url: string, method: string, { token, body, headers }: RawRequest) {
  const response = await fetch(url, {
    method,
    redirect: 'manual',
    headers: {
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    text,
    body: isJson ? JSON.parse(text) : undefined,
  };
}

/** Signs in as a user does, with the code from the inbox. */
export async function signInByCode(
  connect: Connect,
  inbox: Pick<Inbox, 'latestCode'>,
  email = newEmail(),
): Promise<TestUser> {
  const { auth } = connect();
  await auth.requestCode({ email });
  const reply = await auth.signIn({ email, code: inbox.latestCode(email)! });
  return { ...reply, email, api: connect(reply.token) };
}

/** Much quicker, for when signing in is not the point. */
export async function signInWithoutMail(
  connect: Connect,
  services: Pick<AppOptions, 'db' | 'clock'>,
  email = newEmail(),
): Promise<TestUser> {
  const reply = await openSession(
    services,
    await userIdForEmail(services.db, email, services.clock.now()),
  );
  return { ...reply, email, api: connect(reply.token) };
}

/** The real server on a free loopback port, with a database and an SMTP inbox of its own. */
export async function startTestServer(
  options: Partial<Omit<AppOptions, 'db' | 'clock'>> = {},
  prepared?: TestDatabase,
) {
  const [database, inbox, http] = await Promise.all([
    prepared ?? createTestDatabase(),
    startInbox(),
    listen('127.0.0.1', 0),
  ]);
  const { db } = database;
  const url = `http://127.0.0.1:${http.port}`;
  const clock = movableClock();
  const mailer = smtpMailer(inbox.url, 'Najimi <najimi@example.com>');
  const app = createApp({ db, mailer, clock, publicUrl: url, ...options });
  http.server.on('request', app);
  const connect = connectOverHttp({ baseURL: url, proxy: false });

  return {
    url,
    app,
    db,
    database,
    inbox,
    clock,
    connect,
    request: (method: string, path: string, raw: RawRequest = {}) =>
      sendRaw(url + path, method, raw),

    signIn: (email?: string) => signInByCode(connect, inbox, email),
    newSession: (email?: string) => signInWithoutMail(connect, { db, clock }, email),

    async close() {
      await Promise.all([http.close(), inbox.close()]);
      await database.drop();
    },
  };
}
