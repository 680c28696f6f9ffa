import { Router } from 'express';
import { codeRequestSchema } from '../../domain/wire/auth';
import type { Context } from '../context';
import { parse } from '../http/parse';
import { addressOf, spend } from '../limits/rates';
import { sendCode } from './codes';
import { parseProof, userIdForProof } from './proof';
import { endSession, openSession } from './sessions';

export function authRouter(context: Context): Router {
  const { db, authenticate } = context;
  return Router()
    .post('/auth/code', async (request, response) => {
      const asked = parse(codeRequestSchema, request.body);
      await spend(context, 'codesPerAddress', addressOf(request));
      await sendCode(context, asked);
      response.sendStatus(204);
    })
    .post('/auth/signin', async (request, response) => {
      await spend(context, 'guestRequestsPerAddress', addressOf(request));
      const userId = await userIdForProof(context, parseProof(request.body));
      response.json(await openSession(context, userId));
    })
    .post('/auth/signout', async (request, response) => {
      const { tokenHash } = await authenticate(request);
      await endSession(db, tokenHash);
      response.sendStatus(204);
    });
}
