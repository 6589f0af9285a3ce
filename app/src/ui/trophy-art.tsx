import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useColors } from './theme';

/** A cup in front of the two sides' colours, at the slant of the app's tags. */
export function TrophyArt({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <G transform="translate(13 0) skewX(-12)">
          <Path d="M8 62 H59 V100 H8 Z" fill={colors.sideA} />
          <Path d="M61 62 H112 V100 H61 Z" fill={colors.sideB} />
          <Path
            d="M36 18 H21 V28 Q21 46 42 50 M84 18 H99 V28 Q99 46 78 50"
            fill="none"
            stroke={colors.accent}
            strokeWidth={5}
          />
          <Path d="M34 6 H86 V36 Q86 62 65 68 V84 L76 94 H44 L55 84 V68 Q34 62 34 36 Z" fill={colors.accent} />
          <Path d="M52 18 H55.5 L74 27 L55.5 36 V52 H52 Z" fill={colors.onAccent} />
          <Path d="M36 94 H84 V112 H36 Z" fill={colors.onBandMuted} />
          <Path d="M48 101 H72 V105 H48 Z" fill={colors.band} />
        </G>
      </Svg>
    </View>
  );
}
