import type { BrowserContext, Request } from '@playwright/test';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]', ''];

/** Collects page errors, console errors and requests that would leave this machine. */
export function watchFaults(context: BrowserContext, apiUrl: string): string[] {
  const faults: string[] = [];
  context.on('weberror', (error) => faults.push(`Page error: ${error.error().stack}`));
  context.on('request', (request) => {
    const url = request.url();
    if (!LOOPBACK.includes(new URL(url).hostname)) faults.push(`Request off loopback: ${url}`);
  });
  context.on('console', (message) => {
    const { url } = message.location();
    // Chromium itself logs every call that is refused or offline, however well the app takes it.
    const failedCall = url.startsWith(apiUrl) && message.text().startsWith('Failed to load');
    if (message.type() === 'error' && !failedCall) {
      faults.push(`Console error: ${message.text()} (${url})`);
    }
  });
  return faults;
}

export interface Call {
  method: string;
  /** With the query, decoded. */
  path: string;
  sent: string;
  /** Absent if no answer came. */
  status?: number;
  received: string;
}

/** Records every call to the API. The returned function gives those made so far, in order. */
export function watchTraffic(context: BrowserContext, apiUrl: string): () => Promise<Call[]> {
  const calls = new Map<Request, Call>();
  const bodies: Promise<unknown>[] = [];
  context.on('request', (request) => {
    if (!request.url().startsWith(apiUrl)) return;
    calls.set(request, {
      method: request.method(),
      path: decodeURIComponent(request.url().slice(apiUrl.length)),
      sent: request.postData() ?? '',
      received: '',
    });
  });
  context.on('response', (response) => {
    const call = calls.get(response.request());
    if (!call) return;
    call.status = response.status();
    // A redirect has no body, and a relaunch may cut one short.
    bodies.push(response.text().then((text) => (call.received = text), String));
  });
  return () => Promise.all(bodies).then(() => [...calls.values()]);
}
