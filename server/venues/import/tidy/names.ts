import { LIMITS } from '../../../../domain/fields';
import { isReading } from '../../../../domain/kana';
import { cleanText } from '../../../../domain/text';

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const SPACES = /[\s\p{Cc}]+/gu;
/** What publishers put in a cell to say that there is nothing, or that it is withheld. */
const WITHHELD =
  /^(?:[-‐−―—ー*※・]+|\(?(?:なし|無し|不明|非公開|非公表|屋号なし)\)?|#?n\/a|null)$/i;
/** Older systems type ー as a minus sign or a rule. */
const DASH_FOR_LONG_VOWEL = /(?<=[ぁ-ゖァ-ヶ])[−―─]/g;
const COMPANY_FORM =
  /(?:株式|有限|合[同資名])会社|\([株有同資]\)|(?:カブシキ|ユウゲン|ゴウドウ)[カガ]イシ[ャヤ]|(?:かぶしき|ゆうげん|ごうどう)[かが]いし[ゃや]/g;

/** One line in the usual widths: ｃａｆｅ becomes cafe, and ﾊﾞｰ becomes バー. */
export function tidyText(text: string): string {
  if (!text) return '';
  // NFKC alone would turn ハ゛ー into ハ, a space and a stray mark.
  const voiced = text.replaceAll('゛', '\u3099').replaceAll('゜', '\u309a');
  const line = cleanText(voiced.normalize('NFKC').replace(INVISIBLE, '').replace(SPACES, ' '));
  return WITHHELD.test(line) ? '' : line;
}

export function cutTo(limit: number, text: string): string {
  return text.length <= limit ? text : [...text].slice(0, limit).join('').trim();
}

export function tidyName(text: string): string {
  const name = tidyText(text).replace(DASH_FOR_LONG_VOWEL, 'ー').replace(COMPANY_FORM, '');
  return cutTo(LIMITS.shopName, name.replace(/ {2,}/g, ' ').trim());
}

/**
 * A reading that a shop may hold. Stray digits, letters and kanji are dropped; if the kana that
 * are left no longer say the name, there is no reading.
 */
export function tidyReading(text: string): string {
  const written = cutTo(LIMITS.reading, tidyName(text));
  if (isReading(written)) return written;
  const letters = [
    ...written.replace(/(?<=[ぁ-ゖァ-ヶ])-/g, 'ー').replace(/[^\p{L}\p{N} ・]/gu, ''),
  ];
  const kana = letters.filter(isReading);
  const saysTheName = kana[0] === letters[0] && kana.length * 2 >= letters.length;
  return saysTheName ? tidyText(kana.join('')) : '';
}

/** Mappers and clerks sometimes mark a closure in the name alone: 楽々亭(閉店). */
export function isMarkedClosed(name: string): boolean {
  return /[(【[](?:閉店|廃業|閉業|(?:permanently )?closed)[^)】\]]{0,2}[)】\]]/i.test(name);
}
