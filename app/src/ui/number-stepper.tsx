import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { createThemedStyles, RADIUS } from './theme';

interface NumberStepperProps {
  label: string;
  value: number;
  /** Shown in place of `value`. */
  valueText?: string;
  min: number;
  max: number;
  onChange(value: number): void;
}

const useStyles = createThemedStyles((colors) => ({
  control: { borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted },
  value: { minWidth: 56 },
}));

export function NumberStepper({ label, value, valueText, min, max, onChange }: NumberStepperProps): ReactNode {
  const styles = useStyles();
  return (
    <Row>
      <Column isFlexible>
        <Text variant="bodyStrong">{label}</Text>
      </Column>
      <Row gap="xxs" style={styles.control}>
        <IconButton
          icon={Minus}
          label={`${label}: lower`}
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="figure" isCentered aria-live="polite" style={styles.value}>
          {valueText ?? value}
        </Text>
        <IconButton
          icon={Plus}
          label={`${label}: higher`}
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Row>
  );
}
