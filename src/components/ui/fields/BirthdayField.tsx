import { useState, type ReactElement } from 'react';
import type { Birthday } from '../../../../domain/fields';
import { useStrings } from '../../../context/LanguageContext';
import BirthdaySheet from './BirthdaySheet';
import type { FieldProps } from './Field';
import SelectField from './SelectField';

export interface BirthdayFieldProps extends FieldProps {
  value: Birthday | undefined;
  onChange(birthday: Birthday | undefined): void;
}

export default function BirthdayField({
  value,
  onChange,
  ...field
}: BirthdayFieldProps): ReactElement {
  const { dates } = useStrings();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        {...field}
        icon="gift-outline"
        value={value && dates.birthday(value)}
        onPress={() => setOpen(true)}
        onClear={() => onChange(undefined)}
      />
      {open && (
        <BirthdaySheet
          label={field.label}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
