import { Router } from 'express';
import { asOwn, asPublic } from '../../domain/serving/profile';
import { profileUpdateSchema } from '../../domain/wire/profile';
import type { Context } from '../context';
import { parse } from '../http/parse';
import { addressOf, spend } from '../limits/rates';
import { lookUpShareId } from '../shareIds/lookUp';
import { findProfile } from './findProfile';
import { changeShareId, readProfile, updateProfile } from './ownProfile';

export function profilesRouter(context: Context): Router {
  const { db, authenticate } = context;
  return Router()
    .get('/profile', async (request, response) => {
      const { userId } = await authenticate(request);
      response.json(asOwn(await readProfile(db, userId)));
    })
    .put('/profile', async (request, response) => {
      const { userId } = await authenticate(request);
      response.json(await updateProfile(context, userId, parse(profileUpdateSchema, request.body)));
    })
    .post('/profile/share-id', async (request, response) => {
      const { userId } = await authenticate(request);
      await spend(context, 'newIdsPerAccount', { userId });
      response.json(await changeShareId(db, userId));
    })
    .get('/profiles/:shareId', async (request, response) => {
      const { userId } = await authenticate(request);
      const asker = { userId, address: addressOf(request) };
      const profile = await lookUpShareId(context, asker, request.params.shareId, (shareId) =>
        findProfile(db, userId, shareId),
      );
      response.json(asPublic(profile));
    });
}
