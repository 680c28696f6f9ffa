import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import type { ErrorReply } from '../../domain/wire/error';
import type { Log } from '../log';
import { HttpError, RateLimited } from './errors';

/** How Express and its body parsers refuse a request. */
const refusalSchema = z.object({ status: z.int().min(400).max(499) });

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  const refusal = refusalSchema.safeParse(error).data;
  if (!refusal) return new HttpError(500, 'internal', 'Something went wrong. Try again.');
  return refusal.status === 413
    ? new HttpError(413, 'too_large', 'The request body is too large.')
    : new HttpError(400, 'invalid_request', 'The request’s address or encoding can’t be read.');
}

export function errorReplies(log: Log): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  return (thrown: unknown, _request, response, _next) => {
    const error = toHttpError(thrown);
    if (error.status >= 500) log.error({ err: thrown }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (error instanceof RateLimited) response.set('Retry-After', String(error.retryAfterSeconds));
    const reply: ErrorReply = { error: { code: error.code, message: error.message } };
    response.status(error.status).json(reply);
  };
}
