import { createRange, type Gross, type Side } from '@golf/core';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../ui/layout';
import { memoByValue } from '../../ui/memo-by-value';
import { SlantedFill } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { getSideFill } from '../rounds/side-colors';
import { describeHoleStrokes, StrokeDots } from '../scorecard/stroke-dots';
import type { HoleStrokes } from './ball-details';
import { EntryButton, ScoreButton } from './score-button';
import { ScoreSheet } from './score-sheet';

/** All props are plain values or stable callbacks, so that a score re-renders only its own row. */
interface BallRowProps {
  ballId: string;
  ballName: string;
  side: Side | null;
  hole: number;
  par: number;
  gross: Gross;
  strokes: HoleStrokes[];
  detail: string;
  onScore(ballId: string, hole: number, gross: Gross): void;
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.xs + 1,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  sideMarker: { width: 6, height: 16, marginLeft: SPACING.xxs },
  name: { flexShrink: 0, maxWidth: '55%' },
  detail: { flex: 1, textAlign: 'right' },
  strokes: { flexShrink: 1 },
  buttons: { flexGrow: 1, maxHeight: 60, alignItems: 'stretch' },
}));

function StrokesLabel({ ballName, matchLabel, strokeCount }: HoleStrokes & { ballName: string }): ReactNode {
  const label = `${ballName} ${describeHoleStrokes(strokeCount)}`;
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={matchLabel ? `${label}, ${matchLabel}` : label}
      style={useStyles().strokes}
    >
      <StrokeDots strokeCount={strokeCount} size={9} />
      {matchLabel !== null && (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {matchLabel}
        </Text>
      )}
    </Row>
  );
}

const BallHeading = memoByValue(function BallHeading({
  ballName,
  side,
  strokes,
}: Pick<BallRowProps, 'ballName' | 'side' | 'strokes'>): ReactNode {
  const styles = useStyles();
  return (
    <>
      {side && (
        <View style={styles.sideMarker}>
          <SlantedFill color={getSideFill(side)} />
        </View>
      )}
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {ballName}
      </Text>
      {strokes.map((entry, index) => (
        <StrokesLabel key={index} ballName={ballName} {...entry} />
      ))}
    </>
  );
});

export const BallRow = memoByValue(function BallRow({
  ballId,
  ballName,
  side,
  hole,
  par,
  gross,
  strokes,
  detail,
  onScore,
}: BallRowProps): ReactNode {
  const styles = useStyles();
  // Holds the hole that the sheet was opened for, so that an automatic advance cannot redirect its entry.
  const [sheetCell, setSheetCell] = useState<Pick<BallRowProps, 'hole' | 'par' | 'gross'> | null>(null);
  const quickScores = createRange(par - 1, par + 3);
  const isOtherEntry = gross !== null && !quickScores.some((score) => score === gross);
  const enterScore = useCallback((score: number) => onScore(ballId, hole, score), [ballId, hole, onScore]);
  return (
    <View style={styles.row}>
      <Row>
        <BallHeading ballName={ballName} side={side} strokes={strokes} />
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.detail}>
          {detail}
        </Text>
      </Row>
      <Row gap="xs" role="radiogroup" aria-label={`${ballName} on hole ${hole}`} style={styles.buttons}>
        {quickScores.map((score, index) => (
          <ScoreButton
            key={index}
            score={score}
            label={`${ballName}: ${score} on hole ${hole}`}
            isOutlined={score === par}
            isSelected={score === gross}
            onSelect={enterScore}
          />
        ))}
        <EntryButton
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
