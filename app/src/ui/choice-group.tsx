import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { Touchable } from './touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceGroupProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

const useStyles = createThemedStyles((colors) => ({
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.selected },
}));

/** A single choice among a few short options. It wraps on narrow screens. */
export function ChoiceGroup<Value>({
  label,
  isLabelHidden,
  hint,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <Row role="radiogroup" aria-label={label} gap="xs" isWrapping>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={String(choice.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
              style={[styles.choice, isSelected && styles.selected]}
            >
              <Text variant="bodyStrong" color={isSelected ? 'onSelected' : 'text'} isCentered>
                {choice.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
