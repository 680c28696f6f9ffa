import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { EXPO_CLI, EXPO_ENV } from './expoCli';
import { CODES_PATH } from './front';
import type { Network } from './network';

/** Serves the dev entry. With no `apiUrl`, that runs on the in-memory API. */
export function startMetro({ lan, host }: Network, port: number, apiUrl = ''): ChildProcess {
  const root = path.dirname(__dirname);
  const options = [lan ? '--lan' : '--localhost', '--port', String(port)];
  return spawn(process.execPath, [EXPO_CLI, 'start', root, ...options], {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...EXPO_ENV,
      ...(lan && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
      // Metro can't serve a split bundle whose files lie above the project root.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_DEV_API_URL: apiUrl,
      EXPO_PUBLIC_DEV_CODES_URL: apiUrl && apiUrl + CODES_PATH,
    },
  });
}
