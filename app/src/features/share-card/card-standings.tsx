import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { SlantedFill } from '../../ui/tag';
import { SPACING } from '../../ui/theme';
import { getSideFill } from '../rounds/side-colors';
import type { MatchViewProps } from '../scoring/match-status';
import { createCardTable } from './card-rows';
import { CardText } from './card-text';

const MAX_ROW_COUNT = 5;
const SHORT_NAME_LENGTH = 24;

const styles = StyleSheet.create({
  header: { paddingRight: SPACING.md },
  row: { height: 30, paddingRight: SPACING.md },
  rankedRow: { height: 36 },
  marker: { alignSelf: 'stretch', minWidth: SPACING.sm, justifyContent: 'center' },
  rank: { width: 32 },
  name: { flex: 1 },
  longName: { fontSize: 13, lineHeight: 14 },
  figure: { maxWidth: '40%' },
  points: { width: 48, textAlign: 'right' },
});

export function CardStandings(view: MatchViewProps): ReactNode {
  const { figureTitle, rows } = createCardTable(view);
  return (
    <Column gap="xxs">
      <Row style={styles.header}>
        <CardText color="onBandMuted" style={styles.name}>
          {rows.length > MAX_ROW_COUNT ? `Top ${MAX_ROW_COUNT} of ${rows.length}` : ''}
        </CardText>
        <CardText color="onBandMuted">{figureTitle}</CardText>
        <CardText color="onBandMuted" style={styles.points}>
          Points
        </CardText>
      </Row>
      {rows.slice(0, MAX_ROW_COUNT).map(({ key, name, side, rank, figure, points }) => (
        <Row key={key} style={[styles.row, rank !== null && styles.rankedRow]}>
          <SlantedFill color="bandRaised" />
          <View style={styles.marker}>
            <SlantedFill color={rank === 1 ? 'accent' : getSideFill(side)} />
            {rank !== null && (
              <CardText variant="figure" color={rank === 1 ? 'onAccent' : 'onSide'} isCentered style={styles.rank}>
                {rank}
              </CardText>
            )}
          </View>
          <CardText
            variant="figure"
            numberOfLines={name.length > SHORT_NAME_LENGTH ? 2 : 1}
            style={[styles.name, name.length > SHORT_NAME_LENGTH && styles.longName]}
          >
            {name}
          </CardText>
          <CardText variant="figure" style={styles.figure}>
            {figure}
          </CardText>
          <CardText variant="figure" style={styles.points}>
            {points}
          </CardText>
        </Row>
      ))}
    </Column>
  );
}
