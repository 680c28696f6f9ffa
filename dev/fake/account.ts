import type { AccountApi } from '../../src/api/account';
import type { SocialApi } from '../../src/api/social';
import { fail, type Calls } from './calls';
import type { Account, Memory } from './memory';

/** As a server with no provider set up. */
export function fakeSocial({ asGuest }: Calls): SocialApi {
  return { providers: () => asGuest(() => []), start: () => asGuest(() => fail('notFound')) };
}

export function fakeAccount({ accounts, sessions }: Memory, { asUser, token }: Calls): AccountApi {
  function endOtherSessions(me: Account): void {
    for (const [other, account] of sessions) {
      if (account === me && other !== token) sessions.delete(other);
    }
  }

  return {
    methods: () => asUser(({ email }) => ({ email, providers: [] })),
    attach: () => asUser(() => fail('conflict', 'has_email')),
    detach: () => asUser(() => fail('conflict', 'last_method')),
    signOutOthers: () => asUser(endOtherSessions),
    // A link needs a server to lead to.
    exportLink: () => asUser(() => fail('offline')),
    delete: () =>
      asUser((me) => {
        endOtherSessions(me);
        sessions.delete(token);
        for (const peer of me.links.keys()) peer.links.delete(me);
        accounts.delete(me.email);
      }),
  };
}
