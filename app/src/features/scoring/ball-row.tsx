import { createRange, type Gross, type Side } from '@golf/core';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../ui/layout';
import { SlantedFill } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { getSideFill } from '../rounds/side-colors';
import { describeHoleStrokes, StrokeDots } from '../scorecard/stroke-dots';
import { ScoreButton } from './score-button';
import { ScoreSheet } from './score-sheet';

/** All props are primitives or stable callbacks, so that a score re-renders only its own row. */
interface BallRowProps {
  ballId: string;
  ballName: string;
  side: Side | null;
  hole: number;
  par: number;
  gross: Gross;
  strokeCount: number;
  detail: string;
  onScore(ballId: string, hole: number, gross: Gross): void;
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  sideMarker: { width: 6, height: 16, marginLeft: SPACING.xxs },
  detail: { maxWidth: '50%' },
}));

export const BallRow = memo(function BallRow({
  ballId,
  ballName,
  side,
  hole,
  par,
  gross,
  strokeCount,
  detail,
  onScore,
}: BallRowProps): ReactNode {
  const styles = useStyles();
  // Holds the hole that the sheet was opened for, so that an automatic advance cannot redirect its entry.
  const [sheetCell, setSheetCell] = useState<Pick<BallRowProps, 'hole' | 'par' | 'gross'> | null>(null);
  const quickScores = createRange(par - 1, par + 3);
  const isOtherEntry = gross !== null && !quickScores.some((score) => score === gross);
  return (
    <View style={styles.row}>
      <Row>
        <Row isFlexible>
          {side && (
            <View style={styles.sideMarker}>
              <SlantedFill color={getSideFill(side)} />
            </View>
          )}
          <Text variant="bodyStrong" numberOfLines={1}>
            {ballName}
          </Text>
          {strokeCount !== 0 && (
            <View accessible role="img" aria-label={`${ballName} ${describeHoleStrokes(strokeCount)}`}>
              <StrokeDots strokeCount={strokeCount} size={9} />
            </View>
          )}
        </Row>
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.detail}>
          {detail}
        </Text>
      </Row>
      <Row gap="xs" role="radiogroup" aria-label={`${ballName} on hole ${hole}`}>
        {quickScores.map((score, index) => (
          <ScoreButton
            key={index}
            text={String(score)}
            label={`${ballName}: ${score} on hole ${hole}`}
            isPar={score === par}
            isSelected={score === gross}
            onPress={() => onScore(ballId, hole, score)}
          />
        ))}
        <ScoreButton
          text={isOtherEntry ? String(gross) : '···'}
          label={`${ballName}: other score on hole ${hole}`}
          isSelected={isOtherEntry}
          onPress={() => setSheetCell({ hole, par, gross })}
        />
      </Row>
      {sheetCell && (
        <ScoreSheet
          ballName={ballName}
          {...sheetCell}
          onSelect={(selectedGross) => onScore(ballId, sheetCell.hole, selectedGross)}
          onClose={() => setSheetCell(null)}
        />
      )}
    </View>
  );
});
