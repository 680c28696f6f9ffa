import { useState, type ReactElement, type ReactNode } from 'react';
import type { z } from 'zod';
import { unionChips } from '../../domain/chips';
import { CHIP_TRAITS, LIMITS, type Trait, type traitsSchema } from '../../domain/fields';
import { mostUsedChips } from '../../domain/mostUsedChips';
import { useAccount } from '../context/AppContext';
import { useStrings } from '../context/LanguageContext';
import { partOf, type FormWith } from './formPart';
import NameFields from './NameFields';
import { FormBirthdayField, FormChipInput, FormTextField } from './ui';

interface Props {
  form: FormWith<z.input<typeof traitsSchema>>;
  hints?: Partial<Record<Trait, string>>;
  /** Says which row of the kana index the nickname goes under. */
  indexed?: boolean;
  autoFocus?: boolean;
  belowName?: ReactNode;
}

/** The fields that a friend and the user's own profile have in common. */
export default function TraitFields({ form, hints = {}, belowName, ...name }: Props): ReactElement {
  const { fields, forms } = useStrings();
  const { notebook } = useAccount();
  const { control } = partOf(form);
  const [chipLists] = useState(() => {
    const people = notebook.getState().book.people();
    return CHIP_TRAITS.map((trait) => ({
      trait,
      suggestions: unionChips(mostUsedChips(people, trait), forms.commonChips[trait]),
    }));
  });

  return (
    <>
      <NameFields
        {...name}
        form={form}
        name="nickname"
        label={fields.nickname}
        limit={LIMITS.nickname}
        hint={hints.nickname}
        readingHint={hints.reading}
      >
        {belowName}
      </NameFields>
      <FormTextField
        control={control}
        name="appearance"
        label={fields.appearance}
        placeholder={forms.appearanceExample}
        hint={hints.appearance}
        limit={LIMITS.appearance}
      />
      {chipLists.map(({ trait, suggestions }) => (
        <FormChipInput
          key={trait}
          control={control}
          name={trait}
          label={fields[trait]}
          hint={hints[trait]}
          suggestions={suggestions}
        />
      ))}
      <FormBirthdayField
        control={control}
        name="birthday"
        label={fields.birthday}
        hint={hints.birthday}
      />
    </>
  );
}
