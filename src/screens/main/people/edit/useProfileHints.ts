import { TRAITS, type Trait } from '../../../../../domain/fields';
import { filledTraits } from '../../../../../domain/published';
import type { Friend } from '../../../../../domain/records';
import { useStrings } from '../../../../context/LanguageContext';
import { useSynced } from '../../../../hooks/useSynced';
import { wordNoted } from '../wordNoted';

interface ProfileHints {
  hints: Partial<Record<Trait, string>>;
  /** Warns that editing replaces a noted value. Also needed after the exchange has ended. */
  notice?: string;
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
  const hints = { ...noted, ...Object.fromEntries(marks) };
  if (following.length > 0) return { hints, notice: strings.people.edit.followsNotice };
  if (Object.keys(noted).length > 0) return { hints, notice: strings.people.edit.notedNotice };
  return { hints };
}
