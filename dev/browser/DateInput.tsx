import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../src/device/datePicker';

/** Like a phone's wheels, it reports only whole values that are within range. */
export default function DateInput(props: DatePickerProps): ReactElement {
  const { mode, label, language, value, min, max, onChange } = props;
  return (
    <input
      className="date-picker"
      type={mode}
      aria-label={label}
      lang={language}
      defaultValue={value}
      min={min}
      max={max}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}
