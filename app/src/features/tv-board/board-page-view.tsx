import type { Leaderboard } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { MatchLine } from '../standings/match-line';
import { describeRow } from '../standings/row-text';
import { BoardRow } from './board-row';
import type { BoardPage } from './pages';

const styles = StyleSheet.create({
  line: { flex: 1, maxHeight: 60 },
  matchLine: { flex: 1, maxHeight: 84 },
  columns: { alignItems: 'stretch', gap: SPACING.xl },
});

export function BoardPageView({ page, leaderboard }: { page: BoardPage; leaderboard: Leaderboard }): ReactNode {
  if (page.type === 'matches') {
    return (
      <Column gap="xs" isFlexible>
        {page.matches.map((match) => (
          <View key={match.id} style={styles.matchLine}>
            <MatchLine match={match} teams={leaderboard.teams} isWide />
          </View>
        ))}
      </Column>
    );
  }
  return (
    <Row isFlexible style={styles.columns}>
      {page.columns.map((rows, columnIndex) => (
        <Column key={columnIndex} gap="xs" isFlexible>
          {/* Every column has as many lines as the first, so that the rows align. */}
          {page.columns[0]?.map((_firstColumnRow, rowIndex) => {
            const row = rows[rowIndex];
            const detail = row && page.columns.length === 1 ? describeRow(row, leaderboard.scoringMode) : null;
            return (
              <View key={rowIndex} style={styles.line}>
                {row && <BoardRow row={row} rows={page.allRows} detail={detail} />}
              </View>
            );
          })}
        </Column>
      ))}
    </Row>
  );
}
