import { describeEventPoints, formatEventPoints, type StandingsRow } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { SlantedFill } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { RankBadge } from '../standings/rank-badge';

interface BoardRowProps {
  row: StandingsRow;
  rows: readonly StandingsRow[];
  /** Shown beside the name where the column is wide enough. */
  detail: string | null;
}

const styles = StyleSheet.create({
  row: { flex: 1, alignItems: 'stretch' },
  badge: { width: 46 },
  plate: { paddingHorizontal: SPACING.md },
  name: { flexGrow: 1 },
  fixedWidth: { flexShrink: 0 },
  total: { minWidth: 64, paddingHorizontal: SPACING.sm, alignItems: 'center', justifyContent: 'center' },
});

export function BoardRow({ row, rows, detail }: BoardRowProps): ReactNode {
  return (
    <Row
      role="img"
      accessible
      aria-label={`${row.rank}. ${row.name}, ${describeEventPoints(row.total)}`}
      gap="xxs"
      style={styles.row}
    >
      <RankBadge row={row} rows={rows} style={styles.badge} />
      <Row gap="md" isFlexible style={styles.plate}>
        <SlantedFill color="bandRaised" />
        <Text variant="heading" color="onBand" numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {row.name}
        </Text>
        {detail !== null && (
          <Text variant="figure" color="onBandMuted" allowFontScaling={false} style={styles.fixedWidth}>
            {detail}
          </Text>
        )}
        {row.projection && row.projection.total !== row.total && (
          <Text variant="figure" color="accent" allowFontScaling={false} style={styles.fixedWidth}>
            Proj. {formatEventPoints(row.projection.total)}
          </Text>
        )}
      </Row>
      <View style={styles.total}>
        <SlantedFill color="onBand" />
        <Text variant="title" color="onAccent" allowFontScaling={false}>
          {formatEventPoints(row.total)}
        </Text>
      </View>
    </Row>
  );
}
