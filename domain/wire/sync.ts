import { z } from 'zod';
import { optional, timestampSchema } from '../fields';
import { KINDS, byKind, recordSchemas, type Changes } from '../records';

/** A phone ends a push at whichever it reaches first. The server's limits are well above both. */
export const PUSH_PAGE = { records: 500, characters: 300_000 } as const;

/** Records are checked one by one afterwards, so that a bad one holds up nothing else. */
export const syncEnvelopeSchema = z.object({
  cursor: z.string().max(200).nullable().default(null),
  changes: z.object(byKind(() => optional(z.array(z.unknown())))).default({}),
});
export type SyncEnvelope = z.infer<typeof syncEnvelopeSchema>;

export interface SyncRequest {
  cursor: string | null;
  changes: Changes;
}

export const rejectionSchema = z.object({
  kind: z.enum(KINDS),
  id: z.string(),
  /** `invalid_record` or `account_full`. */
  code: z.string(),
  message: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

export const syncReplySchema = z.object({
  cursor: z.string().nullable(),
  changes: z
    .object({
      friends: z.array(recordSchemas.friends),
      shops: z.array(recordSchemas.shops),
      staff: z.array(recordSchemas.staff),
      encounters: z.array(recordSchemas.encounters),
    })
    .partial(),
  more: z.boolean(),
  reset: z.boolean(),
  rejected: z.array(rejectionSchema),
  serverTime: timestampSchema,
});
export type SyncReply = z.infer<typeof syncReplySchema>;
