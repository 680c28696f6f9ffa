import express, { Router, type Request, type RequestHandler } from 'express';
import { PROVIDERS, providerSchema, socialStartSchema } from '../../domain/wire/social';
import type { Context } from '../context';
import { parse } from '../http/parse';
import { addressOf, spend } from '../limits/rates';
import { finishAttempt, startAttempt } from './attempts';

/** Apple posts its answer as a form; the others put it in the query. */
function answerIn({ body, originalUrl }: Request, publicUrl: string): URLSearchParams {
  return typeof body === 'string'
    ? new URLSearchParams(body)
    : new URL(originalUrl, publicUrl).searchParams;
}

export function socialRouter(context: Context): Router {
  const { providers, limits, publicUrl } = context;
  const formText = express.text({ type: 'urlencoded', limit: limits.bodyBytes });

  const callback: RequestHandler = async (request, response) => {
    await spend(context, 'guestRequestsPerAddress', addressOf(request));
    const name = parse(providerSchema, request.params.provider);
    response.redirect(303, await finishAttempt(context, name, answerIn(request, publicUrl)));
  };

  return Router()
    .get('/auth/providers', (_request, response) => {
      response.json({ providers: PROVIDERS.filter((name) => providers[name]) });
    })
    .post('/auth/social', async (request, response) => {
      const start = parse(socialStartSchema, request.body);
      await spend(context, 'guestRequestsPerAddress', addressOf(request));
      response.json({ url: await startAttempt(context, start) });
    })
    .get('/auth/callback/:provider', callback)
    .post('/auth/callback/:provider', formText, callback);
}
