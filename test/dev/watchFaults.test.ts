import { EventEmitter } from 'node:events';
import { expect, test } from 'vitest';
import { watchFaults } from '../browser/support/watch';

const API = 'http://127.0.0.1:3000';
const APP = 'http://127.0.0.1:8081';

const request = (url: string) => ({ url: () => url });
const logged = (type: string, text: string, url: string) => ({
  type: () => type,
  text: () => text,
  location: () => ({ url }),
});

test.each([
  ['an uncaught error', 1, 'weberror', { error: () => new Error('Oops') }],
  ['a console error', 1, 'console', logged('error', 'Oops', APP)],
  ['a missing file', 1, 'console', logged('error', 'Failed to load resource', `${APP}/font.ttf`)],
  ['a request off loopback', 1, 'request', request('https://cdn.example.com/decoder.wasm')],
  ['a request to the API', 0, 'request', request(`${API}/sync`)],
  ['a refused API call', 0, 'console', logged('error', 'Failed to load resource', `${API}/sync`)],
])('in a browser test, %s counts as %i faults', (_, count, event, payload) => {
  const context = new EventEmitter();
  const faults = watchFaults(context, API);
  context.emit(event, payload);
  expect(faults).toHaveLength(count);
});
