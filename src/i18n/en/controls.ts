export const controls = {
  loading: 'Loading…',
  errorTitle: 'That didn’t work',
  clearSearch: 'Clear search',
  notSet: 'Not set',
  month: 'Month',
  day: 'Day',
  knowYear: 'I know the year',
  chipPlaceholder: 'Add…',
  addChip: (chip: string): string => `Add ${chip}`,
  removeChip: (chip: string): string => `Remove ${chip}`,
  clearField: (label: string): string => `Clear ${label.toLowerCase()}`,
  list: (items: readonly string[]): string => items.join(', '),
};
