import { z } from 'zod';
import { birthdayCalendar } from './birthdays';
import { dayAt, localDate, shiftDay } from './day';
import type { Birthday } from './fields';

/** Days before a birthday; 0 is no heads-up. */
export const HEADS_UP_DAYS = [0, 1, 3, 7] as const;

export const reminderSettingsSchema = z.object({
  enabled: z.boolean().default(true),
  time: z.iso.time({ precision: z.TimePrecision.Minute }).default('09:00'),
  headsUpDays: z.literal(HEADS_UP_DAYS).default(0),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export interface Celebrant {
  id: string;
  nickname: string;
  birthday?: Birthday | undefined;
}

export interface ReminderText {
  title: string;
  body: string;
}

/** What one day's reminder has to say. At least one of the lists has a name in it. */
export interface Occasion {
  today: string[];
  /** Whose birthday is `inDays` days later. */
  ahead: string[];
  inDays: number;
  /** Later reminders didn't fit, so this one must ask the user to open the app. */
  isLast: boolean;
}

export interface Reminder extends ReminderText {
  /** One per day of the year, and the same from plan to plan. */
  id: string;
  /** When it next fires, in milliseconds since 1970. Always after the plan was made. */
  at: number;
  /** It is right in every year, so the phone may repeat it without the app being opened. */
  yearly: boolean;
  /** Whom a tap opens, if it is about one person. */
  friendId?: string;
}

export interface PlanRequest {
  people: Iterable<Celebrant>;
  settings: ReminderSettings;
  now: number;
  /** How many notifications the platform keeps pending. */
  capacity: number;
  word(occasion: Occasion): ReminderText;
}

const LONGEST_YEAR = 366;
const monthAndDay = (day: string): string => day.slice(5);
const names = (people: Celebrant[]): string[] => people.map(({ nickname }) => nickname);

/** Whether a reminder on this day would name other people in a leap year than in a common one. */
function movesWithLeapDay(day: string, headsUpDays: number): boolean {
  return monthAndDay(day) >= `02-${28 - headsUpDays}` && monthAndDay(day) <= '02-29';
}

/**
 * The coming year's reminders, the soonest first and one a day. A day's heads-up shares that day's
 * reminder, so it can take the place of a later birthday but never of an earlier one.
 */
export function planReminders({ people, settings, now, capacity, word }: PlanRequest): Reminder[] {
  const { enabled, time, headsUpDays } = settings;
  if (!enabled) return [];

  const today = dayAt(now);
  const firstDay = localDate(today, time).getTime() > now ? today : shiftDay(today, 1);
  const calendar = birthdayCalendar(people, firstDay, LONGEST_YEAR + headsUpDays);
  const days = calendar
    .slice(0, LONGEST_YEAR)
    .map((entry, offset) => ({
      ...entry,
      ahead: (headsUpDays > 0 && calendar[offset + headsUpDays]?.people) || [],
    }))
    .filter(({ day }) => day === firstDay || monthAndDay(day) !== monthAndDay(firstDay))
    .filter((entry) => entry.people.length + entry.ahead.length > 0);

  return days.slice(0, capacity).map(({ day, people: celebrating, ahead }, slot) => {
    const isLast = slot === capacity - 1 && days.length > capacity;
    const about = celebrating.length > 0 ? celebrating : ahead;
    return {
      id: `birthdays-${monthAndDay(day)}`,
      at: localDate(day, time).getTime(),
      yearly: !movesWithLeapDay(day, headsUpDays),
      friendId: about.length === 1 ? about[0]?.id : undefined,
      ...word({ today: names(celebrating), ahead: names(ahead), inDays: headsUpDays, isLast }),
    };
  });
}
