import type { ReactElement } from 'react';
import { CHIP_TRAITS, TRAITS, type Trait, type Traits } from '../../domain/fields';
import { isBlank } from '../../domain/text';
import { useStrings } from '../context/LanguageContext';
import { wordTrait } from '../i18n/wordTrait';
import { CHIP_TINTS } from './chipTints';
import { ChipList, Field, Text } from './ui';

const IN_THE_HEADER: readonly Trait[] = ['nickname', 'reading'];

interface Props {
  traits: Partial<Traits>;
  /** A line beneath a trait. The nickname and reading are drawn only if they have one. */
  remarks?: Partial<Record<Trait, string>>;
}

/** Someone's filled-in traits, to go inside a `Card`. */
export default function TraitsView({ traits, remarks = {} }: Props): ReactElement {
  const strings = useStrings();
  const shown = TRAITS.filter(
    (trait) => !isBlank(traits[trait]) && (remarks[trait] || !IN_THE_HEADER.includes(trait)),
  );
  return (
    <>
      {shown.map((trait) => {
        const list = CHIP_TRAITS.find((chipTrait) => chipTrait === trait);
        return (
          <Field key={trait} label={strings.fields[trait]}>
            {list ? (
              <ChipList chips={traits[list] ?? []} tint={CHIP_TINTS[list]} />
            ) : (
              <Text selectable>{wordTrait(strings, traits[trait])}</Text>
            )}
            {remarks[trait] ? (
              <Text preset="small" tone="faint">
                {remarks[trait]}
              </Text>
            ) : null}
          </Field>
        );
      })}
    </>
  );
}
