import {
  sharedShopSchema,
  shopShareSchema,
  type SharedShop,
  type ShopShare,
} from '../../domain/wire/shopShare';
import type { Client } from './client';

export interface ShopSharesApi {
  /** Sends the six shared fields only, whatever else `shop` holds. */
  create(shop: SharedShop): Promise<ShopShare>;
  find(shareId: string): Promise<SharedShop>;
}

export function shopSharesApi({ ask }: Client): ShopSharesApi {
  return {
    create: (shop) =>
      ask(shopShareSchema, {
        method: 'POST',
        url: '/shop-shares',
        data: sharedShopSchema.parse(shop),
      }),
    find: (shareId) =>
      ask(sharedShopSchema, { url: `/shop-shares/${encodeURIComponent(shareId)}` }),
  };
}
