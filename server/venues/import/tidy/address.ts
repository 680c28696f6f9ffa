import { LIMITS } from '../../../../domain/fields';
import { cutTo, tidyText } from './names';

const POSTCODE = /^(?:〒 ?\d{3}-?\d{4}|\d{3}-\d{4}(?![\d-])) ?/;
const DASH_IN_NUMBER = /(?<=\d) ?[-‐‑–—―−─ー] ?(?=\d)/g;
const PREFECTURE = /^(?:北海道|東京都|京都府|大阪府|\p{sc=Han}{2,3}県)/u;
// The first alternative is for the cities that have 市 twice: 四日市市, 廿日市市, 野々市市.
const MUNICIPALITY =
  /^(?:[^\d ]{2}市市|[^\d 区]{1,6}?市|[^\d ]{1,3}?区|[^\d ]{1,4}郡[^\d ]{1,5}?[町村])/u;
// The ministry's system puts the city before whatever was typed: 東京都見本市東京都見本市本町.
const CITY_TYPED_AGAIN = /^(\D{2,3}[都道府県])(\D{1,10}[市区町村]) ?\1?\2/;
const KANJI_NUMBER = /[一二三四五六七八九十]+(?=丁目|番|号|条)/g;
const KANJI_DIGITS = '一二三四五六七八九';
const AFTER_NUMBER = /(?<=\d)(?:丁目 ?|番地の?|番(?![町丁])|号|の)/g;
const TOWN_AND_NUMBER = /^(\D+(?:\d+(?:条|番[町丁]|線)\D*)?)(\d+(?:-\d+){0,2})/;

export function tidyAddress(text: string): string {
  const address = tidyText(text).replace(DASH_IN_NUMBER, '-').replace(POSTCODE, '');
  return cutTo(LIMITS.address, address.replace(CITY_TYPED_AGAIN, '$1$2'));
}

/** Joins parts given from the largest down, leaving out what another part repeats. */
export function joinAddress(parts: readonly string[]): string {
  return parts.filter(Boolean).reduce((address, part) => {
    const numbersMeet = /\d$/.test(address) && /^\d/.test(part);
    if (numbersMeet) return address + (/^\d+(?:F|階)/.test(part) ? ' ' : '-') + part;
    if (part.startsWith(address)) return part;
    if (/^\D{2}/.test(part) && /[都道府県郡市区町村]$/.test(part) && address.includes(part)) {
      return address;
    }
    return /[a-z]$/i.test(address) || /^[a-z]/i.test(part) ? `${address} ${part}` : address + part;
  }, '');
}

/** A building or a floor says nothing without the address that it is at. */
export function withBuilding(address: string, ...within: string[]): string {
  const unsaid = within.filter((part) => !address.includes(part));
  return address && tidyAddress([address, ...unsaid].join(' '));
}

export function prefectureOf(address: string): string {
  return PREFECTURE.exec(address)?.[0] ?? '';
}

const withoutPrefecture = (address: string): string => address.replace(PREFECTURE, '').trim();

export function municipalityOf(address: string): string {
  return MUNICIPALITY.exec(withoutPrefecture(address))?.[0] ?? '';
}

function toFigures(kanji: string): string {
  const [first = 0, units] = kanji
    .split('十')
    .map((digit) => (digit ? KANJI_DIGITS.indexOf(digit) + 1 : 0));
  return String(units === undefined ? first : (first || 1) * 10 + units);
}

/**
 * The plot that an address names, spelled one way: 東京都港区芝二丁目3番4号 5F gives 港区芝2-3-4.
 * Empty if the address has no number.
 */
export function plotOf(address: string): string {
  const plain = withoutPrefecture(address)
    .replace(KANJI_NUMBER, toFigures)
    .replace(AFTER_NUMBER, '-');
  const [, town, number] = TOWN_AND_NUMBER.exec(plain) ?? [];
  return town ? town.replace(/ |大?字/g, '').replace(/[ヶがヵ]/g, 'ケ') + number : '';
}
