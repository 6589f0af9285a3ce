import { getSideOfLead } from '@golf/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { memoByValue } from '../../ui/memo-by-value';
import { SlantedFill } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { getSideFill } from '../rounds/side-colors';

interface HoleStripProps {
  /** Hole numbers in playing order. */
  holes: number[];
  /** For each counted hole: positive for the first side, negative for the second, 0 for a half. */
  outcomes: number[];
}

const OFFSET = 3;

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingVertical: OFFSET + SPACING.xs,
    backgroundColor: colors.band,
  },
  cell: { flex: 1, height: 18, alignItems: 'center', justifyContent: 'center' },
  number: { fontSize: 12, letterSpacing: 0 },
}));

const HoleCell = memo(function HoleCell({ hole, outcome }: { hole: number; outcome: number | undefined }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, { top: -Math.sign(outcome ?? 0) * OFFSET }]}>
      {outcome !== undefined && <SlantedFill color={getSideFill(getSideOfLead(outcome))} />}
      <Text
        variant="label"
        color={outcome === undefined ? 'onBandMuted' : 'onSide'}
        allowFontScaling={false}
        style={styles.number}
      >
        {hole}
      </Text>
    </View>
  );
});

/** The first side's holes are raised and the second side's lowered, so that colour is not the only cue. */
export const HoleStrip = memoByValue(function HoleStrip({ holes, outcomes }: HoleStripProps): ReactNode {
  const styles = useStyles();
  const countHoles = (sign: number): number => outcomes.filter((outcome) => Math.sign(outcome) === sign).length;
  return (
    <View
      accessible
      role="img"
      aria-label={`Holes won: red ${countHoles(1)}, blue ${countHoles(-1)}, halved ${countHoles(0)}`}
      style={styles.strip}
    >
      {holes.map((hole, holeIndex) => (
        <HoleCell key={hole} hole={hole} outcome={outcomes[holeIndex]} />
      ))}
    </View>
  );
});
