import { getItem, type Tee } from '@golf/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { memoByValue } from '../../ui/memo-by-value';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import Grid from 'lucide-react-native/icons/layout-grid';
import { HoleGrid } from '../rounds/hole-grid';

interface HoleNavigatorProps {
  holes: number[];
  hole: number;
  firstOpenHole: number;
  tee: Tee;
  onChange(hole: number): void;
}

const styles = StyleSheet.create({
  navigator: { paddingHorizontal: SPACING.xs },
  title: { justifyContent: 'center', alignItems: 'baseline' },
  hole: { flexShrink: 0 },
});

export const HoleNavigator = memoByValue(function HoleNavigator({
  holes,
  hole,
  firstOpenHole,
  tee,
  onChange,
}: HoleNavigatorProps): ReactNode {
  const [isGridOpen, setIsGridOpen] = useState(false);
  const holeIndex = holes.indexOf(hole);
  const selectHole = (selectedHole: number): void => {
    setIsGridOpen(false);
    onChange(selectedHole);
  };
  return (
    <Row gap="xxs" style={styles.navigator}>
      <IconButton
        icon={ChevronLeft}
        label="Previous hole"
        isDisabled={holeIndex === 0}
        onPress={() => onChange(getItem(holes, holeIndex - 1))}
      />
      <Row isFlexible style={styles.title}>
        <Text variant="title" role="heading" aria-level={2} aria-live="polite" numberOfLines={1} style={styles.hole}>
          Hole {hole}
        </Text>
        <Text variant="figure" color="textMuted">
          Par {tee.pars[hole - 1]} · Hcp {tee.holeHandicaps[hole - 1]}
        </Text>
      </Row>
      <IconButton icon={Grid} label="Go to a hole" color="textMuted" onPress={() => setIsGridOpen(true)} />
      <IconButton
        icon={ChevronRight}
        label="Next hole"
        isDisabled={holeIndex === holes.length - 1}
        onPress={() => onChange(getItem(holes, holeIndex + 1))}
      />
      {isGridOpen && (
        <Sheet title="Go to a hole" onClose={() => setIsGridOpen(false)}>
          <HoleGrid label="Hole" holes={holes} selectedHole={hole} outlinedHole={firstOpenHole} onSelect={selectHole} />
        </Sheet>
      )}
    </Row>
  );
});
