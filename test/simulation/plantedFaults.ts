import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// Breaks a copy of the code on purpose, one way at a time, to show that the simulation notices.

const HISTORIES = '1000';

const FAULTS = [
  {
    name: 'the older edit wins',
    file: 'domain/reconcile.ts',
    right: 'ours.stamp > theirs.stamp',
    wrong: 'ours.stamp < theirs.stamp',
  },
  {
    name: 'whole records win, not fields',
    file: 'domain/reconcile.ts',
    right: 'const theirs = fieldOf(b, field);',
    wrong:
      'const theirs = fieldOf(b, field); if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? ours : theirs;',
  },
  {
    name: 'stamps trust the phone’s clock',
    file: 'domain/reconcile.ts',
    right: 'Math.max(now, Math.max(...replaced) + 1)',
    wrong: 'now',
  },
  {
    name: 'an edit clears a deletion',
    file: 'src/store/records.ts',
    right: '? changedFields(before, values)',
    wrong: '? { ...changedFields(before, values), deletedAt: undefined }',
  },
  {
    name: 'an edit made during a push is marked sent',
    file: 'src/store/ledger.ts',
    right: 'sameValue(known, entry.record)',
    wrong: 'true',
  },
  {
    name: 'the cursor is stored before the records',
    file: 'src/store/recordSync.ts',
    right: 'const pulled: Changes = reply.changes;',
    wrong:
      'const pulled: Changes = reply.changes; await progress.update(() => ({ cursor: reply.cursor }));',
  },
  {
    name: 'opposite merges leave no survivor',
    file: 'domain/alive.ts',
    right: 'const alive = whole.length > 0;',
    wrong: 'const alive = false;',
  },
  {
    name: 'an edit that a merge missed stays on the source',
    file: 'src/store/recordSync.ts',
    right: 'if (!more) await notebook.change(nextLateEdits);',
    wrong: '',
  },
  {
    name: 'encounters don’t follow a merge',
    file: 'domain/book/tables.ts',
    right: 'encountersOf: (id) => withMerged(encounters, id)',
    wrong: 'encountersOf: (id) => encounters.get(id) ?? []',
  },
  {
    name: 'hidden memos don’t follow a merge',
    file: 'src/store/hiddenMemos.ts',
    right: '.sourcesOf(recordId)',
    wrong: ".sourcesOf('')",
  },
  {
    name: 'a hidden memo is copied into the memo',
    file: 'src/store/hiddenMemos.ts',
    right: 'const text = cleanText(typed);',
    wrong:
      "const text = cleanText(typed); notebook.change((book) => book.person(recordId) ? [{ kind: 'friends', id: recordId, patch: { memo: text } }] : []).catch(() => {});",
  },
  {
    name: 'a stale phone publishes a hidden field',
    file: 'domain/myProfile.ts',
    right: 'showsHere(trait) : server.visibleFields.includes(trait)',
    wrong: 'showsHere(trait) : showsHere(trait) || server.visibleFields.includes(trait)',
  },
];

const copy = mkdtempSync(join(tmpdir(), 'najimi-faults-'));
for (const path of ['domain', 'src', 'server', 'dev', 'test', 'package.json', 'tsconfig.json']) {
  cpSync(path, join(copy, path), { recursive: true });
}
symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));

try {
  for (const { name, file, right, wrong } of FAULTS) {
    const source = readFileSync(file, 'utf8');
    if (!source.includes(right)) throw new Error(`${file} no longer holds: ${right}`);
    writeFileSync(join(copy, file), source.replace(right, wrong));
    const soak = ['--import', 'tsx', 'test/simulation/soak.ts', HISTORIES, '--no-shrink'];
    const { stderr } = spawnSync(process.execPath, soak, { cwd: copy, encoding: 'utf8' });
    writeFileSync(join(copy, file), source);

    const [, history, broken] =
      /failed after (\d+) tests[^]*?AssertionError.*?: (.*)/.exec(stderr) ?? [];
    console.log(
      history ? `Caught in history ${history}: ${name} (${broken})` : `MISSED: ${name}\n${stderr}`,
    );
    if (!history) process.exitCode = 1;
  }
} finally {
  rmSync(copy, { recursive: true });
}
