import { Router } from 'express';
import { sharedShopSchema } from '../../domain/wire/shopShare';
import type { Context } from '../context';
import { parse } from '../http/parse';
import { addressOf, spend } from '../limits/rates';
import { lookUpShareId } from '../shareIds/lookUp';
import { findSharedShop, shareShop } from './shopShares';

export function shopSharesRouter(context: Context): Router {
  const { authenticate } = context;
  return Router()
    .post('/shop-shares', async (request, response) => {
      const { userId } = await authenticate(request);
      const shop = parse(sharedShopSchema, request.body);
      await spend(context, 'newIdsPerAccount', { userId });
      response.json(await shareShop(context, userId, shop));
    })
    .get('/shop-shares/:shareId', async (request, response) => {
      const { userId } = await authenticate(request);
      const asker = { userId, address: addressOf(request) };
      const shop = await lookUpShareId(context, asker, request.params.shareId, (shareId) =>
        findSharedShop(context, shareId),
      );
      response.json(shop);
    });
}
