import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A day is `YYYY-MM-DD` and a time is `HH:mm`. Neither has a time zone; text order is time order.

/** The day that the phone's calendar shows at that instant. */
export function dayAt(instant: number | Date): string {
  return formatISO(instant, { representation: 'date' });
}

/** The time that the phone's clock shows at that instant. */
export function timeAt(instant: number | Date): string {
  return lightFormat(instant, 'HH:mm');
}

/** When the phone shows that day and time. Noon exists on every day, whereas midnight may not. */
export function localDate(day: string, time = '12:00'): Date {
  return parseISO(`${day}T${time}`);
}

export function shiftDay(day: string, days: number): string {
  return dayAt(addDays(localDate(day), days));
}

/** `Date.parse` reads a day as UTC midnight, so daylight saving time can't affect the result. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}
