import { addDays } from 'date-fns/addDays';
import { dayAt, daysBetween, localDate } from './day';
import { daysInMonth, type Birthday } from './fields';

interface MayHaveBirthday {
  birthday?: Birthday | undefined;
}

export interface UpcomingBirthday<T> {
  person: T;
  day: string;
  /** 0 is today. */
  inDays: number;
  /** The age reached that day, if the year of birth is known. */
  turns: number | undefined;
}

/** A birthday this many days off, or fewer, is pointed out. */
export const NEAR_DAYS = 14;

const yearOf = (day: string): number => Number(day.slice(0, 4));
const slotOf = (month: number, day: number): number => month * 100 + day;

/** February 29 is kept on February 28 in a year that lacks it. */
function keptOn({ month, day }: Birthday, year: number): string {
  return dayAt(new Date(year, month - 1, Math.min(day, daysInMonth(month, year)), 12));
}

/** The day on which the birthday next falls, which may be today. */
export function nextBirthday(birthday: Birthday, today: string): string {
  const thisYear = keptOn(birthday, yearOf(today));
  return thisYear >= today ? thisYear : keptOn(birthday, yearOf(today) + 1);
}

export function daysUntilBirthday(birthday: Birthday, today: string): number {
  return daysBetween(today, nextBirthday(birthday, today));
}

/** Nothing if the year of birth is unknown or still to come. */
export function ageOn(birthday: Birthday | undefined, day: string): number | undefined {
  if (birthday?.year === undefined) return undefined;
  const age = yearOf(day) - birthday.year - (day < keptOn(birthday, yearOf(day)) ? 1 : 0);
  return age < 0 ? undefined : age;
}

/**
 * Whose birthday it is on each of `length` days from `firstDay`, in the order of `people`. It does
 * date arithmetic per day and none per person, so thousands of people cost one quick pass.
 */
export function birthdayCalendar<T extends MayHaveBirthday>(
  people: Iterable<T>,
  firstDay: string,
  length: number,
): { day: string; people: T[] }[] {
  const slots = new Map<number, T[]>();
  for (const person of people) {
    if (!person.birthday) continue;
    const slot = slotOf(person.birthday.month, person.birthday.day);
    const sharing = slots.get(slot);
    if (sharing) sharing.push(person);
    else slots.set(slot, [person]);
  }

  const start = localDate(firstDay);
  return Array.from({ length }, (_, offset) => {
    const date = addDays(start, offset);
    const month = date.getMonth() + 1;
    const bornOn = (day: number): T[] => slots.get(slotOf(month, day)) ?? [];
    const day = date.getDate();
    const endsMonth = day === daysInMonth(month, date.getFullYear());
    return {
      day: dayAt(date),
      people: endsMonth ? [...bornOn(day), ...bornOn(day + 1)] : bornOn(day),
    };
  });
}

/** The birthdays from today to `withinDays` days on, the soonest first. */
export function upcomingBirthdays<T extends MayHaveBirthday>(
  people: Iterable<T>,
  today: string,
  withinDays: number,
): UpcomingBirthday<T>[] {
  return birthdayCalendar(people, today, withinDays + 1).flatMap((entry, inDays) =>
    entry.people.map((person) => ({
      person,
      day: entry.day,
      inDays,
      turns: ageOn(person.birthday, entry.day),
    })),
  );
}
