import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { FormField, type FormFieldProps } from './form';

/** The decimal pad has no plus sign on either platform. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'phone-pad' : 'numbers-and-punctuation';

export function HandicapField<Input extends FieldValues, Output>(
  props: Omit<FormFieldProps<Input, Output>, 'label'>,
): ReactNode {
  return (
    <FormField
      label="Handicap index"
      hint="Like 12.4, or +2.1 for a plus handicap."
      keyboardType={KEYBOARD_TYPE}
      autoCorrect={false}
      {...props}
    />
  );
}
