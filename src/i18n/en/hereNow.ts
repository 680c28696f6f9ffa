export const hereNow = {};
