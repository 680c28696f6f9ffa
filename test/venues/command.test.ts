import { execFile } from 'node:child_process';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestDatabase, type TestDatabase } from '../support/database';
import { SHIFT_JIS_CSV, node, overpass, scratchFiles } from '../support/venueFiles';

const files = scratchFiles();
let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase({ migrated: false });
});
afterAll(async () => {
  files.remove();
  await database.drop();
});

function run(...args: string[]) {
  const env = { ...process.env, DATABASE_URL: database.url };
  return new Promise<{ status: unknown; stdout: string; stderr: string }>((resolve) =>
    execFile(
      'npm',
      ['run', '-s', 'venues:import', '--', ...args],
      { env },
      (error, stdout, stderr) => resolve({ status: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

test('an operator fills an empty database, and is told how to mend a bad file', async () => {
  const list = files.write('list.csv', SHIFT_JIS_CSV);
  const first = await run(list, files.write('map.json', overpass(node(1, '月'), node(2, ''))));
  expect(first.status).toBe(1);
  expect(first.stderr).toMatch(/list\.csv, line 1: .*not UTF-8.*--encoding shift_jis/);
  expect(first.stderr).toContain('map.json: reading');
  expect(first.stdout).toMatch(
    /Imported 1 of 2 files\s+added 1, updated 0, removed 0, skipped 1\s+unnamed: 1\s+$/,
  );

  const second = await run('--encoding', 'shift_jis', list, '--remove', '1', '--list');
  expect(second.status).toBe(0);
  expect(second.stdout).toMatch(/added 1.*Removed source 1 \(map\.json\).*source 2 \(list\.csv\)/s);
});
