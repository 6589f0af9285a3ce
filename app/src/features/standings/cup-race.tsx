import { formatEventPoints, getItem, type Cup, type CupTeam } from '@golf/core';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, SLANT, SPACING } from '../../ui/theme';
import { formatChance, isCupOpen, listForecasts } from './cup-text';
import { getTeamFill, TeamFill } from './team-fill';

/** Above this many contests the ticks would merge, so the track is drawn plain. */
const MAX_TICKED_CONTEST_COUNT = 40;

const useStyles = createThemedStyles((colors) => ({
  team: { flex: 1, minWidth: 0, paddingHorizontal: SPACING.xxs, paddingVertical: SPACING.xs },
  wideTeam: { alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md, paddingHorizontal: SPACING.xl },
  scores: { alignItems: 'stretch', paddingHorizontal: SPACING.xs },
  forecasts: { alignItems: 'flex-end' },
  // The slant shifts the top of the fill to the right.
  stackedName: { textAlign: 'center', paddingLeft: SPACING.sm },
  total: { fontSize: 56, lineHeight: 60, flexShrink: 0 },
  target: { minWidth: 44, alignItems: 'center', justifyContent: 'center' },
  track: { height: 16, backgroundColor: colors.bandRaised, transform: SLANT },
  bar: { position: 'absolute', top: 0, bottom: 0 },
  projectedBar: { top: 5, bottom: 5 },
  ticks: { flexDirection: 'row', justifyContent: 'space-evenly' },
  tick: { width: 1.5, backgroundColor: colors.band },
  finishLine: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    left: '50%',
    width: 4,
    marginLeft: -2,
    backgroundColor: colors.accent,
  },
}));

function TeamScore({ team, edge, isWide }: { team: CupTeam; edge: 'left' | 'right'; isWide: boolean }): ReactNode {
  const styles = useStyles();
  const flexDirection = edge === 'left' ? 'row' : 'row-reverse';
  return (
    <View
      role="img"
      accessible
      aria-label={`${team.name}: ${formatEventPoints(team.total)}`}
      style={[styles.team, isWide && [styles.wideTeam, { flexDirection }]]}
    >
      <TeamFill color={team.color} />
      <Text
        variant={isWide ? 'display' : 'figure'}
        color="onSide"
        numberOfLines={1}
        style={!isWide && styles.stackedName}
      >
        {team.name}
      </Text>
      <Text variant="display" color="onSide" allowFontScaling={false} numberOfLines={1} isCentered style={styles.total}>
        {formatEventPoints(team.total)}
      </Text>
    </View>
  );
}

/** Each team advances from its own end to the finish line. The thin part of a bar is the projection. */
function RaceTrack({ cup: { teams, contestCount } }: { cup: Cup }): ReactNode {
  const styles = useStyles();
  const tickCount = contestCount <= MAX_TICKED_CONTEST_COUNT ? contestCount - 1 : 0;
  const renderBars = (measure: 'contestsWon' | 'projectedContestsWon'): ReactNode =>
    teams.map((team, index) => (
      <View
        key={team.id}
        style={[
          styles.bar,
          measure === 'projectedContestsWon' && styles.projectedBar,
          index === 0 ? { left: 0 } : { right: 0 },
          { width: `${(team[measure] / contestCount) * 100}%`, backgroundColor: getTeamFill(team.color) },
        ]}
      />
    ));
  return (
    <View aria-hidden style={styles.track}>
      {renderBars('projectedContestsWon')}
      {renderBars('contestsWon')}
      <View style={[StyleSheet.absoluteFill, styles.ticks]}>
        {Array.from({ length: tickCount }, (_tick, index) => (
          <View key={index} style={styles.tick} />
        ))}
      </View>
      <View style={styles.finishLine} />
    </View>
  );
}

/** Draws a cup on a `band` background. `isWide` is the TV board's layout. */
export function CupRace({ cup, isWide = false }: { cup: Cup; isWide?: boolean }): ReactNode {
  const styles = useStyles();
  const renderForecast = (teamIndex: number, textAlign: 'left' | 'right'): ReactNode => (
    <Column isFlexible>
      <Text variant="figure" color="onBand" style={{ textAlign }}>
        {listForecasts(cup, getItem(cup.teams, teamIndex)).join(isWide ? '  ·  ' : '\n')}
      </Text>
    </Column>
  );
  return (
    <Column gap="sm">
      <Row style={styles.scores}>
        <TeamScore team={getItem(cup.teams, 0)} edge="left" isWide={isWide} />
        <View style={styles.target}>
          {cup.target === null || cup.winnerId !== null ? (
            <Icon glyph={Trophy} color="accent" size={30} />
          ) : (
            <>
              <Text variant="title" color="accent" allowFontScaling={false}>
                {formatEventPoints(cup.target)}
              </Text>
              <Text variant="label" color="accent" allowFontScaling={false}>
                To win
              </Text>
            </>
          )}
        </View>
        <TeamScore team={getItem(cup.teams, 1)} edge="right" isWide={isWide} />
      </Row>
      {cup.contestCount > 0 && cup.unplannedRoundCount === 0 && <RaceTrack cup={cup} />}
      <Row style={styles.forecasts}>
        {renderForecast(0, 'left')}
        {isCupOpen(cup) && cup.tieChance !== null && (
          <Text variant="figure" color="onBandMuted">
            {formatChance(cup.tieChance)} tie
          </Text>
        )}
        {renderForecast(1, 'right')}
      </Row>
    </Column>
  );
}
