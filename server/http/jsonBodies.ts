import express, { Router } from 'express';
import type { Limits } from '../limits/limits';
import { HttpError } from './errors';

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}

/** Reads JSON bodies within the limits on size and nesting. */
export function jsonBodies({ bodyBytes, syncBodyBytes, nesting }: Limits): Router {
  return Router()
    .use('/sync', express.json({ limit: syncBodyBytes }))
    .use(express.json({ limit: bodyBytes }))
    .use((request, _response, next) => {
      if (nestsDeeperThan(nesting, request.body)) {
        throw new HttpError(
          400,
          'too_deep',
          `The body is nested more than ${nesting} levels deep.`,
        );
      }
      next();
    });
}
