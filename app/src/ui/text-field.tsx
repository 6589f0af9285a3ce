import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { createThemedStyles, FONTS, RADIUS, SPACING, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  label: string;
  hint?: string;
  error?: string;
  onBlur?(): void;
  ref?: Ref<TextInput>;
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONTS.body,
    fontSize: 17,
  },
  multiline: { minHeight: 140, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  focused: { borderColor: colors.sideBText, outlineColor: colors.sideBText, outlineWidth: 1, outlineStyle: 'solid' },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));

export function TextField({ label, hint, error, onBlur, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const handleBlur = (): void => {
    setIsFocused(false);
    onBlur?.();
  };
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
