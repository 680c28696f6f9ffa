import { z } from 'zod';

const fieldsSchema = z.record(z.string(), z.unknown());

/** A half-written record form: where it was, what it opened with, and what it held. */
export const formDraftSchema = z.object({
  route: z.object({ name: z.string(), params: fieldsSchema.optional() }),
  id: z.string(),
  before: fieldsSchema,
  values: fieldsSchema,
  /** For each changed field, the stored value that the edit derives from. */
  baseValues: fieldsSchema,
});
export type FormDraft = z.infer<typeof formDraftSchema>;
