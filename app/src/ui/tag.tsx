import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { SLANT, SPACING, useColors, type ColorName } from './theme';

const TONES = {
  neutral: ['surfaceMuted', 'text'],
  accent: ['accent', 'onAccent'],
  band: ['bandRaised', 'onBand'],
  level: ['level', 'onSide'],
  sideA: ['sideA', 'onSide'],
  sideB: ['sideB', 'onSide'],
} satisfies Record<string, [background: ColorName, foreground: ColorName]>;

export type TagTone = keyof typeof TONES;

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
  },
  slant: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, transform: SLANT },
});

/** Fills its parent with a slanted background. */
export function SlantedFill({ color }: { color: ColorName }): ReactNode {
  return <View style={[styles.slant, { backgroundColor: useColors()[color] }]} />;
}

export function Tag({ label, tone = 'neutral', icon }: { label: string; tone?: TagTone; icon?: Glyph }): ReactNode {
  const [background, foreground] = TONES[tone];
  return (
    <View style={styles.tag}>
      <SlantedFill color={background} />
      {icon && <Icon glyph={icon} color={foreground} size={14} />}
      <Text variant="label" color={foreground} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}
