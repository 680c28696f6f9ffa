import { z } from 'zod';
import type { Shelf } from './storage/shelf';

/** Far more than any form may save, and far less than storage can read back. */
const LONGEST_DRAFT = 200_000;

/** Half-written forms, kept on the phone in case the app is killed. */
export interface Drafts {
  /** The draft of a form, if there is one of that shape. */
  read<T>(form: string, schema: z.ZodType<T>): T | undefined;
  keep(form: string, contents: unknown): Promise<void>;
  discard(form: string): Promise<void>;
  forms(): string[];
}

export async function openDrafts(shelf: Shelf): Promise<Drafts> {
  const stored = await shelf.collection({
    name: 'drafts',
    schema: z.object({ form: z.string(), contents: z.unknown() }),
    bucketSize: 1,
    idOf: ({ form }) => form,
  });

  return {
    read: (form, schema) => schema.safeParse(stored.items.get(form)?.contents).data,
    async keep(form, contents) {
      if (JSON.stringify(contents).length <= LONGEST_DRAFT) await stored.put([{ form, contents }]);
    },
    discard: (form) => stored.remove([form]),
    forms: () => [...stored.items.keys()],
  };
}
