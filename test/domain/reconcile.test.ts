import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkRecord } from '../../domain/checkRecord';
import { isPurged, purge } from '../../domain/purge';
import { edit, reconcile } from '../../domain/reconcile';
import type { Friend } from '../../domain/records';

const START = Date.parse('2027-01-07T12:00:00Z');
const base = checkRecord('friends', {
  id: '00000000-0000-4000-8000-000000000001',
  nickname: 'がく',
  memo: '登山の話',
  updatedAt: '2027-01-07T21:00:00+09:00',
}).record!;
const join = (a: Friend, b: Friend) => reconcile('friends', a, b);

// Few values and few instants, so that ties are common.
const patches = fc.record(
  {
    nickname: fc.constantFrom('がく', '岳'),
    drinks: fc.subarray(['ビール', '焼酎']),
    birthday: fc.constantFrom(undefined, { month: 2, day: 29 }, { day: 1, month: 3 }),
    deletedAt: fc.constantFrom(undefined, '2027-01-08T00:00:00.000Z'),
  },
  { requiredKeys: [] },
);
const versions = fc
  .array(fc.tuple(patches, fc.integer({ min: -2, max: 4 })), { maxLength: 3 })
  .map((edits) =>
    edits.reduce((friend, [patch, at]) => edit('friends', friend, patch, START + at), base),
  );

test('versions give the same record in any order and grouping, however often they arrive', () => {
  fc.assert(
    fc.property(versions, versions, versions, (a, b, c) => {
      expect(join(a, b)).toEqual(join(b, a));
      expect(join(join(a, b), c)).toEqual(join(a, join(b, c)));
      expect(join(a, a)).toEqual(a);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('edits to different fields both survive, and the newest wins the same field', () => {
  const earlier = edit('friends', base, { nickname: '岳', memo: '先' }, START + 1000);
  const later = edit('friends', base, { memo: '後' }, START + 2000);
  expect(join(later, earlier)).toMatchObject({ nickname: '岳', memo: '後' });
});

test('an edit beats what it replaced even on a phone whose clock is a year behind', () => {
  expect(join(base, edit('friends', base, { memo: '' }, START - 365 * 86_400_000)).memo).toBe('');
});

test('a purge leaves no words, and a late restore brings them all back', () => {
  const deleted = edit('friends', base, { deletedAt: '2027-01-08T00:00:00.000Z' }, START + 1);
  const purged = purge('friends', deleted);
  expect(JSON.stringify(purged)).not.toMatch(/がく|登山/);
  expect(checkRecord('friends', purged).record).toEqual(purged);

  const restored = join(purged, edit('friends', deleted, { deletedAt: undefined }, START + 2));
  expect(restored).toMatchObject({ nickname: 'がく', memo: '登山の話' });
  expect([restored.deletedAt, isPurged(restored)]).toEqual([undefined, false]);
});
