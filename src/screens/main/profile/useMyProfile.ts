import { useStore } from 'zustand';
import { TRAITS, type Trait, type Traits } from '../../../../domain/fields';
import { publicTraits, traitsOf } from '../../../../domain/myProfile';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';

interface MyProfileView {
  shareId: string | undefined;
  traits: Traits;
  visibleFields: readonly Trait[];
  /** Exactly what others see. */
  shown: Partial<Traits>;
  /** The names of those fields as one line, which is empty if there are none. */
  shownNames: string;
}

export function useMyProfile(): MyProfileView {
  const { fields, profile: words } = useStrings();
  const profile = useStore(useAccount().profile);
  const shown = publicTraits(profile);
  return {
    shareId: profile.shareId,
    traits: traitsOf(profile),
    visibleFields: profile.visibleFields,
    shown,
    shownNames: words.fieldList(
      TRAITS.filter((trait) => trait in shown).map((trait) => fields[trait]),
    ),
  };
}
