import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { packages } from '../../package-lock.json';
import { EXPO_CLI, EXPO_ENV } from '../../dev/server/expoCli';

const PLATFORMS = ['ios', 'android'];

// Compiling to bytecode proves that Hermes accepts all syntax and every regular expression literal.
// Its compiler isn't published for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const output = mkdtempSync(path.join(tmpdir(), 'najimi-export-'));
const readJson = (file) => JSON.parse(readFileSync(path.join(output, file), 'utf8'));

function exportBundles(API_URL) {
  return promisify(execFile)(
    process.execPath,
    [
      ...[EXPO_CLI, 'export', '--source-maps', '--output-dir', output],
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ],
    {
      env: {
        ...process.env,
        ...EXPO_ENV,
        EXPO_NO_DOTENV: '1',
        API_URL,
      },
    },
  );
}

describe('the release bundles', () => {
  before(() => exportBundles('https://api.example.com'));
  after(() => rmSync(output, { recursive: true, force: true }));

  for (const platform of PLATFORMS) {
    test(`for ${platform} hold the app, and nothing from the server or the tooling`, () => {
      const { bundle } = readJson('metadata.json').fileMetadata[platform];
      const { sources } = readJson(`${bundle}.map`);
      const forbidden = [
        ...['dev', 'server', 'test', 'bench', 'plugins'],
        ...Object.keys(packages).filter((folder) => packages[folder].dev),
      ];

      assert.ok(sources.includes('/App.tsx'));
      assert.ok(sources.includes('/src/device/expo/notifier.ts'));
      assert.deepEqual(
        sources.filter((source) => forbidden.some((folder) => source.startsWith(`/${folder}/`))),
        [],
      );
    });
  }

  test('aren’t made without an HTTPS address for the API', async () => {
    await assert.rejects(exportBundles('http://api.example.com'), /needs API_URL to be an HTTPS/);
  });
});
