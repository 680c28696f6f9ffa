import { dayAt, localDate, shiftDay, timeAt } from './day';

const NIGHT_ENDS_AT = '05:00';

/** The calendar day that a night is known by. 01:30 on the 8th is still the night of the 7th. */
export function nightOf(now: number): string {
  return shiftDay(dayAt(now), timeAt(now) < NIGHT_ENDS_AT ? -1 : 0);
}

export function endOfNight(night: string): number {
  return localDate(shiftDay(night, 1), NIGHT_ENDS_AT).getTime();
}
