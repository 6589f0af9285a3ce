import { TextInput } from 'react-native';

export const dateTimePicker = {
  DateTimeInput: ({ label, value, onChange }) => <TextInput aria-label={label} value={value} onChangeText={onChange} />,
};
