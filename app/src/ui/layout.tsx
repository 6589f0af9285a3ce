import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
});

export function Column({ gap = 'md', isFlexible, style, ...props }: StackProps): ReactNode {
  return <View style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  isFlexible,
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactNode {
  return (
    <View
      style={[styles.row, { gap: SPACING[gap] }, isFlexible && styles.flexible, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

const usePanelStyles = createThemedStyles((colors) => ({
  panel: { backgroundColor: colors.surface, borderRadius: RADIUS.control, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));

/** A flat surface. Leave `isPadded` off around `ListRow`s, which pad themselves. */
export function Panel({ isPadded, style, ...props }: ViewProps & { isPadded?: boolean }): ReactNode {
  const panelStyles = usePanelStyles();
  return <View style={[panelStyles.panel, isPadded && panelStyles.padded, style]} {...props} />;
}
