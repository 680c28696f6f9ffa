import { Router } from 'express';
import { PRIVACY_NOTICE } from '../domain/privacyNotice';
import { sendArticle } from './http/articlePage';

export function privacyRouter(): Router {
  return Router().get('/privacy', (request, response) => {
    sendArticle(request, response, PRIVACY_NOTICE);
  });
}
