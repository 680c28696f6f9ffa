import { millisecondsInDay } from 'date-fns/constants';
import { SHARE_ID_ALPHABET, SHARE_ID_LENGTH, SHOP_SHARE_DAYS } from '../shareCode';
import { CODE_LENGTH } from '../wire/auth';

/** Gives a whole number from 0 up to, but not including, `bound`. */
type RandomBelow = (bound: number) => number;

function draw(alphabet: string, length: number, randomBelow: RandomBelow): string {
  return Array.from({ length }, () => alphabet[randomBelow(alphabet.length)]).join('');
}

export function drawSignInCode(randomBelow: RandomBelow): string {
  return draw('0123456789', CODE_LENGTH, randomBelow);
}

export function drawShareId(randomBelow: RandomBelow): string {
  return draw(SHARE_ID_ALPHABET, SHARE_ID_LENGTH, randomBelow);
}

export function shopShareExpiry(now: number): Date {
  return new Date(now + SHOP_SHARE_DAYS * millisecondsInDay);
}
