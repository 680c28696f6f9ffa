import type { z } from 'zod';
import { HttpError } from './errors';

/** Checks a body or a query, or throws a 400 that names the first bad field. */
export function parse<T>(schema: z.ZodType<T>, input: unknown): T {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [issue] = error.issues;
  throw new HttpError(
    400,
    'invalid_request',
    `${issue?.path.join('.') || 'body'}: ${issue?.message}`,
  );
}
