import { expect, test } from 'vitest';
import { findShopIdAt } from '../../domain/checkIns';

const parseLocalTime = (text: string) => new Date(`2027-01-${text}`).getTime();

const CHECK_INS = [
  { time: parseLocalTime('07T19:00'), shopId: 'first' },
  { time: parseLocalTime('07T22:00'), shopId: 'second' },
  { time: parseLocalTime('08T02:00') },
  { time: parseLocalTime('08T20:00'), shopId: 'next night' },
];

test.each([
  ['07T12:00', undefined],
  ['07T18:45', 'first'],
  ['07T21:59', 'first'],
  ['08T01:30', 'second'],
  ['08T02:30', undefined],
  ['08T23:00', 'next night'],
  ['09T05:00', undefined],
])('someone who added me at %s was met at: %s', (time, expected) => {
  expect(findShopIdAt(CHECK_INS, parseLocalTime(time))).toBe(expected);
});
