import { LIMITS } from '../../../domain/fields';
import { RESTORE_DAYS } from '../../../domain/purge';
import { formatCount } from '../formatCount';
import { plural } from './plural';

export const merge = {
  title: 'Merge',
  encounters: (count: number): string => (count ? plural(count, 'encounter') : 'No encounters'),
  staff: (count: number): string => `${count} staff`,
  target: {
    title: 'Merge with…',
    question: (name: string): string => `Which is the same as ${name}?`,
    search: { friends: 'Search people', shops: 'Search shops' },
    likely: 'Likely the same',
    others: { friends: 'Other people', shops: 'Other shops' },
    noMatch: { title: 'No match', message: 'Try fewer characters, or another spelling.' },
    alone: {
      title: 'Nothing to merge with',
      message: 'Merging is for someone, or somewhere, that you have saved twice.',
    },
  },
  choose: 'Choose what to keep',
  noConflicts: 'Nothing conflicts',
  stays: 'Stays',
  mergedIn: 'Merged in',
  swap: 'Swap which one stays',
  noted: 'You noted',
  combined: 'Combined',
  linkKept: 'link kept',
  noHiddenMemo: 'Neither has one.',
  trim: {
    chips: (over: number): string =>
      `Up to ${LIMITS.chips} can be kept. Tap ${over} more to leave out.`,
    text: (over: number): string =>
      `Together they are too long. Cut ${plural(over, 'character')} to merge.`,
    locked: 'Too long together. Open it to trim.',
    first: (fields: string): string => `Trim first: ${fields}`,
  },
  restorable: (name: string): string =>
    `${name} stays in Recently deleted for ${RESTORE_DAYS} days, in case this is a mistake.`,
  confirm: (name: string): string => `Merge into ${name}`,
  merged: (name: string): string => `Merged into ${name}`,
  twoLinks: {
    title: 'These two can’t be merged',
    message:
      'Each is linked to a different Najimi user, and a friend can follow only one profile. If they really are one person, unlink one of them first.',
  },
  gone: {
    title: 'There is nothing left to merge',
    message: 'One of them has been deleted or merged already.',
  },
  duplicates: {
    title: 'Possible duplicates',
    subtitle: 'Nothing merges unless you say so',
    count: (count: number): string => (count ? `${plural(count, 'pair')} to check` : 'None found'),
    likeness: {
      link: 'Same Najimi user',
      name: 'Matching names',
      phone: 'Same phone number',
      place: 'Same place',
      position: 'Same place',
    },
    merge: 'Merge…',
    distinct: 'Not the same',
    about: (action: string, a: string, b: string): string => `${action}: ${a} and ${b}`,
    keptApart: 'They stay separate',
    empty: {
      title: 'No duplicates found',
      message: 'People and shops that look alike will show up here.',
    },
  },
  deleted: {
    title: 'Recently deleted',
    subtitle: `Kept for ${RESTORE_DAYS} days`,
    count: (count: number): string =>
      count ? `${formatCount(count)} can be restored` : 'Nothing here',
    on: (when: string): string => `Deleted ${when}`,
    mergedInto: (name: string): string => `Merged into ${name}`,
    daysLeft: (days: number): string => `${plural(days, 'day')} left`,
    restore: (name: string): string => `Restore ${name}`,
    question: (name: string): string => `Restore ${name}?`,
    unmerge: (target: string): string =>
      `It comes back as it was, with its own encounters and hidden memo. ${target} keeps the details that the merge copied, which you can edit.`,
    restored: (name: string): string => `Restored ${name}`,
    open: 'Open',
    empty: {
      title: 'Nothing to restore',
      message: `People and shops that you delete or merge wait here for ${RESTORE_DAYS} days.`,
    },
  },
};
