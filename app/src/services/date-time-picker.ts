import type { ComponentType } from 'react';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** The accessible name. */
  label: string;
  /** YYYY-MM-DD for a date and HH:MM for a time, with no time zone. */
  value: string;
  onChange(value: string): void;
}

export interface DateTimePickerService {
  /** Shows `value`, and opens the platform's picker when pressed. */
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
