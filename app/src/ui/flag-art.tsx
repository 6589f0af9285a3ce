import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useColors } from './theme';

/** The app's mark: a flagstick whose pennant is split between the two sides' colours. */
export function FlagArt({ size, isOnBand }: { size: number; isOnBand?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Ellipse cx={56} cy={102} rx={52} ry={14} fill={isOnBand ? colors.bandRaised : colors.surfaceMuted} />
        <Ellipse cx={38} cy={102} rx={12} ry={4} fill={colors.band} />
        <Path d="M57 8 L114 29 L52.5 29 Z" fill={colors.sideA} />
        <Path d="M52.5 29 L114 29 L48 50 Z" fill={colors.sideB} />
        <Path d="M55 5 L60 5 L39.5 103 L34.5 103 Z" fill={isOnBand ? colors.onBand : colors.text} />
        <Circle cx={76} cy={97} r={7} fill={colors.accent} />
      </Svg>
    </View>
  );
}
