import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useColors } from './theme';

/** Two players facing each other on the sides' colours. */
export function RivalsArt({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size * 1.5} height={size} viewBox="0 0 180 120">
        <Ellipse cx={90} cy={102} rx={84} ry={14} fill={colors.surfaceMuted} />
        <Path d="M27 20H96L79 100H10Z" fill={colors.sideA} />
        <Path d="M101 20H170L153 100H84Z" fill={colors.sideB} />
        <Circle cx={52} cy={55} r={13} fill={colors.onSide} />
        <Circle cx={126} cy={55} r={13} fill={colors.onSide} />
        <Path d="M25 100C25 64 73 64 73 100ZM99 100C99 64 147 64 147 100Z" fill={colors.onSide} />
        <Path d="M38 52C38 35 63 35 65 48H76V52Z" fill={colors.band} />
        <Path d="M140 52C140 35 115 35 113 48H102V52Z" fill={colors.accent} />
      </Svg>
    </View>
  );
}
