import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { Position } from '../../domain/geo';
import { systemClock } from '../../src/device/clock';
import type { Locator } from '../../src/device/locator';
import { MISSING_FIX_MS, locate, type Fix } from '../../src/store/locate';

const STREET = { lat: 35, lng: 139 };
const COUNTER = { lat: 35.0001, lng: 139 };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const fixAfter = (ms: number) => () =>
  new Promise<Position>((resolve) => setTimeout(resolve, ms, COUNTER));
const failing = () => Promise.reject(new Error('Location is off'));

async function run(phone: Partial<Locator>) {
  const locator: Locator = {
    requestAccess: async () => 'precise',
    recent: async () => undefined,
    current: fixAfter(100),
    ...phone,
  };
  const steps: Fix[] = [];
  const locating = locate({ locator, clock: systemClock }, (step) => steps.push(step));
  await vi.runAllTimersAsync();
  return { steps, statuses: steps.map(({ status }) => status), result: await locating };
}

test('a recent fix shows at once, and a fresh one replaces it', async () => {
  const { steps, result } = await run({ recent: async () => STREET });
  expect(steps.map(({ position }) => position)).toEqual([STREET, COUNTER]);
  expect(result.position).toEqual(COUNTER);
});

test.each([
  ['never comes', () => new Promise<Position>(() => undefined)],
  ['fails', failing],
])('the fix from the street holds when a fresh one %s', async (_, current) => {
  const { statuses, result } = await run({ recent: async () => STREET, current });
  expect(new Set(statuses)).toEqual(new Set(['found']));
  expect(result.position).toEqual(STREET);
});

test('a fix is called slow, then missing, and is still taken when it comes', async () => {
  const { statuses, result } = await run({ current: fixAfter(MISSING_FIX_MS + 1) });
  expect(statuses).toEqual(['locating', 'slow', 'missing', 'found']);
  expect(result).toEqual({ status: 'missing' });
});

test('an approximate fix never passes for a position', async () => {
  const { steps } = await run({ requestAccess: async () => 'approximate' });
  expect(steps).toEqual([{ status: 'approximate' }, { status: 'approximate', roughly: COUNTER }]);
});

test('a permission request that fails can be tried again', async () => {
  expect((await run({ requestAccess: failing })).statuses).toEqual(['missing']);
});
