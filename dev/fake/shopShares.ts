import { drawShareId, shopShareExpiry } from '../../domain/serving/codes';
import { parseTypedId } from '../../domain/shareCode';
import { sharedShopSchema } from '../../domain/wire/shopShare';
import type { ShopSharesApi } from '../../src/api/shopShares';
import { accept, type Calls } from './calls';
import { randomBelow, type Memory } from './memory';

export function fakeShopShares(
  { accounts, now }: Memory,
  { asUser, lookUp }: Calls,
): ShopSharesApi {
  return {
    create: (shop) =>
      asUser((me) => {
        const shareId = drawShareId(randomBelow);
        const expiresAt = shopShareExpiry(now());
        me.shopShares.set(shareId, { shop: accept(sharedShopSchema, shop), expiresAt });
        return { shareId, expiresAt: expiresAt.toISOString() };
      }),
    find: (typed) =>
      lookUp(() => {
        const shareId = parseTypedId(typed) ?? '';
        const [share] = [...accounts.values()].flatMap(
          ({ shopShares }) => shopShares.get(shareId) ?? [],
        );
        return share && share.expiresAt.getTime() > now() ? share.shop : undefined;
      }),
  };
}
