import { z } from 'zod';
import type { Shelf } from './storage/shelf';

/** In JSON characters: far more than any form may save, and far less than storage can read back. */
const MAX_DRAFT_LENGTH = 200_000;

const fieldsSchema = z.record(z.string(), z.unknown());

const draftSchema = z.object({
  id: z.string(),
  /** The record that the form creates or edits. Two forms may edit one record. */
  recordId: z.string(),
  route: z.object({ name: z.string(), params: fieldsSchema }),
  /** The values that the form opened with. */
  before: fieldsSchema,
  values: fieldsSchema,
  /** For each changed field, the stored value that the edit derives from. */
  baseValues: fieldsSchema,
});
export type Draft = z.infer<typeof draftSchema>;

/** Unsaved record forms, stored on the phone in case the app is killed. */
export interface Drafts {
  list(): Draft[];
  /** The drafts that no mounted form has locked. */
  listResumable(): Draft[];
  save(draft: Draft): Promise<void>;
  discard(id: string): Promise<void>;
  /** Keeps a second form from resuming the draft, until the returned function is called. */
  lock(id: string): () => void;
}

export async function openDrafts(shelf: Shelf): Promise<Drafts> {
  const stored = await shelf.collection({
    name: 'drafts',
    schema: draftSchema,
    bucketSize: 1,
    idOf: ({ id }) => id,
  });
  const lockedIds = new Set<string>();
  const list = (): Draft[] => [...stored.items.values()];

  return {
    list,
    listResumable: () => list().filter(({ id }) => !lockedIds.has(id)),
    async save(draft) {
      if (JSON.stringify(draft).length <= MAX_DRAFT_LENGTH) await stored.put([draft]);
    },
    discard: (id) => stored.remove([id]),
    lock(id) {
      lockedIds.add(id);
      return () => void lockedIds.delete(id);
    },
  };
}
