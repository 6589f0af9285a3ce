import { findPlayerSide, getMatchTitle, getPlayerNames, joinNames, sumNumbers } from '@golf/core';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { BalanceChart } from '../../ui/balance-chart';
import { FlagArt } from '../../ui/flag-art';
import { Column, Row } from '../../ui/layout';
import type { TextVariant } from '../../ui/text';
import { createThemedStyles, SLANT, SPACING, useColors } from '../../ui/theme';
import { getSideFill } from '../rounds/side-colors';
import { HoleStrip } from '../scoring/hole-strip';
import type { MatchViewProps } from '../scoring/match-status';
import { SwingChart } from '../win-chance/swing-chart';
import { CardStandings } from './card-standings';
import { CardText } from './card-text';

/** The size in points at which the card is laid out, before it is scaled. */
const CARD_WIDTH = 360;
const CARD_HEIGHT = 450;
const CHART_HEIGHT = 68;
/** An image outlives the year in which it was made, so the year is always shown. */
const DATE_FORMAT = { day: 'numeric', month: 'short', year: 'numeric' } as const;

const HEADLINE_VARIANTS: { variant: TextVariant; maxLineLength: number }[] = [
  { variant: 'display', maxLineLength: 20 },
  { variant: 'title', maxLineLength: 29 },
];

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.band },
  card: { width: CARD_WIDTH, height: CARD_HEIGHT, paddingVertical: SPACING.md },
  inset: { paddingHorizontal: SPACING.lg },
  result: { height: 116, marginTop: SPACING.sm, justifyContent: 'center' },
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: SPACING.xl,
    width: 40,
    opacity: 0.25,
    backgroundColor: colors.band,
    transform: SLANT,
  },
  body: { flex: 1, justifyContent: 'space-evenly' },
  strip: { marginHorizontal: -SPACING.md },
}));

/** Sets the winners and the result on a line each. Longer names are set smaller, so that the result is never cut off. */
function CardHeadline({ headline }: { headline: string }): ReactNode {
  const lines = headline.replace(/^(.+) (?=(wins?|tie) )/, '$1\n');
  const lineLength = Math.max(...lines.split('\n').map((line) => line.length));
  const variant = HEADLINE_VARIANTS.find(({ maxLineLength }) => lineLength <= maxLineLength)?.variant;
  return (
    <CardText variant={variant ?? 'figure'} color="onSide" numberOfLines={4}>
      {variant ? lines : headline}
    </CardText>
  );
}

function CardChart({ round, matchResult }: MatchViewProps): ReactNode {
  const styles = useStyles();
  if (matchResult.kind === 'matchPlay') {
    return (
      <View>
        <View style={styles.strip}>
          <HoleStrip holes={round.holes} outcomes={matchResult.holeOutcomes} />
        </View>
        <SwingChart round={round} matchResult={matchResult} height={CHART_HEIGHT} />
      </View>
    );
  }
  if (matchResult.kind !== 'vegas') return null;

  const swings = [0, ...matchResult.holes.map(([first, second]) => second.value - first.value)];
  const margins = swings.map((_swing, index) => sumNumbers(swings.slice(0, index + 1)));
  const scale = Math.max(1, ...margins.map(Math.abs));
  const [topName = '', bottomName = ''] = matchResult.match.sides.map((side) => joinNames(getPlayerNames(round, side)));
  return (
    <BalanceChart
      values={margins.map((margin) => margin / scale)}
      stepCount={round.holes.length}
      height={CHART_HEIGHT + SPACING.xl}
      title="Lead"
      topName={topName}
      bottomName={bottomName}
      label="The lead, hole by hole"
    />
  );
}

/** A match's result as a 4:5 picture that is `width` points wide. */
export function ShareCard({ view, width, ref }: { view: MatchViewProps; width: number; ref?: Ref<View> }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { round, matchResult } = view;
  const { match } = matchResult;
  const scale = width / CARD_WIDTH;
  const fill = getSideFill(findPlayerSide(match, matchResult.leaderIds[0]));
  return (
    // `collapsable` stops Android from flattening the view that is captured.
    <View ref={ref} collapsable={false} style={[styles.frame, { width, height: CARD_HEIGHT * scale }]}>
      <View style={[styles.card, { transform: [{ scale }] }]}>
        <Row style={styles.inset}>
          <Column gap="xxs" isFlexible>
            <CardText color="accent">
              Golf Match · {parseISO(round.date).toLocaleDateString(undefined, DATE_FORMAT)}
            </CardText>
            <CardText variant="heading">{round.courseName}</CardText>
          </Column>
          <FlagArt size={44} isOnBand />
        </Row>
        <View style={[styles.inset, styles.result, { backgroundColor: colors[fill] }]}>
          <View style={styles.stripe} />
          <CardText color="onSide">{getMatchTitle(match)}</CardText>
          <CardHeadline headline={matchResult.headline} />
        </View>
        <View style={[styles.inset, styles.body]}>
          <CardChart {...view} />
          <CardStandings {...view} />
        </View>
      </View>
    </View>
  );
}
