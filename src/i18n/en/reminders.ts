import { plural } from './plural';

const when = (inDays: number): string => ['today', 'tomorrow'][inDays] ?? `in ${inDays} days`;

export const reminders = {
  title: 'Birthday reminders',
  enabled: 'Remind me of birthdays',
  time: 'Reminder time',
  headsUp: 'Heads-up before the day',
  headsUpChoice: (days: number): string => (days === 0 ? 'None' : plural(days, 'day')),
  onTheDay: 'On the birthday',
  next: (day: string): string => `Next: ${day}`,
  noBirthdays: 'Add a friend’s birthday to get one',
  exactAlarms: 'Remind me on time',
  exactAlarmsHint: 'Allow “Alarms & reminders”, or Android may be up to an hour late',
  denied: 'Notifications are off, so birthday reminders can’t reach you.',
  allow: 'Allow',
  failed: 'Birthday reminders couldn’t be set.',
  notification: {
    title: (inDays: number): string => `Birthday ${when(inDays)} 🎂`,
    birthdays: (names: readonly string[], inDays: number): string =>
      names.length === 1
        ? `It’s ${names[0]}’s birthday ${when(inDays)}.`
        : `${names.slice(0, -1).join(', ')} and ${names.at(-1)} have birthdays ${when(inDays)}.`,
    openApp: 'Open Najimi to keep your birthday reminders coming.',
  },
};
