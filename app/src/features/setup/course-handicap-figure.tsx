import { formatHandicap } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';

const styles = StyleSheet.create({ figure: { alignItems: 'flex-end' } });

export function CourseHandicapFigure({ courseHandicap }: { courseHandicap: number }): ReactNode {
  const handicapText = formatHandicap(courseHandicap);
  return (
    <View accessible role="img" aria-label={`Course handicap ${handicapText}`} style={styles.figure}>
      <Text variant="title">{handicapText}</Text>
      <Text variant="label" color="textMuted">
        Course hcp
      </Text>
    </View>
  );
}
