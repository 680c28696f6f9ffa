import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import DateField, { type DateFieldProps } from '../fields/DateField';
import { useBinding, type Binding, type Bound } from './useBinding';

type Props<Values extends FieldValues, Parsed> = Binding<Values, Parsed> &
  Omit<DateFieldProps, Bound>;

export default function FormDateField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Props<Values, Parsed>): ReactElement {
  const { value, onChange, error } = useBinding({ control, name });
  return <DateField {...rest} value={value} onChange={onChange} error={error} />;
}
