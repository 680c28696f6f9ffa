import { Router } from 'express';
import { venueQuerySchema } from '../../domain/wire/venue';
import type { Context } from '../context';
import { parse } from '../http/parse';
import { listCredits } from './credits';
import { searchVenues } from './search';

export function venuesRouter({ db, authenticate }: Context): Router {
  return Router()
    .get('/venues', async (request, response) => {
      await authenticate(request);
      response.json(await searchVenues(db, parse(venueQuerySchema, request.query)));
    })
    .get('/venues/credits', async (request, response) => {
      await authenticate(request);
      response.json(await listCredits(db));
    });
}
