import { plural } from './plural';

export const me = {
  id: (shareId: string): string => `ID ${shareId}`,
  editProfile: 'Edit profile',
  myData: 'My data',
  app: 'App',
  account: 'Account',
  privacy: 'Privacy notice',
  sync: {
    level: 'All changes saved',
    running: 'Syncing…',
    behind: 'Not up to date',
    unsent: (count: number): string => `${plural(count, 'change')} waiting to sync`,
    refused: (count: number): string => `${plural(count, 'record')} not accepted`,
    now: 'Sync now',
    last: (ago: string): string => `Last synced ${ago}`,
    failures: {
      offline:
        'No connection. Everything is safe on this phone, and syncs when you’re back online.',
      storage: 'This phone’s storage is full. Free up some space to go on syncing.',
      server:
        'The server can’t sync just now. Everything is safe on this phone, and Najimi keeps trying.',
    },
  },
  refused: {
    title: 'Not accepted',
    lead: 'The server didn’t accept these. They are safe on this phone and are tried again at each sync, but your other phones don’t have them.',
    none: 'Everything has been accepted.',
    full: 'Your account is full. What you delete makes room after 30 days.',
    invalid: 'Open it, check its fields and save it again.',
    deleted: 'A deleted record',
    kinds: { friends: 'Person', shops: 'Shop', staff: 'Staff', encounters: 'Encounter' },
  },
  language: {
    title: 'Language',
    showIn: 'Show Najimi in',
    followPhone: 'The phone’s language',
    ownName: 'English',
  },
  about: {
    title: 'About Najimi',
    version: (version: string): string => `Version ${version}`,
    privacyHint: 'What is stored where, and how to delete it',
    venueData: 'Venue data',
    creditsOffline: 'The list of sources needs a connection.',
    builtWith: 'Built with',
  },
};
