import { getItem, type Tee } from '@golf/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

interface HoleNavigatorProps {
  holes: number[];
  hole: number;
  tee: Tee;
  onChange(hole: number): void;
}

const styles = StyleSheet.create({
  navigator: { padding: SPACING.xs },
  title: { justifyContent: 'center', alignItems: 'baseline' },
});

export function HoleNavigator({ holes, hole, tee, onChange }: HoleNavigatorProps): ReactNode {
  const holeIndex = holes.indexOf(hole);
  return (
    <Row style={styles.navigator}>
      <IconButton
        icon={ChevronLeft}
        label="Previous hole"
        isDisabled={holeIndex === 0}
        onPress={() => onChange(getItem(holes, holeIndex - 1))}
      />
      <Row gap="md" isFlexible isWrapping style={styles.title}>
        <Text variant="title" role="heading" aria-level={2} aria-live="polite">
          Hole {hole}
        </Text>
        <Text variant="figure" color="textMuted">
          Par {tee.pars[hole - 1]} · Hcp {tee.holeHandicaps[hole - 1]}
        </Text>
      </Row>
      <IconButton
        icon={ChevronRight}
        label="Next hole"
        isDisabled={holeIndex === holes.length - 1}
        onPress={() => onChange(getItem(holes, holeIndex + 1))}
      />
    </Row>
  );
}
