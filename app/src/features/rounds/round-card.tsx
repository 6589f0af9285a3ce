import { formatCount, formatSigned, joinNames, type RoundStatus, type RoundSummary } from '@golf/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../account/context';
import { formatDate } from '../../ui/format-date';
import { Column, Panel, Row } from '../../ui/layout';
import { Tag, type TagTone } from '../../ui/tag';
import { getHeadlineVariant, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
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

/** Keeps a status such as "2 UP thru 13" on one line. */
function joinStatusWords(headline: string): string {
  return headline.replace(/(\d+ UP )?thru \d+/, (status) => status.replaceAll(' ', '\u00a0'));
}

export function RoundStatusTag({ status }: { status: RoundStatus }): ReactNode {
  return <Tag {...STATUS_TAGS[status]} />;
}

/** A live round is filled with the leading side's colour. `action` is a button under the summary. */
export const RoundCard = memo(function RoundCard({
  summary,
  action,
}: {
  summary: RoundSummary;
  action?: ReactNode;
}): ReactNode {
  const { userId } = useAccount();
  const myPlayerId = summary.players.find((player) => player.userId === userId)?.id ?? '';
  const myMatches = summary.matches.filter((match) => match.playerIds.includes(myPlayerId));
  const mainMatch = myMatches[0] ?? summary.matches[0];
  const myPoints = summary.points[myPlayerId];
  const isInMainMatch = ({ id }: { id: string }): boolean => mainMatch?.playerIds.includes(id) ?? false;
  const players = [...summary.players].sort(
    (left, right) => Number(isInMainMatch(right)) - Number(isInMainMatch(left)),
  );
  const playerNames = joinNames(players.map((player) => player.name));
  // A player with one match in a large round cares about that match, not about who won the most points.
  const overallHeadline = myMatches.length > 1 ? summary.overallHeadline : null;
  const leadingSide = overallHeadline ? null : (mainMatch?.leadingSide ?? null);
  const isLive = summary.status === 'live';
  const detailColor = isLive ? 'onSide' : 'textMuted';
  const gamesText = myMatches.length > 1 ? formatCount(myMatches.length, 'game') : mainMatch?.title;
  const headline = overallHeadline ?? mainMatch?.headline ?? formatCount(summary.holeCount, 'hole');

  return (
    <Panel fill={isLive ? getSideFill(leadingSide) : 'surface'}>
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
              variant={isLive ? getHeadlineVariant(headline) : 'title'}
              color={isLive ? 'onSide' : getSideTextColor(leadingSide)}
            >
              {joinStatusWords(headline)}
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
});
