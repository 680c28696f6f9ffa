import { TRAITS, type Trait } from '../../../../../domain/fields';
import { filledTraits } from '../../../../../domain/published';
import type { Friend } from '../../../../../domain/records';
import { useStrings } from '../../../../context/LanguageContext';
import { useSynced } from '../../../../hooks/useSynced';
import { wordNoted } from '../wordNoted';

/** A hint for each field that follows a linked friend's profile, if any does. */
export function useProfileHints(
  friend: Friend | undefined,
): Partial<Record<Trait, string>> | undefined {
  const strings = useStrings();
  const synced = useSynced(friend);
  const following = TRAITS.filter((trait) => trait in filledTraits(friend?.published));
  if (!friend || !synced || following.length === 0) return undefined;

  const noted = wordNoted(strings, friend);
  return Object.fromEntries(
    following.map((trait) => [
      trait,
      `${strings.people.edit.follows}\n${noted[trait] ?? ''}`.trim(),
    ]),
  );
}
