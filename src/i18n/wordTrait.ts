import type { Trait, Traits } from '../../domain/fields';
import type { Strings } from './en';

/** Any trait's value as one line of text, which is empty if the trait is. */
export function wordTrait({ controls, dates }: Strings, value: Traits[Trait] = ''): string {
  if (typeof value === 'string') return value;
  return Array.isArray(value) ? controls.list(value) : dates.birthday(value);
}
