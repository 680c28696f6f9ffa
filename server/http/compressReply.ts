import { constants } from 'node:zlib';
import compression from 'compression';
import type { RequestHandler } from 'express';

/** Replies aren't cached, and the fastest levels already save most of the bytes. */
export const compressReply: RequestHandler = compression({
  level: constants.Z_BEST_SPEED,
  chunkSize: 256 * 1024,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});
