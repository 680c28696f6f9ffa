import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import { dayAt } from '../../../domain/day';
import { optional } from '../../../domain/fields';
import type { Reminder } from '../../../domain/reminders';

const { DATE, YEARLY } = Notifications.SchedulableTriggerInputTypes;

export const CHANNEL_ID = 'birthdays';

/** How late Android may fire an alarm that isn't allowed to be exact. */
const INEXACT_WINDOW_MS = 60 * 60_000;

/** The platforms give triggers back in shapes of their own, so what we compare rides in `data`. */
const dataSchema = z.object({
  at: z.number(),
  yearly: z.boolean(),
  friendId: optional(z.string()),
});

export function dataOf({
  content,
}: Notifications.NotificationRequest): z.infer<typeof dataSchema> | undefined {
  return dataSchema.safeParse(content.data).data;
}

function triggerOf({ at, yearly }: Reminder): Notifications.SchedulableNotificationTriggerInput {
  if (!yearly) return { type: DATE, date: at, channelId: CHANNEL_ID };
  const date = new Date(at);
  return {
    type: YEARLY,
    // From 0, on both platforms.
    month: date.getMonth(),
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    channelId: CHANNEL_ID,
  };
}

function requestOf(reminder: Reminder): Notifications.NotificationRequestInput {
  const { id, title, body, at, yearly, friendId } = reminder;
  return {
    identifier: id,
    content: { title, body, sound: true, data: { at, yearly, ...(friendId && { friendId }) } },
    trigger: triggerOf(reminder),
  };
}

function isSame(request: Notifications.NotificationRequest, reminder: Reminder): boolean {
  const data = dataOf(request);
  return (
    data?.at === reminder.at &&
    data.yearly === reminder.yearly &&
    data.friendId === reminder.friendId &&
    request.content.title === reminder.title &&
    request.content.body === reminder.body
  );
}

/** Due, but perhaps not yet shown. Replacing it now would move it to next year. */
function isRunningLate(request: Notifications.NotificationRequest): boolean {
  const lateBy = Date.now() - (dataOf(request)?.at ?? 0);
  return Platform.OS === 'android' && lateBy >= 0 && lateBy < INEXACT_WINDOW_MS;
}

/** With `renew`, reminders that are already listed as pending are scheduled again too. */
export async function applySchedule(reminders: readonly Reminder[], renew: boolean): Promise<void> {
  const wanted = new Map(reminders.map((reminder) => [reminder.id, reminder]));

  // Cancelling comes first, so that the platform's cap is never passed.
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    const reminder = wanted.get(request.identifier);
    const movedToLaterToday = reminder && dayAt(reminder.at) === dayAt(Date.now());
    if (isRunningLate(request) && !movedToLaterToday) wanted.delete(request.identifier);
    else if (!reminder) await Notifications.cancelScheduledNotificationAsync(request.identifier);
    else if (!renew && isSame(request, reminder)) wanted.delete(reminder.id);
  }

  // Scheduling under a pending identifier replaces it. iOS throws on a date that has just passed.
  for (const reminder of wanted.values()) {
    if (reminder.at > Date.now())
      await Notifications.scheduleNotificationAsync(requestOf(reminder));
  }
}
