import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createThemedStyles, SPACING } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Must not hold controls when `onPress` is set. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Makes the row a radio button, or a checkbox with `isMultiSelect`. */
  isSelected?: boolean;
  isMultiSelect?: boolean;
  isDestructive?: boolean;
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  mark: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  squareMark: { borderRadius: 4 },
  selectedMark: { backgroundColor: colors.selected, borderColor: colors.selected },
}));

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  isSelected,
  isMultiSelect,
  isDestructive,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const color = isDestructive ? 'danger' : 'text';
  const isSelectable = isSelected !== undefined;
  const content = (
    <>
      {isSelectable && (
        <View style={[styles.mark, isMultiSelect && styles.squareMark, isSelected && styles.selectedMark]}>
          {isSelected && <Icon glyph={Check} color="onSelected" size={16} />}
        </View>
      )}
      {icon ? <Icon glyph={icon} color={color} /> : leading}
      <Column gap="xxs" isFlexible>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {onPress && !isSelectable && !trailing && <Icon glyph={ChevronRight} color="textMuted" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const selectionRole = isMultiSelect ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={isSelectable ? selectionRole : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}
