import { formatBetMargin, formatStandingTotal, getPlayerNames, getSideOfLead } from '@golf/core';
import { isScoredToPar, joinNames, SEGMENT_NAMES, type Bet, type Side } from '@golf/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../ui/layout';
import { memoByValue } from '../../ui/memo-by-value';
import { SlantedFill } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { getSideFill, SIDE_NAMES } from '../rounds/side-colors';
import { HoleStrip } from './hole-strip';
import type { MatchViewProps } from './match-status';

const MAX_STANDINGS = 5;

interface Figure {
  label: string;
  value: string;
  side: Side | null;
}

const useStyles = createThemedStyles((colors) => ({
  strips: { minHeight: 30, backgroundColor: colors.band },
  figures: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  equalShare: { flexBasis: 0 },
  label: { fontSize: 14 },
  value: { flexShrink: 0, fontSize: 16 },
}));

const FigureStrip = memoByValue(function FigureStrip({
  figures,
  isWrapping,
}: {
  figures: Figure[];
  isWrapping: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xxs" isWrapping={isWrapping} style={styles.figures}>
      {figures.map(({ label, value, side }, index) => (
        <View key={index} style={[styles.figure, !isWrapping && styles.equalShare]}>
          <SlantedFill color={side ? getSideFill(side) : 'bandRaised'} />
          <Text variant="figure" color={side ? 'onSide' : 'onBandMuted'} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          <Text variant="figure" color="onBand" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Row>
  );
});

function toBetFigure(bet: Bet): Figure {
  const side = getSideOfLead(bet.lead);
  const levelText = bet.holesLeft === bet.endIndex - bet.startIndex ? '–' : 'AS';
  return {
    label: SEGMENT_NAMES[bet.segment],
    value: side ? `${SIDE_NAMES[side]} ${formatBetMargin(bet)}` : levelText,
    side,
  };
}

function listFigures({ round, matchResult }: MatchViewProps): Figure[] {
  if (matchResult.kind === 'vegas') return [];
  if (matchResult.kind === 'matchPlay') {
    const originalBets = matchResult.bets.filter((bet) => bet.origin === 'original');
    return originalBets.length > 1 ? originalBets.map(toBetFigure) : [];
  }
  const { match, standings } = matchResult;
  return standings.slice(0, MAX_STANDINGS).map((standing) => {
    const pickUpMark = isScoredToPar(match) && 'hasPickUp' in standing && standing.hasPickUp ? '*' : '';
    return {
      label: joinNames(getPlayerNames(round, standing.playerIds)),
      value: formatStandingTotal(match, standing.total) + pickUpMark,
      side: null,
    };
  });
}

/** The band under a status: who won each hole, a Nassau's three bets, or the top of the standings. */
export function MatchStrips({ round, matchResult }: MatchViewProps): ReactNode {
  const figures = listFigures({ round, matchResult });
  return (
    <View style={useStyles().strips}>
      {figures.length > 0 && <FigureStrip figures={figures} isWrapping={matchResult.kind === 'matchPlay'} />}
      {matchResult.kind === 'matchPlay' && <HoleStrip holes={round.holes} outcomes={matchResult.holeOutcomes} />}
      {matchResult.kind === 'vegas' && (
        <HoleStrip
          holes={round.holes}
          outcomes={matchResult.holes.map(([first, second]) => second.value - first.value)}
        />
      )}
    </View>
  );
}
