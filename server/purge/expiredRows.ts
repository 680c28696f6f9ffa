import { inArray, lte } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { sessions, signInCodes } from '../db/schema/auth';
import { exportLinks } from '../db/schema/exportLinks';
import { rateCounters } from '../db/schema/rateCounters';
import { shareIds } from '../db/schema/shareIds';
import { shopShares } from '../db/schema/shopShares';
import { socialAttempts, socialTickets } from '../db/schema/social';

const EXPIRY_COLUMNS = [
  signInCodes.expiresAt,
  sessions.expiresAt,
  rateCounters.resetsAt,
  socialAttempts.expiresAt,
  socialTickets.expiresAt,
  exportLinks.expiresAt,
];

/** Housekeeping only: every query checks expiry for itself. */
export async function deleteExpiredRows(db: Queries, now: Date): Promise<void> {
  // A share goes with its ID.
  const expiredShares = db
    .select({ id: shopShares.shareId })
    .from(shopShares)
    .where(lte(shopShares.expiresAt, now));
  await db.delete(shareIds).where(inArray(shareIds.id, expiredShares));
  for (const expiry of EXPIRY_COLUMNS) await db.delete(expiry.table).where(lte(expiry, now));
}
