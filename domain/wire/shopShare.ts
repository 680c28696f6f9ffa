import { z } from 'zod';
import { shopInputSchema, timestampSchema } from '../fields';
import { shareIdSchema } from './profile';

const { name, reading, address, phone, lat, lng } = shopInputSchema.shape;

/** The six fields of a shop that may be passed on. Parsing a shop with it drops the rest. */
export const sharedShopSchema = z.object({
  name,
  reading: reading.default(''),
  address: address.default(''),
  phone: phone.default(''),
  lat,
  lng,
});
export type SharedShop = z.infer<typeof sharedShopSchema>;

export const shopShareSchema = z.object({ shareId: shareIdSchema, expiresAt: timestampSchema });
export type ShopShare = z.infer<typeof shopShareSchema>;
