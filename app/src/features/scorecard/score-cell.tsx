import { PICKED_UP, type Gross } from '@golf/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { describeHoleStrokes, StrokeDots } from './stroke-dots';

interface ScoreCellProps {
  ballName: string;
  hole: number;
  gross: Gross;
  par: number;
  strokeCount: number;
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, height: 40, alignItems: 'center', justifyContent: 'center', paddingTop: 4 },
  mark: { width: 21, height: 21, alignItems: 'center', justifyContent: 'center' },
  underPar: { borderWidth: 1.5, borderRadius: 11, borderColor: colors.sideAText, outlineColor: colors.sideAText },
  overPar: { borderWidth: 1, borderColor: colors.controlBorder, outlineColor: colors.controlBorder },
  doubled: { outlineWidth: 1, outlineOffset: 1, outlineStyle: 'solid' },
  number: { fontSize: 16, lineHeight: 18 },
  dots: { position: 'absolute', top: 3 },
}));

/** A circle marks a score under par and a square one over par; two or more strokes double the outline. */
export function ScoreCell({ ballName, hole, gross, par, strokeCount }: ScoreCellProps): ReactNode {
  const styles = useStyles();
  const toPar = typeof gross === 'number' ? gross - par : 0;
  const scoreText = gross === PICKED_UP ? 'picked up' : (gross ?? 'no score');
  const strokesText = strokeCount === 0 ? '' : `, ${describeHoleStrokes(strokeCount)}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${ballName}, hole ${hole}: ${scoreText}${strokesText}`}
      style={styles.cell}
    >
      {strokeCount !== 0 && (
        <View style={styles.dots}>
          <StrokeDots strokeCount={strokeCount} size={4} />
        </View>
      )}
      <View
        style={[
          styles.mark,
          toPar < 0 && styles.underPar,
          toPar > 0 && styles.overPar,
          Math.abs(toPar) > 1 && styles.doubled,
        ]}
      >
        <Text variant="figure" color={toPar < 0 ? 'sideAText' : 'text'} allowFontScaling={false} style={styles.number}>
          {gross}
        </Text>
      </View>
    </View>
  );
}
