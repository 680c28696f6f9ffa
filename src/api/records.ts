import { syncReplySchema, type SyncReply, type SyncRequest } from '../../domain/wire/sync';
import type { Client } from './client';

/** Time for a full page each way at 128 kbit/s, which is what a throttled data plan gives. */
const PATIENT_MS = 180_000;

export interface RecordsApi {
  sync(request: SyncRequest): Promise<SyncReply>;
}

export function recordsApi({ ask }: Client): RecordsApi {
  // A first try gives up early, as the line may be dead. But a page that ran out of time would do so
  // for ever, so the tries after it are patient until nothing is left to send or fetch.
  let behind = false;
  return {
    async sync(data) {
      const patient = behind;
      behind = true;
      const reply = await ask(syncReplySchema, {
        method: 'POST',
        url: '/sync',
        data,
        ...(patient && { timeout: PATIENT_MS }),
      });
      behind = reply.more || (patient && Object.keys(data.changes).length > 0);
      return reply;
    },
  };
}
