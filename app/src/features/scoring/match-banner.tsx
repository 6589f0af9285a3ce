import {
  describeLineup,
  describeWaiting,
  findPlayerSide,
  getMatchTitle,
  type Match,
  type MatchResult,
  type PublicRound,
} from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SLANT, SPACING, useColors } from '../../ui/theme';
import { getSideFill } from '../rounds/side-colors';
import { HoleStrip } from './hole-strip';
import { WinChanceTag } from '../win-chance/win-chance-tag';

export interface MatchViewProps {
  round: PublicRound;
  match: Match;
  matchResult: MatchResult;
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, overflow: 'hidden' },
  stripe: { position: 'absolute', top: 0, bottom: 0, right: -20, width: 72, opacity: 0.25, transform: SLANT },
  titleRow: { minHeight: 22 },
});

/** A match's status in the leading side's colour. Players and spectators see the same banner. */
export function MatchBanner({ round, match, matchResult }: MatchViewProps): ReactNode {
  const colors = useColors();
  const fill = getSideFill(findPlayerSide(match, matchResult.leaderIds[0]));
  return (
    <View testID="match-banner">
      <View style={[styles.status, { backgroundColor: colors[fill] }]}>
        <View style={[styles.stripe, { backgroundColor: colors.band }]} />
        <Row style={styles.titleRow}>
          <Column isFlexible>
            <Text variant="label" color="onSide" numberOfLines={1}>
              {getMatchTitle(match)}
            </Text>
          </Column>
          <WinChanceTag round={round} match={match} matchResult={matchResult} />
          {matchResult.kind === 'matchPlay' && matchResult.isDormie && <Tag label="Dormie" tone="accent" />}
          {matchResult.isFinal && <Tag label="Final" tone="accent" />}
        </Row>
        <Text variant="display" color="onSide" testID="match-status" aria-live="polite">
          {matchResult.headline}
        </Text>
        <Text variant="caption" color="onSide" numberOfLines={1}>
          {describeWaiting(round, matchResult) ?? describeLineup(round, match)}
        </Text>
      </View>
      {matchResult.kind === 'matchPlay' && <HoleStrip holes={round.holes} outcomes={matchResult.holeOutcomes} />}
    </View>
  );
}
