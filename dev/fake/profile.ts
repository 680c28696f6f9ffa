import { drawShareId } from '../../domain/serving/codes';
import { applyUpdate, asOwn, asPublic } from '../../domain/serving/profile';
import { parseTypedId } from '../../domain/shareCode';
import { profileUpdateSchema } from '../../domain/wire/profile';
import type { ProfileApi } from '../../src/api/profile';
import { accept, fail, type Calls } from './calls';
import { randomBelow, type Account, type Memory } from './memory';

export function findAccount({ accounts }: Memory, me: Account, typed: string): Account | undefined {
  const shareId = parseTypedId(typed);
  return [...accounts.values()].find(
    ({ profile, blocked }) => profile.shareId === shareId && !blocked.has(me),
  );
}

export function fakeProfile(memory: Memory, { asUser, lookUp }: Calls): ProfileApi {
  return {
    get: () => asUser((me) => asOwn(me.profile)),
    put: (update) =>
      asUser((me) => {
        const updated = applyUpdate(me.profile, accept(profileUpdateSchema, update), memory.now());
        me.profile = updated ?? fail('conflict', 'stale_profile');
        return asOwn(me.profile);
      }),
    changeShareId: () =>
      asUser((me) => {
        me.profile.shareId = drawShareId(randomBelow);
        return asOwn(me.profile);
      }),
    find: (typed) =>
      lookUp((me) => {
        const account = findAccount(memory, me, typed);
        return account && asPublic(account.profile);
      }),
  };
}
