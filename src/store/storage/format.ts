import { z } from 'zod';
import { NewerData } from './failures';

/** Raise it whenever a stored shape changes, and migrate older values in `decode`. */
export const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int(), items: z.unknown().optional() });

export function encode(items: readonly unknown[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, items });
}

/** The items of a stored value, or nothing if it is damaged. */
export function decode<T>(itemsSchema: z.ZodType<T[]>, value: string): T[] | undefined {
  let json: unknown;
  try {
    json = JSON.parse(value);
  } catch {
    return undefined;
  }
  const envelope = envelopeSchema.safeParse(json).data;
  if (envelope && envelope.version > FORMAT_VERSION) throw new NewerData();
  return itemsSchema.safeParse(envelope?.items).data;
}
