import { createRange, formatCount } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../ui/theme';

const styles = StyleSheet.create({ dots: { flexDirection: 'row', alignItems: 'center' } });

export function describeHoleStrokes(strokeCount: number): string {
  return `${strokeCount < 0 ? 'gives back' : 'gets'} ${formatCount(Math.abs(strokeCount), 'stroke')}`;
}

/** One filled dot for each stroke received, one hollow dot for each stroke given back. */
export function StrokeDots({ strokeCount, size }: { strokeCount: number; size: number }): ReactNode {
  const { text } = useColors();
  const dotStyle = {
    width: size,
    height: size,
    borderRadius: size,
    borderWidth: 1,
    borderColor: text,
    backgroundColor: strokeCount > 0 ? text : undefined,
  };
  return (
    <View style={[styles.dots, { gap: size / 3 }]}>
      {createRange(1, Math.abs(strokeCount)).map((dot) => (
        <View key={dot} style={dotStyle} />
      ))}
    </View>
  );
}
