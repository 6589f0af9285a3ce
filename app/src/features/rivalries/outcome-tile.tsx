import type { Side } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SlantedFill } from '../../ui/tag';
import { Text } from '../../ui/text';
import { getOutcomeFill, nameOutcome } from './outcomes';

const styles = StyleSheet.create({ tile: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center' } });

/** A W, L or H on the winner's colour. */
export function OutcomeTile({ outcome, ownSide }: { outcome: number; ownSide?: Side }): ReactNode {
  return (
    <View aria-hidden style={styles.tile}>
      <SlantedFill color={getOutcomeFill(outcome, ownSide)} />
      <Text variant="label" color="onSide" allowFontScaling={false}>
        {nameOutcome(outcome).charAt(0)}
      </Text>
    </View>
  );
}
