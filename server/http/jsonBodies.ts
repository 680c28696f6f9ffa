import express, { type RequestHandler } from 'express';
import type { Limits } from '../limits/limits';
import { HttpError } from './errors';

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}

/** Leaves a JSON body in `request.body` as text, for `decodeJson`. */
export function receiveJson(maxBytes: number): RequestHandler {
  return express.text({ type: 'json', limit: maxBytes });
}

export function decodeJson(text: string | undefined, { nesting }: Limits): unknown {
  if (!text) return undefined;
  let body: unknown;
  try {
    body = JSON.parse(text);
  } catch {
    throw new HttpError(400, 'invalid_json', 'The request body is not valid JSON.');
  }
  if (nestsDeeperThan(nesting, body)) {
    throw new HttpError(400, 'too_deep', `The body nests more than ${nesting} levels deep.`);
  }
  return body;
}

/** Reads small JSON bodies, for every route that is mounted after it. */
export function jsonBodies(limits: Limits): RequestHandler[] {
  return [
    receiveJson(limits.bodyBytes),
    (request, _response, next) => {
      request.body = decodeJson(request.body, limits);
      next();
    },
  ];
}
