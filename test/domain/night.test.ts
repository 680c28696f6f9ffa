import { expect, test } from 'vitest';
import { endOfNight, nightOf } from '../../domain/night';

const at = (local: string) => new Date(local).getTime();

test.each([
  ['2027-01-07T19:00', '2027-01-07'],
  ['2027-01-08T01:30', '2027-01-07'],
  ['2027-01-08T04:59', '2027-01-07'],
  ['2027-01-08T05:00', '2027-01-08'],
  ['2027-01-01T00:00', '2026-12-31'],
])('%s is in the night of %s', (time, night) => {
  expect(nightOf(at(time))).toBe(night);
});

test('a night ends at 05:00 the next morning', () => {
  expect(endOfNight('2027-02-28')).toBe(at('2027-03-01T05:00'));
});
