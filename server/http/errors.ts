import { millisecondsInSecond } from 'date-fns/constants';

/** Throw one from a route to answer `{error: {code, message}}`. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.status = status;
    this.code = code;
  }
}

export class RateLimited extends HttpError {
  readonly retryAfterSeconds: number;

  constructor(waitMs: number) {
    const seconds = Math.ceil(waitMs / millisecondsInSecond);
    super(429, 'rate_limited', `Too many requests. Try again in ${seconds} seconds.`);
    this.retryAfterSeconds = seconds;
  }
}

/** The only 401: the app answers it by returning to Sign-in. */
export function noSession(): HttpError {
  return new HttpError(401, 'unauthorized', 'Sign in to continue.');
}

export function notFound(message: string): HttpError {
  return new HttpError(404, 'not_found', message);
}
