import { TRAITS, type Trait } from '../../../../../domain/fields';
import { filledTraits } from '../../../../../domain/published';
import type { Friend } from '../../../../../domain/records';
import { useStrings } from '../../../../context/LanguageContext';
import { useSynced } from '../../../../hooks/useSynced';
import { wordNoted } from '../wordNoted';

interface ProfileHints {
  hints: Partial<Record<Trait, string>>;
  follows: boolean;
}

/** Marks the fields that follow a linked friend's profile, and what the user had noted in them. */
export function useProfileHints(friend: Friend | undefined): ProfileHints {
  const strings = useStrings();
  const published = useSynced(friend) ? filledTraits(friend?.published) : {};
  const following = TRAITS.filter((trait) => trait in published);
  const noted = friend ? wordNoted(strings, friend) : {};
  const marks = following.map((trait) => [
    trait,
    `${strings.people.edit.follows}\n${noted[trait] ?? ''}`.trim(),
  ]);
  return { hints: { ...noted, ...Object.fromEntries(marks) }, follows: following.length > 0 };
}
