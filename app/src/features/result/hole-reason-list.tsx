import type { HoleReason } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { SlantedFill } from '../../ui/tag';
import { Text } from '../../ui/text';
import { getSideFill } from '../rounds/side-colors';

const styles = StyleSheet.create({
  hole: { width: 28, height: 30, marginLeft: 3, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
});

export function HoleReasonList({ holes }: { holes: HoleReason[] }): ReactNode {
  if (holes.length === 0) return <Text color="textMuted">No holes count here yet.</Text>;
  return (
    <Column gap="sm">
      {holes.map(({ hole, outcome, reason, winningSide }) => (
        <Row key={hole} gap="md" accessible>
          <View style={styles.hole}>
            <SlantedFill color={getSideFill(winningSide)} />
            <Text variant="figure" color="onSide" allowFontScaling={false}>
              {hole}
            </Text>
          </View>
          <View style={styles.texts}>
            <Text variant="figure">{outcome}</Text>
            <Text variant="caption" color="textMuted">
              {reason}
            </Text>
          </View>
        </Row>
      ))}
    </Column>
  );
}
