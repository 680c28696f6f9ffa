import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

const GRACE_MS = 10_000;
const IDLE_CHECK_MS = 50;
/** Longer than a proxy's usual minute, so that the proxy is the one to close an idle connection. */
const KEEP_ALIVE_MS = 65_000;

export interface Listening {
  server: Server;
  port: number;
  /** Takes no new requests, and gives those under way a while to finish. */
  close(): Promise<void>;
}

export async function listen(
  host: string,
  port: number,
  app?: RequestListener,
): Promise<Listening> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app).listen(port, host);
  await once(server, 'listening');
  return {
    server,
    port: (server.address() as AddressInfo).port,
    async close() {
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(idleCheck);
      clearTimeout(deadline);
    },
  };
}
