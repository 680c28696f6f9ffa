import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import type { Article } from '../../domain/article';
import type { Language } from '../../domain/language';
import { signInMethodSchema } from '../../domain/wire/social';
import { parseProof } from '../auth/proof';
import { endOtherSessions } from '../auth/sessions';
import type { Context } from '../context';
import { sendArticle } from '../http/articlePage';
import { parse } from '../http/parse';
import { addressOf, spend } from '../limits/rates';
import { deleteAccount } from './deleteAccount';
import { exportJson } from './exportJson';
import { createExportLink, redeemExportLink } from './exportLinks';
import { attachMethod, detachMethod, listMethods } from './methods';

const DEAD_LINK: Record<Language, Article> = {
  en: {
    title: 'This link has expired',
    lead: 'An export link works once, for a few minutes. For a new one, open Najimi and choose “Export my data” again.',
    sections: [],
  },
  ja: {
    title: 'リンクの有効期限が切れています',
    lead: '書き出し用のリンクは、発行から数分の間に1回だけ使えます。なじみを開き、もう一度「データを書き出す」を選んでください。',
    sections: [],
  },
};

export function accountRouter(context: Context): Router {
  const { db, authenticate } = context;
  return Router()
    .delete('/account', async (request, response) => {
      const { userId } = await authenticate(request);
      await deleteAccount(context, userId);
      response.sendStatus(204);
    })
    .get('/account/methods', async (request, response) => {
      const { userId } = await authenticate(request);
      response.json(await listMethods(db, userId));
    })
    .post('/account/methods', async (request, response) => {
      const { userId } = await authenticate(request);
      await attachMethod(context, userId, parseProof(request.body));
      response.json(await listMethods(db, userId));
    })
    .delete('/account/methods/:method', async (request, response) => {
      const { userId } = await authenticate(request);
      await detachMethod(context, userId, parse(signInMethodSchema, request.params.method));
      response.json(await listMethods(db, userId));
    })
    .delete('/account/other-sessions', async (request, response) => {
      await endOtherSessions(db, await authenticate(request));
      response.sendStatus(204);
    })
    .post('/account/export', async (request, response) => {
      const { userId } = await authenticate(request);
      await spend(context, 'exportsPerAccount', { userId });
      response.json(await createExportLink(context, userId));
    })
    .get('/exports/:token', async (request, response) => {
      await spend(context, 'guestRequestsPerAddress', addressOf(request));
      // Express sends HEAD here too, and a download manager's probe must not use the link up.
      if (request.method === 'HEAD') {
        response.set('Allow', 'GET').sendStatus(405);
        return;
      }
      const userId = await redeemExportLink(context, request.params.token);
      if (userId) await pipeline(exportJson(context, userId), response.attachment('najimi.json'));
      else sendArticle(request, response.status(404), DEAD_LINK);
    });
}
