import { KINDS, type Changes } from '../../domain/records';
import { PUSH_PAGE } from '../../domain/wire/sync';
import type { Api } from '../../src/api';

/** Puts records into an account as another phone would. Throws if the server refuses one. */
export async function upload(api: Pick<Api, 'records'>, records: Changes): Promise<void> {
  let cursor: string | null = null;
  for (const kind of KINDS) {
    const list = records[kind] ?? [];
    for (let start = 0; start < list.length; start += PUSH_PAGE.records) {
      const changes = { [kind]: list.slice(start, start + PUSH_PAGE.records) };
      const reply = await api.records.sync({ cursor, changes });
      const [refused] = reply.rejected;
      if (refused) throw new Error(`The server refused one of the ${kind}: ${refused.message}`);
      cursor = reply.cursor;
    }
  }
}
