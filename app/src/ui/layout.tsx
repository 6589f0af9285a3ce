import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING, useColors, type ColorName } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
  panel: { borderRadius: RADIUS.control, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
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

interface PanelProps extends ViewProps {
  isPadded?: boolean;
  /** Text on a navy fill takes the `onBand` colours. */
  fill?: ColorName;
}

/** A flat surface. Leave `isPadded` off around `ListRow`s, which pad themselves. */
export function Panel({ isPadded, fill = 'surface', style, ...props }: PanelProps): ReactNode {
  const backgroundColor = useColors()[fill];
  return <View style={[styles.panel, { backgroundColor }, isPadded && styles.padded, style]} {...props} />;
}
