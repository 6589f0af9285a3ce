import type { ReactNode } from 'react';
import { useServices } from '../services/context';
import type { DateTimeInputProps } from '../services/date-time-picker';
import { Column } from './layout';
import { Text } from './text';

function PickerField(props: DateTimeInputProps): ReactNode {
  const { DateTimeInput } = useServices().dateTimePicker;
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted" aria-hidden>
        {props.label}
      </Text>
      <DateTimeInput {...props} />
    </Column>
  );
}

/** `value` is YYYY-MM-DD. */
export function DateField(props: Omit<DateTimeInputProps, 'mode'>): ReactNode {
  return <PickerField mode="date" {...props} />;
}

/** `value` is HH:MM. */
export function TimeField(props: Omit<DateTimeInputProps, 'mode'>): ReactNode {
  return <PickerField mode="time" {...props} />;
}
