import type { ComponentType } from 'react';
import type { Language } from '../../domain/language';

export interface DatePickerProps {
  /** Values are `YYYY-MM-DD` for a date and `HH:mm` for a time, in no time zone. */
  mode: 'date' | 'time';
  label: string;
  language: Language;
  value: string;
  min?: string;
  max?: string;
  onChange(value: string): void;
  onDismiss(): void;
}

export interface DatePicker {
  /**
   * An `inline` picker is drawn in our sheet and reports every turn of its wheels. A `dialog` opens
   * itself when mounted, and reports once: a change or a dismissal.
   */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DatePickerProps>;
}
