import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { Context } from './context';
import { HttpError } from './http/errors';

export function healthRouter({ db }: Context): Router {
  return Router().get('/health', async (_request, response) => {
    await db.execute(sql`select 1`).catch((cause: unknown) => {
      throw new HttpError(503, 'database_unavailable', 'The database does not answer.', { cause });
    });
    response.json({ status: 'ok' });
  });
}
