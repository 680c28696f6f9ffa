import type { Strings } from '../../../i18n';
import { wordTrait } from '../../../i18n/wordTrait';
import type { Values } from './pairing';

/** The fields of which a merge keeps one value. */
export const SINGLE_FIELDS = [
  'nickname',
  'name',
  'reading',
  'appearance',
  'birthday',
  'address',
  'phone',
] as const;

export function wordField(
  strings: Strings,
  name: keyof Values,
  values: Values,
): { label: string; text: string } {
  const field = name as (typeof SINGLE_FIELDS)[number];
  return {
    label: strings.fields[field === 'name' ? 'shopName' : field],
    text: wordTrait(strings, values[field]),
  };
}
