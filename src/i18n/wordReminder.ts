import type { Occasion, ReminderText } from '../../domain/reminders';
import type { Strings } from './en';

export function wordReminder(
  { notification }: Strings['reminders'],
  { today, ahead, inDays, isLast }: Occasion,
): ReminderText {
  const lines = [
    today.length > 0 && notification.birthdays(today, 0),
    ahead.length > 0 && notification.birthdays(ahead, inDays),
    isLast && notification.openApp,
  ];
  return {
    title: notification.title(today.length > 0 ? 0 : inDays),
    body: lines.filter(Boolean).join('\n'),
  };
}
