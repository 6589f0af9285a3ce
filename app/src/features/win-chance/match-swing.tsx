import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, SPACING } from '../../ui/theme';
import type { MatchViewProps } from '../scoring/match-status';
import { SwingChart } from './swing-chart';

const CHART_HEIGHT = 96;

const useStyles = createThemedStyles((colors) => ({
  // The horizontal padding is that of `HoleStrip`, so that each step of the chart lies under its hole.
  band: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.band,
  },
}));

export function MatchSwing({ round, matchResult }: MatchViewProps): ReactNode {
  const styles = useStyles();
  if (matchResult.kind !== 'matchPlay' || matchResult.holesCounted === 0) return null;
  return (
    <View style={styles.band}>
      <SwingChart round={round} matchResult={matchResult} height={CHART_HEIGHT} />
    </View>
  );
}
