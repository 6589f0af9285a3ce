import { FORMATS, type RivalStats, type Rivalry } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const NO_VALUE = '–';

interface Statistic {
  label: string;
  formatValue(stats: RivalStats): string;
  formatNote?(stats: RivalStats): string | undefined;
}

const STATISTICS: Statistic[] = [
  {
    label: 'Biggest win',
    formatValue: ({ biggestWin }) => (biggestWin ? biggestWin.marginText || 'Won' : NO_VALUE),
    formatNote: ({ biggestWin }) => (biggestWin ? FORMATS[biggestWin.format].name : undefined),
  },
  { label: 'Holes won', formatValue: ({ holesWon }) => String(holesWon) },
  { label: 'Gross average', formatValue: ({ grossAverage }) => grossAverage?.toFixed(1) ?? NO_VALUE },
  { label: 'Net average', formatValue: ({ netAverage }) => netAverage?.toFixed(1) ?? NO_VALUE },
  { label: 'Birdies', formatValue: ({ birdieCount }) => String(birdieCount) },
];

const styles = StyleSheet.create({ own: { textAlign: 'left' }, other: { textAlign: 'right' } });

function StatisticValue({
  statistic,
  rivalry,
  person,
}: {
  statistic: Statistic;
  rivalry: Rivalry;
  person: 'own' | 'other';
}): ReactNode {
  const note = statistic.formatNote?.(rivalry[person]);
  return (
    <Column gap="xxs" isFlexible>
      <Text variant="heading" color={person === 'own' ? 'sideAText' : 'sideBText'} style={styles[person]}>
        {statistic.formatValue(rivalry[person])}
      </Text>
      {note ? (
        <Text variant="caption" color="textMuted" style={styles[person]}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

/** Both rivals' figures side by side, the user's on the left. */
export function RivalComparison({ rivalry, opponentName }: { rivalry: Rivalry; opponentName: string }): ReactNode {
  return (
    <Panel isPadded>
      <Row aria-hidden>
        <Text variant="label">You</Text>
        <Column isFlexible>
          <Text variant="label" numberOfLines={1} style={styles.other}>
            {opponentName}
          </Text>
        </Column>
      </Row>
      {STATISTICS.map((statistic) => (
        <Row
          key={statistic.label}
          accessible
          role="group"
          aria-label={`${statistic.label}: you ${statistic.formatValue(rivalry.own)}, ${opponentName} ${statistic.formatValue(rivalry.other)}`}
        >
          <StatisticValue statistic={statistic} rivalry={rivalry} person="own" />
          <Text variant="label" color="textMuted" isCentered>
            {statistic.label}
          </Text>
          <StatisticValue statistic={statistic} rivalry={rivalry} person="other" />
        </Row>
      ))}
      <Text variant="caption" color="textMuted">
        Holes won are from match play. Averages are per 18 holes, from rounds where you both played your own ball.
      </Text>
    </Panel>
  );
}
