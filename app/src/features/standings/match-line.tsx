import type { EventMatch, EventMatchSide, EventTeam } from '@golf/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { SlantedFill } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { TeamFill } from './team-fill';

interface MatchLineProps {
  match: EventMatch;
  teams: readonly EventTeam[];
  /** The TV board's layout: larger type, on one line. */
  isWide?: boolean;
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, alignItems: 'stretch' },
  side: { flex: 1, minWidth: 0, justifyContent: 'center', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxs },
  wideSide: { paddingHorizontal: SPACING.xl },
  status: { width: 72, minHeight: 44, alignItems: 'center', justifyContent: 'center' },
  wideStatus: { width: 156, minHeight: 0, flexDirection: 'row', gap: SPACING.sm },
  narrowName: { fontSize: 16, lineHeight: 19 },
  leftArrow: { position: 'absolute', left: 0 },
  rightArrow: { position: 'absolute', right: 0 },
});

function getMarginText({ state, margin, sides, isVoid }: EventMatch): string {
  if (margin !== null) return margin;
  if (state !== 'final') return state === 'live' ? 'AS' : 'v';
  if (sides.some((side) => side.isLeading)) return 'Won';
  return isVoid ? 'Void' : 'Halved';
}

function getProgressText({ state, holesPlayed }: EventMatch): string {
  if (state === 'final') return 'Final';
  return holesPlayed > 0 ? `Thru ${holesPlayed}` : 'Live';
}

/** One match on a `band` background. The first team is on the left, and an arrow points at the leading side. */
export function MatchLine({ match, teams, isWide = false }: MatchLineProps): ReactNode {
  const variant = isWide ? 'heading' : 'figure';
  const getTeamIndex = (side: EventMatchSide): number => teams.findIndex((team) => team.id === side.teamId);
  const [leftSide, rightSide] = [...match.sides].sort((left, right) => getTeamIndex(left) - getTeamIndex(right));
  const sideStyle = [styles.side, isWide && styles.wideSide];
  if (!leftSide || !rightSide) {
    return (
      <Row testID="match-line" style={styles.line}>
        <View style={[sideStyle, !isWide && { minHeight: styles.status.minHeight }]}>
          <SlantedFill color="bandRaised" />
          <Text variant={variant} color="onBand" numberOfLines={isWide ? 1 : 3} isCentered>
            {match.title}: {match.headline}
          </Text>
        </View>
      </Row>
    );
  }

  const renderSide = (side: EventMatchSide, textAlign: 'left' | 'right'): ReactNode => (
    <View style={sideStyle}>
      {side.isLeading ? (
        <TeamFill color={teams[getTeamIndex(side)]?.color ?? (side === leftSide ? 'red' : 'blue')} />
      ) : (
        <SlantedFill color="bandRaised" />
      )}
      <Text
        variant={variant}
        color="onBand"
        numberOfLines={isWide ? 1 : 4}
        style={[{ textAlign }, !isWide && styles.narrowName]}
      >
        {side.name}
      </Text>
    </View>
  );
  const isFinal = match.state === 'final';
  const statusColor = isFinal ? 'onAccent' : 'onBand';
  return (
    <Row
      testID="match-line"
      role="img"
      accessible
      aria-label={`${leftSide.name} v ${rightSide.name}: ${match.headline}`}
      gap="xxs"
      style={styles.line}
    >
      {renderSide(leftSide, 'left')}
      <View style={[styles.status, isWide && styles.wideStatus]}>
        {isFinal && <SlantedFill color="onBand" />}
        {leftSide.isLeading && (
          <View style={styles.leftArrow}>
            <Icon glyph={ChevronLeft} color={statusColor} size={16} />
          </View>
        )}
        <Text variant={isWide ? 'title' : 'heading'} color={statusColor} allowFontScaling={false}>
          {getMarginText(match)}
        </Text>
        {match.state !== 'upcoming' && (
          <Text variant="label" color={isFinal ? 'onAccent' : 'accent'} allowFontScaling={false}>
            {getProgressText(match)}
          </Text>
        )}
        {rightSide.isLeading && (
          <View style={styles.rightArrow}>
            <Icon glyph={ChevronRight} color={statusColor} size={16} />
          </View>
        )}
      </View>
      {renderSide(rightSide, 'right')}
    </Row>
  );
}
