import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TYPOGRAPHY, useColors, type ColorName } from './theme';

export type TextVariant = keyof typeof TYPOGRAPHY;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);
const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  centered: { textAlign: 'center' },
});

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={TYPOGRAPHY[variant].fontSize >= TYPOGRAPHY.figure.fontSize ? 1.4 : 2}
      style={[styles.base, variantStyles[variant], isCentered && styles.centered, { color: colors[color] }, style]}
      {...props}
    />
  );
}
