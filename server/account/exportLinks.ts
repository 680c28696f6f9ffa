import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import type { ExportLink } from '../../domain/wire/account';
import type { Services } from '../context';
import { exportLinks } from '../db/schema/exportLinks';
import { hashOf, newSecret } from '../secrets';

const LINK_MINUTES = 5;

/** The phone's browser saves the file, and it must never be given the session's token. */
export async function createExportLink(
  { db, clock, publicUrl }: Services,
  userId: string,
): Promise<ExportLink> {
  const token = newSecret();
  const link = { tokenHash: hashOf(token), expiresAt: addMinutes(clock.now(), LINK_MINUTES) };
  await db
    .insert(exportLinks)
    .values({ userId, ...link })
    .onConflictDoUpdate({ target: exportLinks.userId, set: link });
  return { url: `${publicUrl}/exports/${token}`, expiresAt: link.expiresAt.toISOString() };
}

/** Uses the link up, and gives its user's id. */
export async function redeemExportLink(
  { db, clock }: Services,
  token: string,
): Promise<string | undefined> {
  const [link] = await db
    .delete(exportLinks)
    .where(
      and(
        eq(exportLinks.tokenHash, hashOf(token)),
        gt(exportLinks.expiresAt, new Date(clock.now())),
      ),
    )
    .returning();
  return link?.userId;
}
