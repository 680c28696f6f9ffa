export type NotificationAccess = 'granted' | 'denied' | 'unasked';

/** Local notifications. */
export interface Notifier {
  access(): Promise<NotificationAccess>;
}
