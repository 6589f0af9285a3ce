import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface ScoreButtonProps {
  text: string;
  label: string;
  isPar?: boolean;
  isSelected: boolean;
  onPress(): void;
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  par: { borderWidth: 1.5, borderColor: colors.controlBorder },
  selected: { backgroundColor: colors.selected, borderColor: colors.selected },
  number: { fontSize: 26, lineHeight: 30 },
}));

export function ScoreButton({ text, label, isPar, isSelected, onPress }: ScoreButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, isPar && styles.par, isSelected && styles.selected]}
    >
      <Text variant="heading" color={isSelected ? 'onSelected' : 'text'} style={styles.number}>
        {text}
      </Text>
    </Touchable>
  );
}
