import { hasUnsent } from '../../domain/myProfile';
import type { ShareCode } from '../../domain/shareCode';
import type { PublicProfile } from '../../domain/wire/profile';
import type { SharedShop } from '../../domain/wire/shopShare';
import { failureKind } from '../api/failure';
import type { Befriending, Links } from './links';
import type { Online } from './online';
import type { Profile } from './profile';
import type { ShopShares } from './shopShares';

/** What a QR code or an ID stands for. */
export type Found =
  | { kind: 'profile'; profile: PublicProfile }
  | { kind: 'shop'; shop: SharedShop }
  | { kind: 'ownProfile' | 'ownShop' | 'nothing' };

/** Other people's codes, scanned or typed. */
export interface Codes {
  /** Tells nobody and changes nothing. Only the user's own codes are known without a connection. */
  lookUp(code: ShareCode): Promise<Found>;
  /** Swaps profiles, and resolves with the id of the friend who then follows theirs. */
  accept(shareId: string, how: Befriending): Promise<string>;
}

interface Needs {
  online: Online;
  profile: Profile;
  links: Links;
  shopShares: ShopShares;
}

function unlessNotFound(error: unknown): undefined {
  if (failureKind(error) !== 'notFound') throw error;
}

export function createCodes({ online, profile, links, shopShares }: Needs): Codes {
  return {
    async lookUp({ shareId, kind }) {
      if (shareId === profile.getState().shareId) return { kind: 'ownProfile' };
      if (shopShares.isMine(shareId)) return { kind: 'ownShop' };
      if (kind !== 'shop') {
        const theirs = await online((api) => api.profile.find(shareId)).catch(unlessNotFound);
        if (theirs) return { kind: 'profile', profile: theirs };
      }
      if (kind !== 'profile') {
        const shop = await online((api) => api.shopShares.find(shareId)).catch(unlessNotFound);
        if (shop) return { kind: 'shop', shop };
      }
      return { kind: 'nothing' };
    },

    async accept(shareId, how) {
      // They keep what they get, so a field hidden a moment ago must be hidden on the server first.
      if (hasUnsent(profile.getState())) await profile.sync();
      return links.befriend(await links.exchange(shareId), how);
    },
  };
}
