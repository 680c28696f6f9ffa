import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { connectOverHttp } from '../../src/api';

const ROOT = path.join(__dirname, '../..');
const NODE = [process.execPath, '--import', 'tsx', 'server/main.ts'];

/** The production entry in a process of its own, which ends with the test. */
export function spawnServer(settings: Record<string, string>, [command, ...args] = NODE) {
  const child = spawn(command!, args, { cwd: ROOT, env: { PATH: process.env.PATH, ...settings } });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  onTestFinished(async () => {
    child.kill();
    await exitCode;
  });

  const printed = (pattern: RegExp) =>
    vi.waitUntil(() => pattern.exec(output), { timeout: 50_000 });

  return {
    exitCode,
    printed,
    output: () => output,
    kill: (signal: NodeJS.Signals) => child.kill(signal),
    async ready() {
      const [, port] = await printed(/"port":(\d+)/);
      const url = `http://127.0.0.1:${port}`;
      return { url, connect: connectOverHttp({ baseURL: url, proxy: false }) };
    },
  };
}

export function settingsFor({ database, inbox }: Record<'database' | 'inbox', { url: string }>) {
  return {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'najimi@example.com',
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: '0',
  };
}
