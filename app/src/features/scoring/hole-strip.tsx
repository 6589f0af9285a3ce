import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SlantedFill } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING, type ColorName } from '../../ui/theme';

interface HoleStripProps {
  /** Hole numbers in playing order. */
  holes: number[];
  /** For each counted hole: positive for the first side, negative for the second, 0 for a half. */
  outcomes: number[];
}

const OFFSET = 4;

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.band,
  },
  cell: { flex: 1, height: 20, alignItems: 'center', justifyContent: 'center' },
  number: { fontSize: 12, letterSpacing: 0 },
}));

function getFill(outcome: number | undefined): ColorName {
  if (outcome === undefined) return 'band';
  if (outcome === 0) return 'level';
  return outcome > 0 ? 'sideA' : 'sideB';
}

/** The first side's holes are raised and the second side's lowered, so that colour is not the only cue. */
export function HoleStrip({ holes, outcomes }: HoleStripProps): ReactNode {
  const styles = useStyles();
  const countHoles = (sign: number): number => outcomes.filter((outcome) => Math.sign(outcome) === sign).length;
  return (
    <View
      accessible
      role="img"
      aria-label={`Holes won: red ${countHoles(1)}, blue ${countHoles(-1)}, halved ${countHoles(0)}`}
      style={styles.strip}
    >
      {holes.map((hole, holeIndex) => {
        const outcome = outcomes[holeIndex];
        return (
          <View key={hole} style={[styles.cell, { top: -Math.sign(outcome ?? 0) * OFFSET }]}>
            <SlantedFill color={getFill(outcome)} />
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
      })}
    </View>
  );
}
