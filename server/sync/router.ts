import { promisify } from 'node:util';
import { Router } from 'express';
import { KINDS } from '../../domain/records';
import { resetReply } from '../../domain/serving/reset';
import { syncEnvelopeSchema, type SyncReply } from '../../domain/wire/sync';
import type { Context } from '../context';
import { compressReply } from '../http/compressReply';
import { HttpError } from '../http/errors';
import { decodeJson, receiveJson } from '../http/jsonBodies';
import { parse } from '../http/parse';
import { formatCursor, recogniseCursor } from './cursor';
import { createPull, emptyPage, type Page } from './pull';
import { push } from './push';

function replyJson(lists: Page['lists'], rest: Omit<SyncReply, 'changes'>): string {
  const changes = KINDS.map((kind) => `"${kind}":[${lists[kind].join()}]`).join();
  return `{"changes":{${changes}},${JSON.stringify(rest).slice(1)}`;
}

export function syncRouter(context: Context): Router {
  const { db, clock, limits, authenticate } = context;
  const pull = createPull(context);

  return Router().post('/sync', receiveJson(limits.syncBodyBytes), async (request, response) => {
    const session = await authenticate(request);
    const body = decodeJson(request.body, limits);
    const { cursor: cursorText, changes } = parse(syncEnvelopeSchema, body);
    const count = KINDS.reduce((sum, kind) => sum + (changes[kind]?.length ?? 0), 0);
    if (count > limits.pushRecords) {
      throw new HttpError(413, 'too_large', `A push holds at most ${limits.pushRecords} records.`);
    }

    const cursor = await recogniseCursor(db, session, cursorText);
    if (!cursor) {
      response.json(resetReply(clock.now()));
      return;
    }

    const { rejected, winners } = await push(context, session.userId, changes);
    const isUpToDate = count === 0 && cursor.position === session.recordVersion;
    const page = isUpToDate ? emptyPage(cursor) : await pull(session.userId, cursor);
    // A winner beyond the cursor comes with the pull, now or on a later page.
    for (const { kind, record, version } of winners) {
      if (version <= cursor.position) page.lists[kind].unshift(JSON.stringify(record));
    }
    // Most replies are empty pages, for which the middleware is only overhead.
    if (!isUpToDate) await promisify(compressReply)(request, response);
    response.type('json').end(
      replyJson(page.lists, {
        cursor: formatCursor(page.cursor),
        more: page.cursor.position < page.cursor.newest,
        reset: false,
        rejected,
        serverTime: new Date(clock.now()).toISOString(),
      }),
    );
  });
}
