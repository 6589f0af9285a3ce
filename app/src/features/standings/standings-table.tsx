import { describeEventPoints, formatEventPoints, formatOrdinal, type ScoringMode, type StandingsRow } from '@golf/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Panel, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { RankBadge } from './rank-badge';
import { describeRow } from './row-text';

interface StandingsTableProps {
  title: string;
  rows: readonly StandingsRow[];
  scoringMode: ScoringMode;
  onOpenRow?(rowId: string): void;
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });

function RowFigures({ row: { total, rank, projection } }: { row: StandingsRow }): ReactNode {
  return (
    <View style={styles.figures}>
      <Text variant="title">{formatEventPoints(total)}</Text>
      {projection && (projection.total !== total || projection.rank !== rank) && (
        <Text variant="caption" color="textMuted">
          Proj. {formatEventPoints(projection.total)} ({formatOrdinal(projection.rank)})
        </Text>
      )}
    </View>
  );
}

export function StandingsTable({ title, rows, scoringMode, onOpenRow }: StandingsTableProps): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      {rows.some((row) => row.projection !== null) && (
        <Text variant="caption" color="textMuted">
          Projected: if{' '}
          {scoringMode === 'pointsRace'
            ? 'everyone on the course finishes in net pars'
            : 'live matches end as they stand'}
          .
        </Text>
      )}
      <Panel role="list" aria-label={title}>
        {rows.map((row) => (
          <View key={row.id} role="listitem" aria-label={`${row.rank}. ${row.name}, ${describeEventPoints(row.total)}`}>
            <ListRow
              title={row.hasLeft ? `${row.name} (left)` : row.name}
              subtitle={describeRow(row, scoringMode)}
              leading={<RankBadge row={row} rows={rows} />}
              trailing={
                <Row gap="xs">
                  <RowFigures row={row} />
                  {onOpenRow && <Icon glyph={ChevronRight} color="textMuted" size={18} />}
                </Row>
              }
              onPress={onOpenRow && (() => onOpenRow(row.id))}
            />
          </View>
        ))}
      </Panel>
    </Section>
  );
}
