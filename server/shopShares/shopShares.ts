import { and, eq, gt } from 'drizzle-orm';
import { shopShareExpiry } from '../../domain/serving/codes';
import type { SharedShop, ShopShare } from '../../domain/wire/shopShare';
import type { Services } from '../context';
import { inTransaction } from '../db/database';
import { shopShares } from '../db/schema/shopShares';
import { claimShareId } from '../shareIds/claim';

export function shareShop(
  { db, clock }: Services,
  ownerId: string,
  shop: SharedShop,
): Promise<ShopShare> {
  const now = clock.now();
  const expiresAt = shopShareExpiry(now);
  return inTransaction(db, async (tx) => {
    const shareId = await claimShareId(tx, ownerId);
    await tx
      .insert(shopShares)
      .values({ shareId, ownerId, shop, createdAt: new Date(now), expiresAt });
    return { shareId, expiresAt: expiresAt.toISOString() };
  });
}

export async function findSharedShop(
  { db, clock }: Services,
  shareId: string,
): Promise<SharedShop | undefined> {
  const [share] = await db
    .select({ shop: shopShares.shop })
    .from(shopShares)
    .where(and(eq(shopShares.shareId, shareId), gt(shopShares.expiresAt, new Date(clock.now()))));
  return share?.shop;
}
