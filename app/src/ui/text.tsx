import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { createThemedStyles, TYPOGRAPHY, type ColorName } from './theme';

export type TextVariant = keyof typeof TYPOGRAPHY;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const MAX_DISPLAY_LENGTH = 30;

const variantStyles = StyleSheet.create(TYPOGRAPHY);
const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  centered: { textAlign: 'center' },
});

/** A long headline is set smaller, so that it takes about the same room as a short one. */
export function getHeadlineVariant(headline: string): TextVariant {
  return headline.length > MAX_DISPLAY_LENGTH ? 'title' : 'display';
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={TYPOGRAPHY[variant].fontSize >= TYPOGRAPHY.figure.fontSize ? 1.4 : 2}
      style={[styles.base, variantStyles[variant], isCentered && styles.centered, colorStyles[color], style]}
      {...props}
    />
  );
}
