import { and, eq } from 'drizzle-orm';
import type { Session } from '../auth/authenticate';
import type { Queries } from '../db/database';
import { issuedVersions } from '../db/schema/records';

export interface Cursor {
  /** The account's newest version when the cursor was issued. It covers every acknowledged push. */
  newest: number;
  /** How far the phone has pulled. */
  position: number;
}

const START: Cursor = { newest: 0, position: 0 };

export function formatCursor({ newest, position }: Cursor): string {
  return `${newest}.${position}`;
}

/** Gives nothing for a cursor that this database never issued, as after a restore from backup. */
export async function recogniseCursor(
  db: Queries,
  { userId, recordVersion }: Session,
  text: string | null,
): Promise<Cursor | undefined> {
  if (text === null) return START;
  const match = /^(\d{1,16})\.(\d{1,16})$/.exec(text);
  if (!match) return undefined;
  const cursor = { newest: Number(match[1]), position: Number(match[2]) };
  if (cursor.position > cursor.newest) return undefined;
  if (cursor.newest === recordVersion || cursor.newest === START.newest) return cursor;
  const issued = await db.$count(
    issuedVersions,
    and(eq(issuedVersions.ownerId, userId), eq(issuedVersions.version, cursor.newest)),
  );
  return issued > 0 ? cursor : undefined;
}
