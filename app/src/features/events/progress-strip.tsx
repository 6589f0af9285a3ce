import { createRange, type EventSummary } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { SLANT, useColors, type ColorName } from '../../ui/theme';

type Progress = Pick<EventSummary, 'roundCount' | 'finalRoundCount' | 'liveRoundCount'>;

const styles = StyleSheet.create({ segment: { flex: 1, height: 8, transform: SLANT } });

/** One segment a round, for a navy background: white when final, yellow when live. */
export function ProgressStrip({ roundCount, finalRoundCount, liveRoundCount }: Progress): ReactNode {
  const colors = useColors();
  if (roundCount === 0) return null;
  const getColor = (roundNumber: number): ColorName => {
    if (roundNumber <= finalRoundCount) return 'onBand';
    return roundNumber <= finalRoundCount + liveRoundCount ? 'accent' : 'level';
  };
  return (
    <Row gap="xxs" aria-hidden>
      {createRange(1, roundCount).map((roundNumber) => (
        <View key={roundNumber} style={[styles.segment, { backgroundColor: colors[getColor(roundNumber)] }]} />
      ))}
    </Row>
  );
}
