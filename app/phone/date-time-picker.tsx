import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimeInputProps, DateTimePickerService } from '../src/services/date-time-picker';
import { Button } from '../src/ui/button';
import { formatDate } from '../src/ui/format-date';
import { formatTime, parseTime } from '../src/ui/format-time';
import { MIN_TOUCH_SIZE } from '../src/ui/theme';

const styles = StyleSheet.create({ compactPicker: { alignSelf: 'flex-start', minHeight: MIN_TOUCH_SIZE } });

function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const isDate = mode === 'date';
  const pickerProps = {
    mode,
    value: isDate ? new Date(`${value}T12:00:00`) : parseTime(value),
    onValueChange: (_event: unknown, date: Date) => onChange(lightFormat(date, isDate ? 'yyyy-MM-dd' : 'HH:mm')),
  };
  if (Platform.OS === 'ios')
    return (
      <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} style={styles.compactPicker} />
    );

  // Android's picker is a dialog with no inline control.
  const text = isDate ? formatDate(value) : formatTime(value);
  return (
    <Button
      label={text}
      accessibilityLabel={`${label}: ${text}`}
      variant="secondary"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}

export const dateTimePicker: DateTimePickerService = { DateTimeInput };
