import type { StandingsRow } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SlantedFill } from '../../ui/tag';
import { Text } from '../../ui/text';
import { formatRank } from './row-text';
import { TeamFill } from './team-fill';

interface RankBadgeProps {
  row: StandingsRow;
  rows: readonly StandingsRow[];
  style?: ViewStyle;
}

const styles = StyleSheet.create({
  badge: { width: 40, minHeight: 32, alignItems: 'center', justifyContent: 'center' },
});

/** The badge has the team's colour. Without teams, the leader's is yellow. */
export function RankBadge({ row, rows, style }: RankBadgeProps): ReactNode {
  const isHighlighted = row.color === null && row.rank === 1 && row.total > 0;
  return (
    <View style={[styles.badge, style]}>
      {isHighlighted ? <SlantedFill color="accent" /> : <TeamFill color={row.color} />}
      <Text variant="heading" color={isHighlighted ? 'onAccent' : 'onSide'} allowFontScaling={false}>
        {formatRank(row, rows)}
      </Text>
    </View>
  );
}
