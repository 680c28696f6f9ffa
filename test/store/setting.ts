import { afterAll, beforeAll } from 'vitest';
import type { Traits } from '../../domain/fields';
import { planFriendMerge } from '../../domain/merge';
import { traitsOf } from '../../domain/myProfile';
import { silentLog } from '../../server/log';
import { purgeOnce } from '../../server/purge';
import { signedInPhone, type Phone } from '../support/phone';
import { NO_RATE_LIMITS, newEmail, startTestServer, type TestServer } from '../support/server';

/** The real server, running for the test file that imports this. */
export let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ limits: NO_RATE_LIMITS });
});
afterAll(() => server.close());

export const NIGHT = '2027-01-07';

/** Two phones signed in to one new account. */
export async function twoPhones() {
  const email = newEmail();
  return [await signedInPhone(server, email), await signedInPhone(server, email)];
}

export async function syncAll(...phones: Phone[]) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

export async function daysPass(days: number) {
  server.clock.advance({ days });
  await purgeOnce({ ...server, log: silentLog });
}

export const nicknames = (phone: Phone) => phone.book.people().map(({ nickname }) => nickname);

export function mergeFriends(phone: Phone, sourceId: string, targetId: string) {
  const { values } = planFriendMerge(
    phone.book.person(targetId)!.friend,
    phone.book.person(sourceId)!.friend,
  );
  return phone.account.records.mergeFriends({ sourceId, targetId, values });
}

export function editProfile({ account: { profile } }: Phone, values: Partial<Traits>) {
  const before = traitsOf(profile.getState());
  return profile.save({ ...before, ...values }, before);
}

/** Holds back the reply to the phone's next call to `path`, after the server has acted on it. */
export function holdReply(phone: Phone, path: string) {
  const { network } = phone;
  return new Promise<() => void>((onHeld) => {
    phone.network = async (request, deliver) => {
      const reply = await deliver();
      if (request.path !== path) return reply;
      phone.network = network;
      return new Promise((resolve) => onHeld(() => resolve(reply)));
    };
  });
}
