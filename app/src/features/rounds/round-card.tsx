import { formatCount, formatSigned, joinNames, type RoundStatus, type RoundSummary } from '@golf/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../account/context';
import { formatDate } from '../../ui/format-date';
import { Column, Panel, Row } from '../../ui/layout';
import { Tag, type TagTone } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { getRoundPath } from './round-paths';
import { getSideFill, getSideTextColor } from './side-colors';

const STATUS_TAGS: Record<RoundStatus, { label: string; tone: TagTone }> = {
  setup: { label: 'Setting up', tone: 'neutral' },
  live: { label: 'Live', tone: 'accent' },
  final: { label: 'Final', tone: 'neutral' },
};

const styles = StyleSheet.create({
  body: { padding: SPACING.lg, gap: SPACING.xs },
  action: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

export function RoundStatusTag({ status }: { status: RoundStatus }): ReactNode {
  return <Tag {...STATUS_TAGS[status]} />;
}

/** A live round is filled with the leading side's colour. `action` is a button under the summary. */
export function RoundCard({ summary, action }: { summary: RoundSummary; action?: ReactNode }): ReactNode {
  const colors = useColors();
  const { userId } = useAccount();
  const myPlayerId = summary.players.find((player) => player.userId === userId)?.id ?? '';
  const myMatches = summary.matches.filter((match) => match.playerIds.includes(myPlayerId));
  const mainMatch = myMatches[0] ?? summary.matches[0];
  const myPoints = summary.points[myPlayerId];
  const playerNames = joinNames(summary.players.map((player) => player.name));
  // A player with one match in a large round cares about that match, not about who won the most points.
  const overallHeadline = myMatches.length > 1 ? summary.overallHeadline : null;
  const leadingSide = overallHeadline ? null : (mainMatch?.leadingSide ?? null);
  const isLive = summary.status === 'live';
  const detailColor = isLive ? 'onSide' : 'textMuted';
  const gamesText = summary.matches.length > 1 ? formatCount(summary.matches.length, 'game') : mainMatch?.title;

  return (
    <Panel style={isLive && { backgroundColor: colors[getSideFill(leadingSide)] }}>
      <Touchable role="link" onPress={() => router.push(getRoundPath(summary.id, summary.status))} style={styles.body}>
        <Row>
          <Column isFlexible>
            <Text variant="label" color={detailColor} numberOfLines={1}>
              {formatDate(summary.date)} · {summary.courseName}
            </Text>
          </Column>
          <RoundStatusTag status={summary.status} />
        </Row>
        <Row>
          <Column isFlexible>
            <Text
              variant={isLive ? 'display' : 'title'}
              color={isLive ? 'onSide' : getSideTextColor(leadingSide)}
              numberOfLines={3}
            >
              {overallHeadline ?? mainMatch?.headline ?? formatCount(summary.holeCount, 'hole')}
            </Text>
          </Column>
          {summary.status === 'final' && mainMatch && myPoints !== undefined && (
            <Text variant="heading" color={myPoints > 0 ? 'positive' : 'textMuted'}>
              {formatSigned(myPoints)} {Math.abs(myPoints) === 1 ? 'pt' : 'pts'}
            </Text>
          )}
        </Row>
        <Text variant="caption" color={detailColor} numberOfLines={1}>
          {gamesText ? `${gamesText} · ${playerNames}` : playerNames}
        </Text>
      </Touchable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Panel>
  );
}
