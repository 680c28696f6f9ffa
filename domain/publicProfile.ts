import { TRAITS, type Trait, type Traits } from './fields';

export const DEFAULT_VISIBLE_FIELDS: readonly Trait[] = ['nickname', 'reading'];

/** The only way a profile's values leave the phone or enter the database. */
export function visibleValues(
  values: Partial<Traits>,
  visibleFields: readonly Trait[],
): Partial<Traits> {
  return Object.fromEntries(
    TRAITS.filter((trait) => visibleFields.includes(trait) && values[trait] !== undefined).map(
      (trait) => [trait, values[trait]],
    ),
  );
}
