import type { Reminder } from '../../domain/reminders';
import type { NotificationAccess, Notifier } from '../../src/device/notifier';
import type { Switch } from '../app/switch';
import { clearBanners, showBanner } from './banner';
import { PENDING_REMINDERS } from './names';

const ASKED = 'notifications:asked';
const IOS_CAPACITY = 64;
const CHECK_EVERY_MS = 1000;

function pending(): Reminder[] {
  return JSON.parse(localStorage.getItem(PENDING_REMINDERS) ?? '[]') as Reminder[];
}

function setPending(reminders: readonly Reminder[]): void {
  localStorage.setItem(PENDING_REMINDERS, JSON.stringify(reminders));
}

/** Pending reminders outlive the page. One that fell due while it was closed shows on opening. */
export function browserNotifier(denied: Switch): Notifier {
  const listeners = new Set<(friendId: string | undefined) => void>();
  const unheardTaps: (string | undefined)[] = [];

  function access(): NotificationAccess {
    if (localStorage.getItem(ASKED) === null) return 'unasked';
    return denied.isOn() ? 'denied' : 'granted';
  }

  function tapped(friendId: string | undefined): void {
    if (listeners.size === 0) unheardTaps.push(friendId);
    for (const listener of listeners) listener(friendId);
  }

  // One timer for each would overflow past 24 days, and run late after the computer has slept.
  setInterval(() => {
    const now = Date.now();
    const due = pending().filter(({ at }) => at <= now);
    if (due.length === 0) return;
    setPending(pending().filter(({ at }) => at > now));
    if (access() !== 'granted') return;
    for (const { title, body, friendId } of due) showBanner(title, body, () => tapped(friendId));
  }, CHECK_EVERY_MS);

  return {
    capacity: IOS_CAPACITY,
    access: async () => access(),
    async requestAccess() {
      localStorage.setItem(ASKED, 'true');
      return access();
    },
    schedule: async (reminders) => setPending(reminders),
    async clear() {
      setPending([]);
      clearBanners();
    },
    onOpen(listener) {
      listeners.add(listener);
      for (const friendId of unheardTaps.splice(0)) listener(friendId);
      return () => listeners.delete(listener);
    },
  };
}
