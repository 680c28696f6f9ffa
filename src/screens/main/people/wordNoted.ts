import type { Trait } from '../../../../domain/fields';
import { notedTraits } from '../../../../domain/published';
import type { Friend } from '../../../../domain/records';
import type { Strings } from '../../../i18n';
import { wordTrait } from '../../../i18n/wordTrait';

/** "You noted: …" for each trait where a friend's profile lies over something else the user typed. */
export function wordNoted(strings: Strings, friend: Friend): Partial<Record<Trait, string>> {
  return Object.fromEntries(
    Object.entries(notedTraits(friend)).map(([trait, value]) => [
      trait,
      strings.people.detail.youNoted(wordTrait(strings, value)),
    ]),
  );
}
