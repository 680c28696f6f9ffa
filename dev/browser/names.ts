// Where the stand-ins keep their state. Browser tests read and set it under these names.

export const STORAGE = { database: 'najimi', table: 'storage' } as const;

export const PENDING_REMINDERS = 'notifications:pending';

export const SWITCH_LABELS = {
  shinjuku: 'Stand in Shinjuku',
  roughLocation: 'Approximate location only',
  refuseUnlock: 'Fail Face ID',
  denyNotifications: 'Deny notifications',
  diskFull: 'Disk full',
} as const;
export type SwitchName = keyof typeof SWITCH_LABELS;

export const switchKey = (name: string): string => `switch:${name}`;

/** Where a social sign-in comes back to. */
export const RETURN_PATH = '/signed-in.html';
