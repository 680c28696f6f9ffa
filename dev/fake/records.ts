import { addChange, byKind, type Changes } from '../../domain/records';
import { checkPush, combinePush, recordKey } from '../../domain/serving/push';
import { resetReply } from '../../domain/serving/reset';
import type { SyncReply, SyncRequest } from '../../domain/wire/sync';
import type { RecordsApi } from '../../src/api/records';
import type { Calls } from './calls';
import type { Account, Memory } from './memory';

function sync(me: Account, request: SyncRequest, now: number): SyncReply {
  // The profile's id is new after a reload, so the phone is told to send everything again.
  const [issuer, position] = request.cursor?.split('.') ?? [me.profile.id, 0];
  if (issuer !== me.profile.id) return resetReply(now);

  const { offered, rejected } = checkPush(request.changes);
  const { changed, winners } = combinePush(offered, me.records);
  for (const { kind, record } of changed) {
    me.records.set(recordKey(kind, record.id), { kind, record, version: ++me.version });
  }

  const changes: Changes = byKind(() => []);
  for (const stored of me.records.values()) {
    if (stored.version > Number(position) || winners.includes(stored))
      addChange(changes, stored.kind, stored.record);
  }
  const cursor = `${me.profile.id}.${me.version}`;
  return {
    cursor,
    changes,
    more: false,
    reset: false,
    rejected,
    serverTime: new Date(now).toISOString(),
  };
}

export function fakeRecords({ now }: Memory, { asUser }: Calls): RecordsApi {
  return { sync: (request) => asUser((me) => sync(me, request, now())) };
}
