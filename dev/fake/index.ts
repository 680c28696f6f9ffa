import type { Connect } from '../../src/api';
import { systemClock, type Clock } from '../../src/device/clock';
import { fakeAccount, fakeSocial } from './account';
import { fakeAuth } from './auth';
import { createCalls, type Fault } from './calls';
import { fakeExchanges } from './exchanges';
import type { Memory } from './memory';
import { fakeProfile } from './profile';
import { fakeRecords } from './records';
import { fakeShopShares } from './shopShares';
import { fakeVenues } from './venues';

export { FAULTS, type Fault } from './calls';

export interface FakeApi {
  connect: Connect;
  /**
   * Until it is switched off: `timeout` fails every call, `unauthorized` every call that needs a
   * session, and `notFound` every look-up of an ID.
   */
  setFault(fault: Fault | undefined): void;
  latestCode(email: string): string | undefined;
}

interface Options extends Pick<Memory, 'random' | 'onCode'> {
  clock?: Pick<Clock, 'now'>;
}

/** The API without a server. It has no limits, and forgets everything when the page reloads. */
export function createFakeApi({ clock = systemClock, ...rest }: Options): FakeApi {
  const memory: Memory = {
    accounts: new Map(),
    sessions: new Map(),
    codes: new Map(),
    now: () => clock.now(),
    ...rest,
  };
  let fault: Fault | undefined;

  return {
    connect(token = '') {
      const calls = createCalls(memory, () => fault, token);
      return {
        auth: fakeAuth(memory, calls),
        social: fakeSocial(calls),
        account: fakeAccount(memory, calls),
        profile: fakeProfile(memory, calls),
        exchanges: fakeExchanges(memory, calls),
        shopShares: fakeShopShares(memory, calls),
        records: fakeRecords(memory, calls),
        venues: fakeVenues(calls),
      };
    },
    setFault(next) {
      fault = next;
    },
    latestCode: (email) => memory.codes.get(email),
  };
}
