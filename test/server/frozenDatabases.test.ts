import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { migrateDatabase } from '../../server/db/migrate';
import { createTestDatabase } from '../support/database';
import { startTestServer } from '../support/server';

// Each folder holds a released version's database (`pg_dump --inserts`) and what that version
// answered from it. A release that changes the stored format adds a folder, and edits none.
const FIXTURES = path.join(__dirname, 'fixtures');

test.each(readdirSync(FIXTURES))(
  'the frozen %s opens whole, with its sessions and cursors',
  async (folder) => {
    const read = (file: string) => readFileSync(path.join(FIXTURES, folder, file), 'utf8');
    const database = await createTestDatabase({ migrated: false });
    const server = await startTestServer({}, database);
    onTestFinished(server.close);

    // A dump changes its connection's settings, so that connection is not used again.
    const loader = await database.db.$client.connect();
    await loader.query(read('dump.sql')).finally(() => loader.release(true));
    await migrateDatabase(database.db);

    const { frozenAt, calls } = JSON.parse(read('calls.json'));
    server.clock.advance({ seconds: (Date.parse(frozenAt) - server.clock.now()) / 1000 });
    expect(calls).not.toHaveLength(0);
    for (const { method, path: route, reply, ...request } of calls) {
      expect(await server.request(method, route, request), `${method} ${route}`).toMatchObject(
        reply,
      );
    }
  },
);
