import { expect, test } from 'vitest';
import { simulate } from './simulate';

test(
  'three phones under every fault lose nothing and leak nothing',
  { timeout: 300_000 },
  async () => {
    let played = 0;
    await simulate({ count: 40, seed: 1, shrink: false, onHistory: () => void played++ });
    expect(played).toBe(40);
  },
);
