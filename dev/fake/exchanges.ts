import { asLinked, newsCutoff } from '../../domain/serving/linked';
import { asPublic } from '../../domain/serving/profile';
import type { ExchangesApi } from '../../src/api/exchanges';
import { fail, type Calls } from './calls';
import type { Memory } from './memory';
import { findAccount } from './profile';

export function fakeExchanges(memory: Memory, { asUser, lookUp }: Calls): ExchangesApi {
  return {
    create: (typed) =>
      lookUp((me) => {
        const peer = findAccount(memory, me, typed);
        if (!peer) return undefined;
        if (peer === me) fail('refused', 'own_code');
        const linkedAt = me.links.get(peer) ?? new Date(memory.now());
        me.blocked.delete(peer);
        me.links.set(peer, linkedAt);
        peer.links.set(me, linkedAt);
        return asPublic(peer.profile);
      }),
    end: (profileId) =>
      asUser((me) => {
        const peer = [...me.links.keys()].find(({ profile }) => profile.id === profileId);
        if (!peer) return;
        me.links.delete(peer);
        peer.links.delete(me);
        me.blocked.add(peer);
      }),
    linked: (since) =>
      asUser((me) => {
        const now = memory.now();
        const cutoff = newsCutoff(since, now);
        return {
          syncedAt: new Date(now).toISOString(),
          linkedIds: [...me.links.keys()].map(({ profile }) => profile.id),
          profiles: [...me.links]
            .filter(([{ profile }, linkedAt]) => profile.updatedAt > cutoff || linkedAt > cutoff)
            .map(([{ profile }, linkedAt]) => asLinked(profile, linkedAt)),
        };
      }),
  };
}
