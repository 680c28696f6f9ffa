import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { Shop } from '../../domain/records';
import { SHOP_SHARE_DAYS } from '../../domain/shareCode';
import { compareText, sameValue } from '../../domain/text';
import { sharedShopSchema, shopShareSchema } from '../../domain/wire/shopShare';
import type { Online } from './online';
import type { Shelf } from './storage/shelf';

const issuedSchema = z.object({ ...shopShareSchema.shape, shop: sharedShopSchema });
/** A code, and exactly what it passes on. */
export type IssuedShare = z.infer<typeof issuedSchema>;

/** The codes that this phone has had made for the user's shops. */
export interface ShopShares {
  /** A code made within a day is shown again. With no signal, so is an older one that still works. */
  share(shop: Shop): Promise<IssuedShare>;
  isMine(shareId: string): boolean;
}

interface Needs {
  shelf: Shelf;
  online: Online;
  now(): number;
}

export async function openShopShares({ shelf, online, now }: Needs): Promise<ShopShares> {
  const stored = await shelf.collection({
    name: 'shopShares',
    schema: issuedSchema,
    bucketSize: 64,
    idOf: ({ shareId }) => shareId,
  });
  const daysLeft = (issued: IssuedShare | undefined): number =>
    issued ? (Date.parse(issued.expiresAt) - now()) / millisecondsInDay : 0;

  return {
    isMine: (shareId) => daysLeft(stored.items.get(shareId)) > 0,

    async share(record) {
      const shop = sharedShopSchema.parse(record);
      const all = [...stored.items.values()].sort((a, b) => compareText(b.expiresAt, a.expiresAt));
      const latest = all.find((issued) => sameValue(issued.shop, shop) && daysLeft(issued) > 0);
      if (latest && daysLeft(latest) > SHOP_SHARE_DAYS - 1) return latest;
      try {
        const issued = { ...(await online((api) => api.shopShares.create(shop))), shop };
        const expired = all.filter((old) => daysLeft(old) <= 0).map(({ shareId }) => shareId);
        // The code works whether or not the disk has room to remember it.
        await Promise.allSettled([stored.remove(expired), stored.put([issued])]);
        return issued;
      } catch (error) {
        if (latest) return latest;
        throw error;
      }
    },
  };
}
