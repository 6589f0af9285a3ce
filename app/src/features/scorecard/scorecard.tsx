import {
  createRange,
  formatToPar,
  getBallName,
  getBallTee,
  getItem,
  listRoundBalls,
  sumGrossScores,
  sumNumbers,
} from '@golf/core';
import type { Ball, GrossTotal, MatchResult, PublicRound } from '@golf/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { ScoreCell } from './score-cell';

interface ScorecardProps {
  round: PublicRound;
  /** The match whose stroke dots are shown. */
  matchResult: MatchResult | undefined;
  /** Defaults to every ball of the round. */
  balls?: Ball[];
}

const NINES = [
  { label: 'Out', holes: createRange(1, 9) },
  { label: 'In', holes: createRange(10, 18) },
];

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 24 },
  headerRow: { backgroundColor: colors.bandRaised, minHeight: 28 },
  courseRow: { backgroundColor: colors.surfaceMuted },
  ballRow: { borderTopWidth: 1, borderTopColor: colors.border },
  name: { width: '17%', paddingLeft: SPACING.sm - 2, flexShrink: 0 },
  holeColumn: { flex: 1, textAlign: 'center', letterSpacing: 0 },
  total: { width: '9%', textAlign: 'center', flexShrink: 0, letterSpacing: 0 },
  totalsRow: { paddingHorizontal: SPACING.sm - 2, minHeight: 34 },
  totalsColumn: { width: 48, textAlign: 'right', flexShrink: 0 },
}));

/** An asterisk marks a total that leaves out a picked-up hole. */
function formatGrossTotal({ gross, holedCount, hasPickUp }: GrossTotal): string {
  return holedCount === 0 ? '' : `${gross}${hasPickUp ? '*' : ''}`;
}

function FigureRow({
  label,
  figures,
  total,
  isHeader,
}: {
  label: string;
  figures: number[];
  total?: string | number;
  isHeader?: boolean;
}): ReactNode {
  const styles = useStyles();
  const textProps = { variant: 'label', color: isHeader ? 'onBand' : 'textMuted', allowFontScaling: false } as const;
  return (
    <View style={[styles.row, isHeader ? styles.headerRow : styles.courseRow]}>
      <Text {...textProps} style={styles.name}>
        {label}
      </Text>
      {figures.map((figure, index) => (
        <Text key={index} {...textProps} style={styles.holeColumn}>
          {figure}
        </Text>
      ))}
      <Text {...textProps} style={styles.total}>
        {total}
      </Text>
    </View>
  );
}

function NineTable({
  round,
  matchResult,
  balls,
  label,
  holes,
}: ScorecardProps & { balls: Ball[]; label: string; holes: number[] }): ReactNode {
  const styles = useStyles();
  const mainTee = getBallTee(round, getItem(balls, 0));
  const pars = holes.map((hole) => getItem(mainTee.pars, hole - 1));
  return (
    <Panel>
      <FigureRow label="Hole" figures={holes} total={label} isHeader />
      <FigureRow label="Par" figures={pars} total={sumNumbers(pars)} />
      <FigureRow label="Hcp" figures={holes.map((hole) => getItem(mainTee.holeHandicaps, hole - 1))} />
      {balls.map((ball) => {
        const ballName = getBallName(round, ball);
        const ballPars = getBallTee(round, ball).pars;
        const strokes = matchResult?.balls.find(({ id }) => id === ball.id)?.strokes;
        return (
          <View key={ball.id} style={[styles.row, styles.ballRow]}>
            <Text
              variant="caption"
              numberOfLines={ball.playerIds.length > 1 ? 2 : 1}
              allowFontScaling={false}
              style={styles.name}
            >
              {ballName}
            </Text>
            {holes.map((hole) => (
              <ScoreCell
                key={hole}
                ballName={ballName}
                hole={hole}
                gross={round.scores[ball.id]?.[hole]?.gross ?? null}
                par={getItem(ballPars, hole - 1)}
                strokeCount={strokes?.[round.holes.indexOf(hole)] ?? 0}
              />
            ))}
            <Text variant="figure" allowFontScaling={false} style={styles.total}>
              {formatGrossTotal(sumGrossScores(round, ball, holes))}
            </Text>
          </View>
        );
      })}
    </Panel>
  );
}

function TotalsTable({ round, balls }: { round: PublicRound; balls: Ball[] }): ReactNode {
  const styles = useStyles();
  const rows = balls.map((ball) => ({ ball, total: sumGrossScores(round, ball, round.holes) }));
  return (
    <>
      <Panel>
        <Row style={[styles.totalsRow, styles.headerRow]}>
          <Column isFlexible>
            <Text variant="label" color="onBand">
              Total
            </Text>
          </Column>
          <Text variant="label" color="onBand" allowFontScaling={false} style={styles.totalsColumn}>
            To par
          </Text>
          <Text variant="label" color="onBand" allowFontScaling={false} style={styles.totalsColumn}>
            Gross
          </Text>
        </Row>
        {rows.map(({ ball, total }) => (
          <Row key={ball.id} style={[styles.totalsRow, styles.ballRow]}>
            <Column isFlexible>
              <Text>{getBallName(round, ball)}</Text>
            </Column>
            <Text variant="figure" color="textMuted" style={styles.totalsColumn}>
              {total.holedCount > 0 && formatToPar(total.toPar)}
            </Text>
            <Text variant="heading" style={styles.totalsColumn}>
              {formatGrossTotal(total)}
            </Text>
          </Row>
        ))}
      </Panel>
      {rows.some(({ total }) => total.hasPickUp) && (
        <Text variant="caption" color="textMuted">
          * Leaves out holes marked X, where the ball was picked up.
        </Text>
      )}
    </>
  );
}

/** Each nine is its own table, so that the card fits a phone without sideways scrolling. */
export function Scorecard({ round, matchResult, balls = listRoundBalls(round) }: ScorecardProps): ReactNode {
  if (balls.length === 0) return null;
  return (
    <Column gap="sm" testID="scorecard">
      {NINES.filter(({ holes }) => round.holes.includes(getItem(holes, 0))).map((nine) => (
        <NineTable key={nine.label} round={round} matchResult={matchResult} balls={balls} {...nine} />
      ))}
      <TotalsTable round={round} balls={balls} />
    </Column>
  );
}
