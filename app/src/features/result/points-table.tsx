import {
  describeBetTally,
  explainPoints,
  formatSigned,
  getItem,
  getMatchTitle,
  getPlayer,
  rankRoundPoints,
} from '@golf/core';
import type { PublicRound, RoundResult } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Disclosure } from '../../ui/disclosure';
import { Column, Panel } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text, type TextVariant } from '../../ui/text';
import { createThemedStyles, SLANT, SPACING, useColors, type ColorName } from '../../ui/theme';
import type { MatchViewProps } from '../scoring/match-status';
import { HoleReasonList } from './hole-reason-list';

const MAX_BAR_WIDTH = 28;
const MIN_WINDOW_WIDTH_FOR_BARS = 360;

const useStyles = createThemedStyles((colors) => ({
  player: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  nested: { paddingLeft: SPACING.md, borderLeftWidth: 2, borderLeftColor: colors.border },
  points: { flexShrink: 0, minWidth: 44, textAlign: 'right' },
  barTrack: { width: 2 * MAX_BAR_WIDTH, height: 22, justifyContent: 'center', transform: SLANT },
  barAxis: {
    position: 'absolute',
    left: MAX_BAR_WIDTH,
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.controlBorder,
  },
  bar: { height: 12 },
}));

function getPointsColor(points: number): ColorName {
  if (formatSigned(points) === '0') return 'textMuted';
  return points > 0 ? 'positive' : 'danger';
}

export function PointsFigure({ points, variant }: { points: number; variant: TextVariant }): ReactNode {
  return (
    <Text variant={variant} color={getPointsColor(points)} style={useStyles().points}>
      {formatSigned(points)}
    </Text>
  );
}

/** Grows right of the axis for a gain and left for a loss. */
function PointsBar({ points, maxPoints }: { points: number; maxPoints: number }): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[getPointsColor(points)];
  const { width } = useWindowDimensions();
  if (maxPoints === 0 || width < MIN_WINDOW_WIDTH_FOR_BARS) return null;
  const offset = (points / maxPoints) * MAX_BAR_WIDTH;
  return (
    <View style={styles.barTrack}>
      <View
        style={[styles.bar, { backgroundColor, width: Math.abs(offset), left: MAX_BAR_WIDTH + Math.min(0, offset) }]}
      />
      <View style={styles.barAxis} />
    </View>
  );
}

function PointReasons({ round, matchResult, playerId }: MatchViewProps & { playerId: string }): ReactNode {
  const reasons = explainPoints(round, matchResult, playerId);
  return (
    <Column gap="sm" style={useStyles().nested}>
      {reasons.length === 0 && <HoleReasonList holes={[]} />}
      {reasons.map(({ title, reason, points, holes }, index) => (
        <Disclosure
          key={index}
          title={title}
          summary={reason}
          trailing={<PointsFigure points={points} variant="figure" />}
        >
          <HoleReasonList holes={holes} />
        </Disclosure>
      ))}
    </Column>
  );
}

/** Each player's net points, opening into games, then bets, then holes. */
export function PointsTable({ round, result }: { round: PublicRound; result: RoundResult }): ReactNode {
  const styles = useStyles();
  const standings = rankRoundPoints(result);
  if (standings.length === 0) return null;
  const maxPoints = Math.max(...standings.map(({ total }) => Math.abs(total)));
  return (
    <Section title={result.status === 'final' ? 'Points' : 'Points as it stands'}>
      <Panel testID="points-table">
        {standings.map(({ playerIds, total }) => {
          const playerId = getItem(playerIds, 0);
          const games = result.matches.flatMap((matchResult) => {
            const points = matchResult.points[playerId];
            return points === undefined ? [] : { title: getMatchTitle(matchResult.match), points, matchResult };
          });
          return (
            <View key={playerId} style={styles.player}>
              <Disclosure
                title={getPlayer(round, playerId).name}
                summary={
                  games.length > 1
                    ? games.map(({ title, points }) => `${title}\u00a0${formatSigned(points)}`).join(' · ')
                    : undefined
                }
                trailing={
                  <>
                    <PointsBar points={total} maxPoints={maxPoints} />
                    <PointsFigure points={total} variant="title" />
                  </>
                }
              >
                <Column gap="sm" style={styles.nested}>
                  {games.map(({ title, points, matchResult }) => (
                    <Disclosure
                      key={matchResult.match.id}
                      title={title}
                      summary={describeBetTally(round, matchResult) ?? matchResult.headline}
                      trailing={<PointsFigure points={points} variant="heading" />}
                    >
                      <PointReasons round={round} matchResult={matchResult} playerId={playerId} />
                    </Disclosure>
                  ))}
                </Column>
              </Disclosure>
            </View>
          );
        })}
      </Panel>
    </Section>
  );
}
