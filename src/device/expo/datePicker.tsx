import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { dayAt, localDate, timeAt } from '../../../domain/day';
import type { DatePicker, DatePickerProps } from '../datePicker';

type Mode = DatePickerProps['mode'];

interface Dates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function datesOf({ mode, value, min, max }: DatePickerProps): Dates {
  const toDate = (text: string): Date =>
    mode === 'date' ? localDate(text) : localDate(dayAt(new Date()), text);
  return {
    value: toDate(value),
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
  };
}

const textOf = (mode: Mode, date: Date): string => (mode === 'date' ? dayAt(date) : timeAt(date));

function Wheels(props: DatePickerProps): ReactElement {
  const { mode, label, language, onChange } = props;
  return (
    <DateTimePicker
      {...datesOf(props)}
      mode={mode}
      display="spinner"
      themeVariant="dark"
      locale={language}
      accessibilityLabel={label}
      onValueChange={(_, date) => onChange(textOf(mode, date))}
    />
  );
}

function Dialog(props: DatePickerProps): null {
  const { mode } = props;
  const dates = useEffectEvent(() => datesOf(props));
  const choose = useEffectEvent((date: Date) => props.onChange(textOf(mode, date)));
  const dismiss = useEffectEvent(() => props.onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...dates(),
      mode,
      // In the calendar, a year of birth is hundreds of swipes away.
      display: mode === 'date' ? 'spinner' : 'default',
      onValueChange: (_, date) => choose(date),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const datePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: Dialog }
    : { presentation: 'inline', Picker: Wheels };
