import { formatCount, SCORING_MODES, type EventSummary } from '@golf/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Panel, Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { getHeadlineVariant, Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { EVENT_TYPE_NAMES, formatDateRange } from './event-text';
import { ProgressStrip } from './progress-strip';

interface EventCardProps {
  summary: EventSummary;
  /** Only a member's card opens the event. */
  isJoined?: boolean;
  /** Shown under the summary. */
  children?: ReactNode;
}

const useStyles = createThemedStyles((colors) => ({
  summary: { padding: SPACING.lg, gap: SPACING.sm, backgroundColor: colors.bandRaised },
  footer: { padding: SPACING.lg },
}));

function describeProgress({ roundCount, finalRoundCount, type }: EventSummary): string {
  const total = formatCount(roundCount, type === 'season' ? 'week' : 'round');
  return finalRoundCount > 0 ? `${finalRoundCount} of ${total}` : total;
}

function StatusTag({ summary }: { summary: EventSummary }): ReactNode {
  if (summary.liveRoundCount > 0) return <Tag label="Live" tone="accent" />;
  return <Tag label={summary.isFinished ? 'Final' : EVENT_TYPE_NAMES[summary.type]} tone="level" />;
}

export function EventCard({ summary, isJoined, children }: EventCardProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <Row>
        <Column isFlexible>
          <Text variant="label" color="accent">
            {formatDateRange(summary.firstDate, summary.lastDate)}
          </Text>
        </Column>
        <StatusTag summary={summary} />
      </Row>
      <Text variant={getHeadlineVariant(summary.name)} color="onBand" numberOfLines={3}>
        {summary.name}
      </Text>
      <ProgressStrip {...summary} />
      <Text variant="caption" color="onBandMuted">
        {SCORING_MODES[summary.scoringMode].name} · {formatCount(summary.memberCount, 'player')} ·{' '}
        {describeProgress(summary)}
      </Text>
    </>
  );
  return (
    <Panel>
      {isJoined ? (
        <Touchable role="link" onPress={() => router.push(`/event/${summary.id}`)} style={styles.summary}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.summary}>{content}</View>
      )}
      {children ? (
        <Column gap="sm" style={styles.footer}>
          {children}
        </Column>
      ) : null}
    </Panel>
  );
}
