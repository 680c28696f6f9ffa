import pino, { type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

interface LoggedError {
  type: string;
  code?: unknown;
  frames?: string;
  cause?: LoggedError;
}

/** Leaves out the message: those of the database and mail drivers quote what users sent. */
function withoutMessage(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack
      ?.replace(error.message, '')
      .match(/^ {4}at .*$/gm)
      ?.join('\n'),
    cause: error.cause ? withoutMessage(error.cause) : undefined,
  };
}

/** Log an error as `{ err }` with a message of your own, or pino falls back on the error's. */
export function createLog(destination?: DestinationStream): Log {
  return pino({ serializers: { err: withoutMessage } }, destination);
}

export const silentLog: Log = pino({ enabled: false });
