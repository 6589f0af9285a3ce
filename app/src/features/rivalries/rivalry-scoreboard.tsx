import { formatCount, type Rivalry, type Side } from '@golf/core';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { OutcomeTile } from './outcome-tile';
import { countMatches, describeRecord, describeStreak } from './outcomes';
import { RecordBar } from './record-bar';

interface RivalryScoreboardProps {
  rivalry: Rivalry;
  opponentName: string;
  ownSide?: Side;
}

const TILE_COUNT = 10;

const useStyles = createThemedStyles((colors) => ({
  board: { padding: SPACING.lg, borderRadius: RADIUS.control, backgroundColor: colors.band },
  scores: { alignItems: 'flex-end' },
  opponent: { textAlign: 'right' },
  middle: { alignItems: 'center', paddingBottom: SPACING.xxs },
  run: { justifyContent: 'space-between' },
}));

/** The record between the user and one opponent, with the run of their latest results, oldest first. */
export function RivalryScoreboard({ rivalry, opponentName, ownSide }: RivalryScoreboardProps): ReactNode {
  const styles = useStyles();
  const { record, recentMeetings } = rivalry;
  const streakText = describeStreak(rivalry.streak, opponentName);
  return (
    <Column
      accessible
      role="img"
      aria-label={`Against ${opponentName}: ${describeRecord(record)}. ${streakText}.`}
      gap="sm"
      style={styles.board}
    >
      <Row style={styles.scores}>
        <Column gap="xxs" isFlexible>
          <Text variant="label" color="onBand">
            You
          </Text>
          <Text variant="display" color="onBand">
            {record.won}
          </Text>
        </Column>
        <Column gap="xxs" style={styles.middle}>
          <Text variant="label" color="onBandMuted">
            {formatCount(countMatches(record), 'match', 'matches')}
          </Text>
          {record.halved > 0 && (
            <Text variant="label" color="onBandMuted">
              {record.halved} halved
            </Text>
          )}
        </Column>
        <Column gap="xxs" isFlexible>
          <Text variant="label" color="onBand" numberOfLines={1} style={styles.opponent}>
            {opponentName}
          </Text>
          <Text variant="display" color="onBand" style={styles.opponent}>
            {record.lost}
          </Text>
        </Column>
      </Row>
      <Column>
        <RecordBar record={record} ownSide={ownSide} />
        <Row isWrapping style={styles.run}>
          <Row gap="xxs">
            {recentMeetings.slice(-TILE_COUNT).map(({ roundId, matchIndex, outcome }) => (
              <OutcomeTile key={`${roundId}/${matchIndex}`} outcome={outcome} ownSide={ownSide} />
            ))}
          </Row>
          <Text variant="caption" color="onBandMuted">
            {streakText}
          </Text>
        </Row>
      </Column>
    </Column>
  );
}
