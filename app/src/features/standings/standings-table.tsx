import { describeEventPoints, formatEventPoints, formatOrdinal, type ScoringMode, type StandingsRow } from '@golf/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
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

/** Returns a line for the row's subtitle, or no text when the projection changes nothing. */
function describeProjection({ total, rank, projection }: StandingsRow): string {
  if (!projection || (projection.total === total && projection.rank === rank)) return '';
  return `\nProjected ${formatEventPoints(projection.total)}, ${formatOrdinal(projection.rank)}`;
}

export function StandingsTable({ title, rows, scoringMode, onOpenRow }: StandingsTableProps): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <Panel role="list" aria-label={title}>
        {rows.map((row) => (
          <View key={row.id} role="listitem" aria-label={`${row.rank}. ${row.name}, ${describeEventPoints(row.total)}`}>
            <ListRow
              title={row.hasLeft ? `${row.name} (left)` : row.name}
              subtitle={describeRow(row, scoringMode) + describeProjection(row)}
              leading={<RankBadge row={row} rows={rows} />}
              trailing={
                <Row gap="xs">
                  <Text variant="title">{formatEventPoints(row.total)}</Text>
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
