import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe } from 'vitest';
import { createFakeApi } from '../../dev/fake';
import type { ProfileUpdate } from '../../domain/wire/profile';
import {
  movableClock,
  signInByCode,
  startTestServer,
  type TestServer,
  type TestUser,
} from '../support/server';

export type Backend = Pick<TestServer, 'connect' | 'clock' | 'signIn' | 'close'> & {
  latestCode(email: string): string | undefined;
};

export function fakeBackend() {
  const clock = movableClock();
  const fake = createFakeApi({ clock, random: { uuid: randomUUID } });
  return {
    ...fake,
    clock,
    signIn: (email?: string) => signInByCode(fake.connect, fake, email),
    close: async () => {},
  };
}

async function realBackend(): Promise<Backend> {
  const server = await startTestServer();
  return { ...server, latestCode: server.inbox.latestCode };
}

/** Runs the same tests against the real server and the in-memory API. */
export function describeContract(subject: string, define: (backend: Backend) => void) {
  describe.each([
    ['the server', realBackend],
    ['the in-memory API', fakeBackend],
  ])(`${subject} on %s`, (_name, start) => {
    const backend = {} as Backend;
    beforeAll(async () => {
      Object.assign(backend, await start());
    });
    afterAll(() => backend.close());
    define(backend);
  });
}

export const twoUsers = (backend: Backend) => Promise.all([backend.signIn(), backend.signIn()]);

export async function publish({ api }: TestUser, changes: Partial<ProfileUpdate>) {
  return api.profile.put({ ...(await api.profile.get()), ...changes });
}
