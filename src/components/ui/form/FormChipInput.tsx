import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import ChipInput, { type ChipInputProps } from '../fields/ChipInput';
import { useBinding, type Binding, type Bound } from './useBinding';

type Props<Values extends FieldValues, Parsed> = Binding<Values, Parsed> &
  Omit<ChipInputProps, Bound>;

export default function FormChipInput<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Props<Values, Parsed>): ReactElement {
  const { value, onChange, error, ref } = useBinding({ control, name });
  return <ChipInput {...rest} ref={ref} value={value ?? []} onChange={onChange} error={error} />;
}
