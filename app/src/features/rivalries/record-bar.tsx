import type { Side, WinRecord } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { SlantedFill } from '../../ui/tag';
import { getOutcomeFill } from './outcomes';

const styles = StyleSheet.create({ segment: { height: 8 } });

/** Splits a bar into wins, halves and losses. It is decorative: the figures beside it say the same. */
export function RecordBar({ record, ownSide }: { record: WinRecord; ownSide?: Side }): ReactNode {
  const segments = [
    { outcome: 1, count: record.won },
    { outcome: 0, count: record.halved },
    { outcome: -1, count: record.lost },
  ].filter(({ count }) => count > 0);
  return (
    <Row aria-hidden gap="xxs">
      {segments.map(({ outcome, count }) => (
        <View key={outcome} style={[styles.segment, { flex: count }]}>
          <SlantedFill color={getOutcomeFill(outcome, ownSide)} />
        </View>
      ))}
    </Row>
  );
}
