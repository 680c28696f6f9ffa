import type { Reminder } from '../../domain/reminders';
import type { Cancel } from './clock';

/** `unasked` means that a prompt can still be shown. Android allows one more after a refusal. */
export type NotificationAccess = 'granted' | 'denied' | 'unasked';

/** Local notifications. `channelName` is what Android's settings call them, in the user's language. */
export interface Notifier {
  /** How many reminders may be pending at once. */
  capacity: number;
  /** Never prompts. */
  access(): Promise<NotificationAccess>;
  /** Prompts if it still can. */
  requestAccess(channelName: string): Promise<NotificationAccess>;
  /** Makes these the pending reminders, touching only those that differ. One call at a time. */
  schedule(reminders: readonly Reminder[], channelName: string): Promise<void>;
  /** Cancels every pending reminder and takes down those on show. */
  clear(): Promise<void>;
  /** Hears of each tap once, including the tap that started the app. */
  onOpen(listener: (friendId: string | undefined) => void): Cancel;
  /** Only where punctual reminders need a setting of their own. Settles when the user is back. */
  openExactAlarmSettings?: () => Promise<void>;
}
