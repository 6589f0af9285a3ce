import { describeEventPoints, formatEventPoints, formatOrdinal, getItem } from '@golf/core';
import type { Standings, StandingsEntry } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../ui/format-date';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { describeTally } from './row-text';

interface BreakdownSheetProps {
  standings: Standings;
  rowId: string;
  onOpenRound(roundId: string): void;
  onClose(): void;
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  dropped: { textDecorationLine: 'line-through' },
});

function describeEntry(entry: StandingsEntry): string {
  if (entry.rank === undefined) return describeTally(entry);
  return `${formatOrdinal(entry.rank)}${entry.bonus > 0 ? ` · +${formatEventPoints(entry.bonus)} bonus` : ''}`;
}

/** The rounds behind one row of the standings. */
export function BreakdownSheet({ standings, rowId, onOpenRound, onClose }: BreakdownSheetProps): ReactNode {
  const { teamRows, memberRows, rounds } = standings.leaderboard;
  const row = [...teamRows, ...memberRows].find(({ id }) => id === rowId);
  if (!row) return null;
  const entries = standings.entries[rowId] ?? [];
  const bonusText = `: ${formatEventPoints(row.points)} from counted rounds and ${formatEventPoints(row.bonus)} in bonuses`;
  return (
    <Sheet title={row.name} isFlush onClose={onClose}>
      <Column style={styles.summary}>
        <Text color="textMuted">
          {entries.length === 0
            ? 'Points appear here as soon as a match is final.'
            : `${describeEventPoints(row.total)}${row.bonus > 0 ? bonusText : ''}`}
        </Text>
      </Column>
      {entries.map((entry) => {
        const { label, courseName, date, roundId } = getItem(rounds, entry.roundIndex);
        return (
          <ListRow
            key={label}
            title={`${label} · ${formatDate(date)}`}
            subtitle={`${courseName}\n${describeEntry(entry)}`}
            trailing={
              <Row>
                {entry.isDropped && <Tag label="Dropped" />}
                <Text
                  variant="title"
                  color={entry.isDropped ? 'textMuted' : 'text'}
                  style={entry.isDropped && styles.dropped}
                >
                  {formatEventPoints(entry.points)}
                </Text>
              </Row>
            }
            onPress={roundId === null ? undefined : () => onOpenRound(roundId)}
          />
        );
      })}
    </Sheet>
  );
}
