import { z } from 'zod';
import type { Document } from './storage/document';
import type { Shelf } from './storage/shelf';

export const SYNC_PROGRESS = 'sync';

const syncProgressSchema = z.object({
  /** Never ahead of the stored records. */
  cursor: z.string().nullable(),
  /** What to add to the phone's time to get the server's. */
  clockOffset: z.number(),
  /** `serverTime` of the last reply: a lower bound for edit stamps if the phone's clock is set back. */
  serverTime: z.number().optional(),
  /** When records last came level with the server, by the phone's clock. */
  syncedAt: z.number().optional(),
  /** The unreadable values that have been made up for, and those the user is yet to hear of. */
  setAside: z.array(z.string()),
  untold: z.array(z.string()),
});
export type SyncProgress = Document<z.infer<typeof syncProgressSchema>>;

export function openSyncProgress(shelf: Shelf): Promise<SyncProgress> {
  return shelf.document(SYNC_PROGRESS, syncProgressSchema, {
    cursor: null,
    clockOffset: 0,
    setAside: [],
    untold: [],
  });
}

/** After new damage, pulls from the start, so that whatever the server has comes back. */
export async function makeUpForDamage(
  progress: SyncProgress,
  unreadable: readonly string[],
): Promise<void> {
  await progress.update(({ setAside, untold }) => {
    const fresh = unreadable.filter((key) => !setAside.includes(key));
    return {
      setAside: [...unreadable].sort(),
      ...(fresh.length > 0 && { cursor: null, untold: [...untold, ...fresh] }),
    };
  });
}
