import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { ageOn, daysUntilBirthday, nextBirthday, upcomingBirthdays } from '../../domain/birthdays';
import { shiftDay } from '../../domain/day';

afterEach(() => vi.unstubAllEnvs());

const leapling = { month: 2, day: 29, year: 1992 };

// Santiago's clocks skip a midnight each September.
describe.each(['Asia/Tokyo', 'America/Los_Angeles', 'America/Santiago'])('in %s', (zone) => {
  test.each([
    [leapling, '2027-01-07', '2027-02-28', 52],
    [leapling, '2027-02-28', '2027-02-28', 0],
    [leapling, '2027-03-01', '2028-02-29', 365],
    [leapling, '2028-02-28', '2028-02-29', 1],
    [{ month: 1, day: 1 }, '2027-12-31', '2028-01-01', 1],
    [{ month: 12, day: 31 }, '2027-12-31', '2027-12-31', 0],
    [{ month: 9, day: 5 }, '2027-09-04', '2027-09-05', 1],
  ])('%j, seen from %s, next falls on %s', (birthday, today, next, days) => {
    vi.stubEnv('TZ', zone);
    expect(nextBirthday(birthday, today)).toBe(next);
    expect(daysUntilBirthday(birthday, today)).toBe(days);
  });
});

test('an age goes up on the day that the birthday is kept', () => {
  expect(ageOn(leapling, '2027-02-27')).toBe(34);
  expect(ageOn(leapling, '2027-02-28')).toBe(35);
  expect(ageOn(leapling, '2028-02-28')).toBe(35);
  expect(ageOn(leapling, '1990-01-01')).toBeUndefined();
  expect(ageOn({ month: 2, day: 29 }, '2027-02-28')).toBeUndefined();
});

test('upcoming birthdays run across New Year, the soonest first', () => {
  const later = { birthday: { month: 1, day: 3, year: 1990 } };
  const today = { birthday: { month: 12, day: 27 } };
  const outside = [{}, { birthday: { month: 1, day: 4 } }, { birthday: { month: 12, day: 26 } }];

  expect(upcomingBirthdays([later, ...outside, today], '2027-12-27', 7)).toEqual([
    { person: today, day: '2027-12-27', inDays: 0, turns: undefined },
    { person: later, day: '2028-01-03', inDays: 7, turns: 38 },
  ]);
});

test('the list and one friend’s page agree on when a birthday is', () => {
  fc.assert(
    fc.property(fc.nat(365), fc.nat(1500), (born, offset) => {
      const [, month, day] = shiftDay('2000-01-01', born).split('-').map(Number);
      const birthday = { month, day };
      const today = shiftDay('2027-01-01', offset);

      expect(upcomingBirthdays([{ birthday }], today, 365)[0]).toMatchObject({
        day: nextBirthday(birthday, today),
        inDays: daysUntilBirthday(birthday, today),
      });
    }),
    { seed: 1, numRuns: 200 },
  );
});
