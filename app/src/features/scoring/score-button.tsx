import { memo, type ReactNode } from 'react';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface EntryButtonProps {
  text: string;
  label: string;
  isOutlined?: boolean;
  isSelected: boolean;
  onPress(): void;
}

interface ScoreButtonProps extends Omit<EntryButtonProps, 'text' | 'onPress'> {
  score: number;
  onSelect(score: number): void;
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  outlined: { borderWidth: 1.5, borderColor: colors.controlBorder },
  selected: { backgroundColor: colors.selected, borderColor: colors.selected },
  number: { fontSize: 26, lineHeight: 30 },
}));

export function EntryButton({ text, label, isOutlined, isSelected, onPress }: EntryButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, isOutlined && styles.outlined, isSelected && styles.selected]}
    >
      <Text variant="heading" color={isSelected ? 'onSelected' : 'text'} style={styles.number}>
        {text}
      </Text>
    </Touchable>
  );
}

export const ScoreButton = memo(function ScoreButton({ score, onSelect, ...props }: ScoreButtonProps): ReactNode {
  return <EntryButton text={String(score)} onPress={() => onSelect(score)} {...props} />;
});
