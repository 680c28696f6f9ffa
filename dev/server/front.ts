import cors from 'cors';
import express, { type Express } from 'express';
import type { EmailedCode } from '../app/setup';
import type { Inbox } from './inbox';

export const CODES_PATH = '/dev/codes';
const PREFLIGHT_SECONDS = 3600;

export function codesIn({ mails }: Inbox): EmailedCode[] {
  return mails.flatMap(({ to, code }) => (code ? { email: to, code } : [])).reverse();
}

/** The real API behind what only the dev entry needs: CORS for its pages, and the inbox's codes. */
export function devFront(api: Express, inbox: Inbox, appUrls: string[]): Express {
  return express()
    .use(cors({ origin: appUrls, maxAge: PREFLIGHT_SECONDS }))
    .get(CODES_PATH, (_request, response) => response.json(codesIn(inbox)))
    .use(api);
}
