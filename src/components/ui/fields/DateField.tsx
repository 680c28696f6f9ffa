import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../context/LanguageContext';
import DatePickerSheet, { type DateChoice } from './DatePickerSheet';
import type { FieldProps } from './Field';
import SelectField from './SelectField';

export interface DateFieldProps extends FieldProps, Omit<DateChoice, 'mode'> {
  mode?: DateChoice['mode'];
}

export default function DateField({
  mode = 'date',
  hint,
  error,
  ...choice
}: DateFieldProps): ReactElement {
  const { dates } = useStrings();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        label={choice.label}
        hint={hint}
        error={error}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        value={mode === 'date' ? dates.dayWithWeekday(choice.value) : choice.value}
        onPress={() => setOpen(true)}
      />
      {open && <DatePickerSheet mode={mode} {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
