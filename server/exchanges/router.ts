import { Router } from 'express';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../../domain/fields';
import { asPublic } from '../../domain/serving/profile';
import { exchangeRequestSchema } from '../../domain/wire/exchange';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import { parse } from '../http/parse';
import { addressOf } from '../limits/rates';
import { lookUpShareId } from '../shareIds/lookUp';
import { readLinked } from './linked';
import { endExchange, startExchange } from './links';

const peerSchema = z.object({ profileId: idSchema });
const linkedQuerySchema = z.object({
  since: z.preprocess((value) => value || undefined, timestampSchema.optional()),
});

export function exchangesRouter(context: Context): Router {
  const { db, authenticate } = context;
  return Router()
    .post('/exchanges', async (request, response) => {
      const { userId } = await authenticate(request);
      const typed = parse(exchangeRequestSchema, request.body).shareId;
      const asker = { userId, address: addressOf(request) };
      const peer = await lookUpShareId(context, asker, typed, (shareId) =>
        startExchange(context, userId, shareId),
      );
      if (peer.ownerId === userId) throw new HttpError(400, 'own_code', 'This is your own code.');
      response.json(asPublic(peer));
    })
    .delete('/exchanges/:profileId', async (request, response) => {
      const { userId } = await authenticate(request);
      await endExchange(db, userId, parse(peerSchema, request.params).profileId);
      response.sendStatus(204);
    })
    .get('/linked', async (request, response) => {
      const { userId } = await authenticate(request);
      const { since } = parse(linkedQuerySchema, request.query);
      response.json(await readLinked(context, userId, since));
    });
}
