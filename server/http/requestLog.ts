import type { RequestHandler } from 'express';
import type { Log } from '../log';

/** Names the route's pattern, never the URL, which may hold an ID, search text or a position. */
export function requestLog(log: Log): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const route: unknown = request.route?.path;
      const ms = Math.round(performance.now() - start);
      log.info({ method: request.method, route, status: response.statusCode, ms }, 'request');
    });
    next();
  };
}
