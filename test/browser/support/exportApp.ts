import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { EXPO_CLI, EXPO_ENV } from '../../../dev/server/expoCli';

const ROOT = path.join(__dirname, '../../..');
const SOURCES = ['App.tsx', 'assets', 'dev', 'domain', 'src', 'package-lock.json'];

export const APP_BUILD = path.join(ROOT, 'dist/e2e');

function filesUnder(source: string): string[] {
  if (statSync(source).isFile()) return [source];
  return readdirSync(source)
    .filter((name) => !name.startsWith('.'))
    .flatMap((name) => filesUnder(path.join(source, name)));
}

/** Exports the dev entry as a production web build, unless the last one is of the same sources. */
export default function exportApp(): void {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesUnder(path.join(ROOT, source)))) {
    hash.update(file).update(readFileSync(file));
  }
  const stamp = path.join(APP_BUILD, `.sources-${hash.digest('hex')}`);
  if (existsSync(stamp)) return;

  console.log('Exporting the app for the browser…');
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [EXPO_CLI, 'export', '--platform', 'web', '--source-maps', '--output-dir', APP_BUILD, 'dev'],
    { cwd: ROOT, env: { ...process.env, ...EXPO_ENV }, encoding: 'utf8' },
  );
  if (status !== 0) throw new Error(`The export failed.\n${stdout}${stderr}`);
  writeFileSync(stamp, '');
}
