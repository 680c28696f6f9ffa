import { Router } from 'express';
import { codeRequestSchema, emailSignInSchema } from '../../domain/wire/auth';
import type { Context } from '../context';
import { parse } from '../http/parse';
import { addressOf, spend } from '../limits/rates';
import { redeemCode, sendCode } from './codes';
import { endSession, openSession } from './sessions';
import { userIdForEmail } from './users';

export function authRouter(context: Context): Router {
  const { db, clock, authenticate } = context;
  return Router()
    .post('/auth/code', async (request, response) => {
      const asked = parse(codeRequestSchema, request.body);
      await spend(context, 'codesPerAddress', addressOf(request));
      await sendCode(context, asked);
      response.sendStatus(204);
    })
    .post('/auth/signin', async (request, response) => {
      await spend(context, 'guestRequestsPerAddress', addressOf(request));
      const { email, code } = parse(emailSignInSchema, request.body);
      await redeemCode(context, email, code);
      response.json(await openSession(context, await userIdForEmail(db, email, clock.now())));
    })
    .post('/auth/signout', async (request, response) => {
      const { tokenHash } = await authenticate(request);
      await endSession(db, tokenHash);
      response.sendStatus(204);
    });
}
