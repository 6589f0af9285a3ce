import { TEAM_COLORS, type TeamColor } from '@golf/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { SLANT, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { TEAM_FILLS } from '../team-colors';

const styles = StyleSheet.create({
  swatches: { paddingHorizontal: SPACING.xs },
  swatch: { flexGrow: 1, flexBasis: '22%', alignItems: 'center', justifyContent: 'center' },
});

export function TeamColorPicker({
  value,
  onChange,
}: {
  value: TeamColor;
  onChange(color: TeamColor): void;
}): ReactNode {
  return (
    <Row role="radiogroup" aria-label="Colour" gap="xs" isWrapping style={styles.swatches}>
      {TEAM_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={color}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.swatch}
        >
          <View style={[StyleSheet.absoluteFill, { backgroundColor: TEAM_FILLS[color], transform: SLANT }]} />
          {color === value && <Icon glyph={Check} color="onSide" />}
        </Touchable>
      ))}
    </Row>
  );
}
