import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { daysBetween, localDate } from '../../domain/day';
import type { Birthday } from '../../domain/fields';

export type Unit = 'minute' | 'hour' | 'day' | 'week' | 'month' | 'year';

/** An ISO timestamp, or milliseconds since 1970. */
type Instant = string | number;

/** What a language supplies; the patterns are date-fns's. */
interface DateWords {
  locale: Locale;
  patterns: Record<'month' | 'monthDay' | 'full' | 'withWeekday', string>;
  today: string;
  tomorrow: string;
  justNow: string;
  age(count: number, unit: Unit): string;
  ago(count: number, unit: Unit): string;
  inDays(count: number): string;
}

/** A `day` is `YYYY-MM-DD` and reads the same in every time zone. An instant reads in the phone's. */
export interface DateWording {
  /** "Jan 4, 2027". Given `today`, this year's days leave the year out. */
  day(day: string, today?: string): string;
  /** "Mon, Jan 4, 2027" */
  dayWithWeekday(day: string): string;
  /** "Feb 29", or "Feb 29, 1992" */
  birthday(birthday: Birthday): string;
  /** "Feb 29", whether or not the year is known. */
  monthDay(birthday: Birthday): string;
  /** "Feb" for 2 */
  month(month: number): string;
  /** "Today", "3 d", "2 wk" */
  age(day: string, today: string): string;
  /** "just now", "2 min ago" */
  ago(instant: Instant, now: number): string;
  /** "Today", "Tomorrow", "In 3 days" */
  inDays(count: number): string;
  /** "Feb 6, 2027" */
  instantDay(instant: Instant): string;
  /** "Feb 6 23:40" */
  instant(instant: Instant): string;
}

const A_LEAP_YEAR = 2000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function spanOfDays(days: number): [number, Unit] {
  if (days < 7) return [days, 'day'];
  if (days < 30) return [Math.floor(days / 7), 'week'];
  if (days < 365) return [Math.min(11, Math.floor(days / 30)), 'month'];
  return [Math.floor(days / 365), 'year'];
}

function spanOfMinutes(minutes: number): [number, Unit] {
  if (minutes < MINUTES_PER_HOUR) return [minutes, 'minute'];
  if (minutes < MINUTES_PER_DAY) return [Math.floor(minutes / MINUTES_PER_HOUR), 'hour'];
  return spanOfDays(Math.floor(minutes / MINUTES_PER_DAY));
}

export function createDateWording(words: DateWords): DateWording {
  const { locale, patterns } = words;
  const write = (date: Date | Instant, pattern: string): string =>
    format(date, pattern, { locale });
  const writeDay = (day: string, pattern: string): string => write(localDate(day), pattern);
  const writeBirthday = ({ year = A_LEAP_YEAR, month, day }: Birthday, pattern: string): string =>
    write(new Date(year, month - 1, day), pattern);

  return {
    day: (day, today) =>
      writeDay(day, day.slice(0, 4) === today?.slice(0, 4) ? patterns.monthDay : patterns.full),
    dayWithWeekday: (day) => writeDay(day, patterns.withWeekday),
    birthday: (birthday) =>
      writeBirthday(birthday, birthday.year ? patterns.full : patterns.monthDay),
    monthDay: (birthday) => writeBirthday(birthday, patterns.monthDay),
    month: (month) => writeBirthday({ month, day: 1 }, patterns.month),
    age(day, today) {
      const days = daysBetween(day, today);
      return days < 1 ? words.today : words.age(...spanOfDays(days));
    },
    ago(instant, now) {
      const minutes = differenceInMinutes(now, instant);
      return minutes < 1 ? words.justNow : words.ago(...spanOfMinutes(minutes));
    },
    inDays: (count) => [words.today, words.tomorrow][count] ?? words.inDays(count),
    instantDay: (instant) => write(instant, patterns.full),
    instant: (instant) => write(instant, `${patterns.monthDay} HH:mm`),
  };
}
