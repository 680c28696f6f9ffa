import { afterEach, expect, test, vi } from 'vitest';
import { catalogues } from '../../src/i18n';

const en = catalogues.en.dates;
const ja = catalogues.ja.dates;

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Asia/Tokyo', -540],
  ['America/Los_Angeles', 480],
])('days and birthdays read the same in %s', (zone, offset) => {
  vi.stubEnv('TZ', zone);
  expect(new Date(2027, 0, 1).getTimezoneOffset()).toBe(offset);
  expect(en.day('2027-01-01')).toBe('Jan 1, 2027');
  expect(ja.dayWithWeekday('2027-01-01')).toBe('2027年1月1日（金）');
  expect(en.birthday({ month: 2, day: 29 })).toBe('Feb 29');
  expect(ja.birthday({ month: 12, day: 31, year: 1990 })).toBe('1990年12月31日');
});

test('only a day of another year shows its year', () => {
  expect(en.day('2027-01-04', '2027-01-07')).toBe('Jan 4');
  expect(en.day('2026-12-31', '2027-01-07')).toBe('Dec 31, 2026');
});

test.each([
  ['2027-01-07', 'Today', '今日'],
  ['2027-01-04', '3 d', '3日前'],
  ['2026-12-24', '2 wk', '2週間前'],
  ['2026-01-09', '11 mo', '11か月前'],
  ['2026-01-07', '1 yr', '1年前'],
])('on January 7, 2027, the age of %s is %s', (day, english, japanese) => {
  expect([en.age(day, '2027-01-07'), ja.age(day, '2027-01-07')]).toEqual([english, japanese]);
});

test('a moment ahead of a slow phone clock is "just now"', () => {
  const now = Date.parse('2027-01-07T12:00:00Z');
  expect(en.ago('2027-01-07T12:05:00.000Z', now)).toBe('just now');
  expect(en.ago('2027-01-07T11:58:00.000Z', now)).toBe('2 min ago');
  expect(ja.ago('2027-01-07T09:00:00.000Z', now)).toBe('3時間前');
});
