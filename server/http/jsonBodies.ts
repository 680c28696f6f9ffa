import express, { type RequestHandler } from 'express';
import type { Limits } from '../limits/limits';
import { HttpError } from './errors';

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}

/** Reads JSON bodies within the limits on size and nesting. */
export function jsonBodies({ bodyBytes, syncBodyBytes, nesting }: Limits): RequestHandler[] {
  const small = express.json({ limit: bodyBytes });
  const large = express.json({ limit: syncBodyBytes });
  return [
    (request, response, next) =>
      (request.path === '/sync' ? large : small)(request, response, next),
    (request, _response, next) => {
      if (nestsDeeperThan(nesting, request.body)) {
        throw new HttpError(400, 'too_deep', `The body nests more than ${nesting} levels deep.`);
      }
      next();
    },
  ];
}
