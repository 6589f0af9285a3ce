import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SlantedFill } from './tag';
import { Text } from './text';
import type { ColorName } from './theme';

const styles = StyleSheet.create({
  avatar: { width: 38, height: 34, alignItems: 'center', justifyContent: 'center' },
});

export function Avatar({ name, color = 'level' }: { name: string; color?: ColorName }): ReactNode {
  const initials = name
    .split(' ')
    .slice(0, 2)
    .map((word) => Array.from(word)[0] ?? '')
    .join('');
  return (
    <View aria-hidden style={styles.avatar}>
      <SlantedFill color={color} />
      <Text variant="figure" color="onSide" allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}
