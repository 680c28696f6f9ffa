export const people = { upToDate: 'Up to date' };
