import { nextLateEdits } from '../../domain/lateEdits';
import { KINDS, addChange, type Changes, type Kind } from '../../domain/records';
import { PUSH_PAGE, type SyncReply } from '../../domain/wire/sync';
import type { Clock } from '../device/clock';
import type { Ledgers, Notebook } from './notebook';
import type { Online } from './online';
import type { SyncProgress } from './syncProgress';

interface Needs {
  notebook: Notebook;
  progress: SyncProgress;
  online: Online;
  clock: Clock;
}

function nextPush(ledgers: Ledgers, skippedIds: ReadonlySet<string>): Changes {
  const changes: Changes = {};
  let records = 0;
  let characters = 0;
  for (const kind of KINDS) {
    for (const { record } of ledgers[kind].unsent.values()) {
      if (skippedIds.has(record.id)) continue;
      addChange(changes, kind, record);
      characters += JSON.stringify(record).length;
      if (++records >= PUSH_PAGE.records || characters >= PUSH_PAGE.characters) return changes;
    }
  }
  return changes;
}

/** Pushes and pulls, page by page, until phone and server are level. */
export async function syncRecords({ notebook, progress, online, clock }: Needs): Promise<void> {
  // A refused record is tried once in each sync, and holds up nothing else.
  const refusedIds = new Set<string>();

  async function store(
    ledgers: Ledgers,
    pushed: Changes,
    reply: SyncReply,
    clockOffset: number,
  ): Promise<void> {
    const pulled: Changes = reply.changes;
    const receive = <K extends Kind>(kind: K): Promise<void> =>
      ledgers[kind].receive(pulled[kind] ?? []);
    const settle = <K extends Kind>(kind: K): Promise<void> =>
      ledgers[kind].settle(pushed[kind] ?? [], pulled[kind] ?? [], reply.rejected);

    // The app may be killed between any two writes. Records go before the cursor, which must not
    // skip them; the cursor goes before the "sent" marks, since only it can reveal a restored server.
    for (const kind of KINDS) await (reply.reset ? ledgers[kind].resendAll() : receive(kind));
    const level = !reply.reset && !reply.more;
    await progress.update(() => ({
      cursor: reply.reset ? null : reply.cursor,
      clockOffset,
      serverTime: Date.parse(reply.serverTime),
      ...(level && { syncedAt: clock.now() }),
    }));
    if (!reply.reset) for (const kind of KINDS) await settle(kind);
  }

  for (let more = true; ;) {
    const changes = await notebook.exclusively((ledgers) => nextPush(ledgers, refusedIds));
    if (!more && Object.keys(changes).length === 0) return;

    const askedAt = clock.now();
    const reply = await online((api) =>
      api.records.sync({ cursor: progress.getState().cursor, changes }),
    );
    const clockOffset = correctOffset(
      progress.getState().clockOffset,
      Date.parse(reply.serverTime),
      askedAt,
      clock.now(),
    );
    await notebook.exclusively((ledgers) => store(ledgers, changes, reply, clockOffset));
    reply.rejected.forEach(({ id }) => refusedIds.add(id));
    more = reply.more || reply.reset;
    if (!more) await notebook.change(nextLateEdits);
  }
}

/**
 * The server read its clock some time between request and reply. The offset moves no further than
 * that proves, so a reply that waited while the app slept doesn't set the phone back.
 */
function correctOffset(
  offset: number,
  serverTime: number,
  askedAt: number,
  answeredAt: number,
): number {
  return Math.min(Math.max(offset, serverTime - answeredAt), serverTime - askedAt);
}
