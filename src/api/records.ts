import { syncReplySchema, type SyncReply, type SyncRequest } from '../../domain/wire/sync';
import type { Client } from './client';

export interface RecordsApi {
  sync(request: SyncRequest): Promise<SyncReply>;
}

export function recordsApi({ ask }: Client): RecordsApi {
  return { sync: (data) => ask(syncReplySchema, { method: 'POST', url: '/sync', data }) };
}
