import { explainStrokes, formatHandicap, getBallName } from '@golf/core';
import type { ScoredBall } from '@golf/core';
import type { ReactNode } from 'react';
import { Disclosure } from '../../ui/disclosure';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { describeHoleStrokes } from '../scorecard/stroke-dots';
import type { MatchViewProps } from '../scoring/match-status';

const useStyles = createThemedStyles((colors) => ({
  arithmetic: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.background },
}));

function StrokeArithmetic({ round, matchResult, ball }: MatchViewProps & { ball: ScoredBall }): ReactNode {
  return (
    <Column gap="sm" style={useStyles().arithmetic}>
      {explainStrokes(round, matchResult, ball).map(({ label, text }, index) => (
        <Column key={index} gap="xxs">
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          <Text>{text}</Text>
        </Column>
      ))}
    </Column>
  );
}

/** Each ball's strokes in a match. A row opens into the arithmetic. */
export function StrokesPreview(props: MatchViewProps): ReactNode {
  const { round, matchResult } = props;
  if (matchResult.match.handicapMode === 'gross') return null;
  return (
    <Column gap="xs">
      {matchResult.balls.map((ball) => (
        <Disclosure
          key={ball.id}
          title={getBallName(round, ball)}
          summary={`Playing handicap ${formatHandicap(ball.playingHandicap)}`}
          trailing={
            <Text variant="figure" color={ball.strokeCount === 0 ? 'textMuted' : 'text'}>
              {ball.strokeCount === 0 ? 'no strokes' : describeHoleStrokes(ball.strokeCount)}
            </Text>
          }
        >
          <StrokeArithmetic {...props} ball={ball} />
        </Disclosure>
      ))}
    </Column>
  );
}
