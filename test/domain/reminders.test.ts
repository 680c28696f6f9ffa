import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { dayAt, localDate, shiftDay } from '../../domain/day';
import { HEADS_UP_DAYS, planReminders, reminderSettingsSchema } from '../../domain/reminders';

beforeEach(() => vi.stubEnv('TZ', 'Asia/Tokyo'));
afterEach(() => vi.unstubAllEnvs());

function born(monthAndDay, nickname = monthAndDay) {
  const [month, day] = monthAndDay.split('-').map(Number);
  return { id: `id of ${nickname}`, nickname, birthday: { month, day } };
}

const bornOnDayOfYear = (offset) => born(shiftDay('2000-01-01', offset).slice(5));

function plan(people, { now = '2027-01-07T20:00+09:00', capacity = 64, ...settings } = {}) {
  return planReminders({
    people,
    settings: reminderSettingsSchema.parse(settings),
    now: new Date(now).getTime(),
    capacity,
    word: ({ today, ahead, isLast }) => ({ title: today.join(), body: ahead.join(), isLast }),
  });
}

const days = (reminders) => reminders.map(({ at }) => dayAt(at));

test('a reminder fires at 09:00 on the birthday and opens the friend', () => {
  expect(plan([born('03-10', 'がく'), { id: 'b', nickname: 'no birthday' }])).toMatchObject([
    {
      at: Date.parse('2027-03-10T09:00+09:00'),
      title: 'がく',
      friendId: 'id of がく',
      yearly: true,
    },
  ]);
});

test('February 29 fires on 2027-02-28 and on 2028-02-29', () => {
  const people = [born('02-29')];
  expect(days(plan(people))).toEqual(['2027-02-28']);
  expect(days(plan(people, { now: '2027-02-28T09:00+09:00' }))).toEqual(['2028-02-29']);
  expect(days(plan(people, { now: '2028-02-29T09:00+09:00' }))).toEqual(['2029-02-28']);
  expect(plan(people)[0].yearly).toBe(false);
});

test('January 1 and December 31 fire in the right month', () => {
  expect(days(plan([born('01-01'), born('12-31')]))).toEqual(['2027-12-31', '2028-01-01']);
});

test('a birthday today, with the reminder a minute away, fires today and once', () => {
  expect(plan([born('01-07')], { time: '20:01' })).toMatchObject([
    { at: Date.parse('2027-01-07T20:01+09:00') },
  ]);
});

test.each(['08:00:00', '08:00:30', '08:59:59', '23:59:59'])(
  'at %s in Tokyo, the 08:00 reminder has fired and is next due in a year',
  (clock) => {
    expect(
      plan([born('01-07')], { now: `2027-01-07T${clock}+09:00`, time: '08:00' }),
    ).toMatchObject([{ at: Date.parse('2028-01-07T08:00+09:00') }]);
  },
);

test('the time is the phone’s own, on both sides of a clock change and inside one', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const reminders = plan([born('03-13'), born('03-14'), born('03-15')], { time: '02:30' });
  expect(reminders.map(({ at }) => at)).toEqual(
    ['2027-03-13T02:30-08:00', '2027-03-14T03:30-07:00', '2027-03-15T02:30-07:00'].map(Date.parse),
  );
});

test('one reminder names everyone of that day, and opens nobody in particular', () => {
  expect(plan([born('05-05', 'けん'), born('05-05', 'ゆみ')])).toMatchObject([
    { title: 'けん,ゆみ', friendId: undefined },
  ]);
});

test('a heads-up shares the reminder of a day that has a birthday', () => {
  const reminders = plan([born('05-05', 'けん'), born('05-08', 'ゆみ')], { headsUpDays: 3 });
  expect(days(reminders)).toEqual(['2027-05-02', '2027-05-05', '2027-05-08']);
  expect(reminders).toMatchObject([
    { title: '', body: 'けん', friendId: 'id of けん' },
    { title: 'けん', body: 'ゆみ', friendId: 'id of けん' },
    { title: 'ゆみ', body: '', friendId: 'id of ゆみ' },
  ]);
});

test('of 300 birthdays iOS gets the 64 soonest, and the last asks to open the app', () => {
  const reminders = plan(Array.from({ length: 300 }, (_, offset) => bornOnDayOfYear(299 - offset)));
  expect(days(reminders)).toEqual(Array.from({ length: 64 }, (_, n) => shiftDay('2027-01-08', n)));
  expect(reminders.filter(({ isLast }) => isLast)).toEqual([reminders[63]]);
});

test('birthdays that just fit ask for nothing', () => {
  const reminders = plan([born('05-05'), born('06-06')], { capacity: 2 });
  expect(reminders).toMatchObject([{ isLast: false }, { isLast: false }]);
});

test('with reminders off, nothing is planned', () => {
  expect(plan([born('05-05')], { enabled: false })).toEqual([]);
});

const anyPeople = fc
  .uniqueArray(fc.oneof(fc.nat(365), fc.integer({ min: 50, max: 68 })), {
    minLength: 1,
    maxLength: 60,
  })
  .map((offsets) => offsets.map(bornOnDayOfYear));
const anyNow = fc.nat(1500).map((offset) => localDate(shiftDay('2027-01-01', offset)));
const anyHeadsUp = fc.constantFrom(...HEADS_UP_DAYS);

test('a heads-up never pushes out an earlier birthday', () => {
  fc.assert(
    fc.property(anyPeople, anyNow, anyHeadsUp, (people, now, headsUpDays) => {
      const capped = plan(people, { now, headsUpDays, capacity: 8 });
      const due = plan(people, { now, capacity: 400 }).filter(({ at }) => at <= capped.at(-1).at);
      expect(capped.filter(({ title }) => title)).toMatchObject(
        due.map(({ at, title }) => ({ at, title })),
      );
    }),
    { seed: 1 },
  );
});

test('a reminder that the phone repeats names the right people in every year', () => {
  fc.assert(
    fc.property(anyPeople, anyNow, anyNow, anyHeadsUp, (people, now, otherNow, headsUpDays) => {
      const repeated = (at) =>
        plan(people, { now: at, headsUpDays, capacity: 400 })
          .filter(({ yearly }) => yearly)
          .map(({ id, title, body }) => [id, title, body].join('|'))
          .sort();
      expect(repeated(now)).toEqual(repeated(otherNow));
    }),
    { seed: 1 },
  );
});
