import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import TextField, { type TextFieldProps } from '../fields/TextField';
import { useBinding, type Binding, type Bound } from './useBinding';

interface Props<Values extends FieldValues, Parsed>
  extends Binding<Values, Parsed>, Omit<TextFieldProps, Bound | 'onChangeText'> {
  /** Hears what the user types, and not what the form is given with `setValue` or `reset`. */
  onChangeText?(text: string): void;
}

export default function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  onChangeText,
  onFocusChange,
  ...rest
}: Props<Values, Parsed>): ReactElement {
  const { value, onChange, onBlur, error, ref } = useBinding({ control, name });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value ?? ''}
      error={error}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onFocusChange={(focused) => {
        if (!focused) onBlur();
        onFocusChange?.(focused);
      }}
    />
  );
}
