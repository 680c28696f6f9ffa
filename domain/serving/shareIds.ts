import { millisecondsInDay } from 'date-fns/constants';
import { SHARE_ID_ALPHABET, SHARE_ID_LENGTH, SHOP_SHARE_DAYS } from '../shareCode';

/** `randomBelow(n)` gives a whole number from 0 to n - 1. */
export function drawShareId(randomBelow: (bound: number) => number): string {
  return Array.from(
    { length: SHARE_ID_LENGTH },
    () => SHARE_ID_ALPHABET[randomBelow(SHARE_ID_ALPHABET.length)],
  ).join('');
}

export function shopShareExpiry(now: number): Date {
  return new Date(now + SHOP_SHARE_DAYS * millisecondsInDay);
}
