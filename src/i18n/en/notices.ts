export const notices = {
  crashed: 'This screen couldn’t be shown. Everything you saved is safe.',
  newerData: {
    title: 'Update Najimi',
    message:
      'A newer version of Najimi saved the data on this phone. It is untouched, and will open once you update.',
  },
  unreadable: {
    title: 'Couldn’t open your data',
    message: 'This phone’s storage didn’t answer. Nothing has been changed.',
  },
  damaged:
    'Part of this phone’s copy couldn’t be read and has been set aside. Everything that had synced is fetched again; changes not yet sent may be missing.',
  hiddenMemosDamaged:
    'Some hidden memos couldn’t be read and have been set aside. They never sync, so only a backup of this phone can bring them back.',
};
