import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import BirthdayField, { type BirthdayFieldProps } from '../fields/BirthdayField';
import { useBinding, type Binding, type Bound } from './useBinding';

type Props<Values extends FieldValues, Parsed> = Binding<Values, Parsed> &
  Omit<BirthdayFieldProps, Bound>;

/** A cleared birthday is `null` in the form, where `undefined` would bring back the default. */
export default function FormBirthdayField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Props<Values, Parsed>): ReactElement {
  const { value, onChange, error } = useBinding({ control, name });
  return (
    <BirthdayField
      {...rest}
      value={value ?? undefined}
      onChange={(birthday) => onChange(birthday ?? null)}
      error={error}
    />
  );
}
