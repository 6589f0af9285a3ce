import { useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { DateTimeInputProps, DateTimePickerService } from '../src/services/date-time-picker';
import { FONTS, RADIUS, SPACING, useColors } from '../src/ui/theme';

const DATE_RANGE = { min: '1900-01-01', max: '2199-12-31' };

function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const colors = useColors();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // A partly typed value is invalid. It stays in the input until blur and never reaches `onChange`.
  const [partialValue, setPartialValue] = useState<string | null>(null);
  const handleChange = (input: HTMLInputElement): void => {
    setPartialValue(input.validity.valid ? null : input.value);
    if (input.validity.valid) onChange(input.value);
  };
  return (
    <input
      type={mode}
      aria-label={label}
      required
      {...(mode === 'date' && DATE_RANGE)}
      value={partialValue ?? value}
      onChange={(event) => handleChange(event.target)}
      onBlur={() => setPartialValue(null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 48,
        padding: `0 ${SPACING.md}px`,
        border: `1px solid ${colors.controlBorder}`,
        borderRadius: RADIUS.control,
        background: colors.surface,
        color: colors.text,
        colorScheme,
        fontFamily: FONTS.body,
        fontSize: 17,
      }}
    />
  );
}

export const dateTimePicker: DateTimePickerService = { DateTimeInput };
