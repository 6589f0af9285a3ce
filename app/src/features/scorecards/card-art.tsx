import { createRange } from '@golf/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { createThemedStyles, PALETTES, RADIUS, SPACING } from '../../ui/theme';

const COLUMN_LINES = createRange(0, 8)
  .map((column) => `M${78 + column * 14} 46V118`)
  .join('');
const ROW_LINES = 'M36 64H204M36 82H204M36 100H204';
const FRAME_CORNERS = 'M14 38V12H40M200 12H226V38M226 112V138H200M40 138H14V112';

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    alignItems: 'center',
    padding: SPACING.xl,
    borderRadius: RADIUS.control,
    backgroundColor: colors.bandRaised,
  },
}));

/** A paper scorecard inside a viewfinder. */
export function CardArt(): ReactNode {
  const styles = useStyles();
  const colors = PALETTES.light;
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={240} height={150} viewBox="0 0 240 150">
        <G transform="rotate(-3 120 75)">
          <Rect x={36} y={30} width={168} height={88} fill={colors.surface} />
          <Rect x={36} y={30} width={168} height={16} fill={colors.sideB} />
          <Rect x={36} y={46} width={168} height={18} fill={colors.surfaceMuted} />
          <Path d={COLUMN_LINES + ROW_LINES} stroke={colors.onBandMuted} />
          <Path d="M43 73H68M43 91H62M43 109H66" stroke={colors.text} strokeWidth={3} />
          <Circle cx={113} cy={73} r={4.5} stroke={colors.sideA} strokeWidth={1.5} fill="none" />
          <Circle cx={183} cy={109} r={4.5} stroke={colors.sideA} strokeWidth={1.5} fill="none" />
          <Rect x={151} y={87} width={8} height={8} stroke={colors.text} strokeWidth={1.5} fill="none" />
        </G>
        <Path d={FRAME_CORNERS} stroke={colors.accent} strokeWidth={4} fill="none" />
      </Svg>
    </View>
  );
}
