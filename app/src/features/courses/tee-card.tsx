import { createRange, sumNumbers, type Tee } from '@golf/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BandFigure } from '../../ui/band-figure';
import { Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';

const useStyles = createThemedStyles((colors) => ({
  figures: { padding: SPACING.lg, backgroundColor: colors.bandRaised },
  row: { minHeight: 34, flexDirection: 'row', alignItems: 'center' },
  holeRow: { minHeight: 28, backgroundColor: colors.surfaceMuted },
  rowLabel: { width: 44, flexShrink: 0, paddingLeft: SPACING.sm },
  value: { flex: 1, textAlign: 'center', letterSpacing: 0 },
  total: { width: 36, flexShrink: 0, textAlign: 'center' },
}));

interface CardRowProps {
  label: string;
  values: number[];
  total?: string | number;
  isHeader?: boolean;
}

function CardRow({ label, values, total, isHeader }: CardRowProps): ReactNode {
  const styles = useStyles();
  const textProps = { variant: isHeader ? 'label' : 'figure', allowFontScaling: false } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${values.join(', ')}`}
      style={[styles.row, isHeader && styles.holeRow]}
    >
      <Text variant="label" color="textMuted" allowFontScaling={false} style={styles.rowLabel}>
        {label}
      </Text>
      {values.map((value, index) => (
        <Text key={index} {...textProps} style={styles.value}>
          {value}
        </Text>
      ))}
      <Text {...textProps} style={styles.total}>
        {total}
      </Text>
    </View>
  );
}

function NineRows({ tee, firstHole }: { tee: Tee; firstHole: number }): ReactNode {
  const lastHole = firstHole + 8;
  const pars = tee.pars.slice(firstHole - 1, lastHole);
  return (
    <>
      <CardRow label="Hole" values={createRange(firstHole, lastHole)} total={firstHole === 1 ? 'Out' : 'In'} isHeader />
      <CardRow label="Par" values={pars} total={sumNumbers(pars)} />
      <CardRow label="Hcp" values={tee.holeHandicaps.slice(firstHole - 1, lastHole)} />
    </>
  );
}

export function TeeCard({ tee }: { tee: Tee }): ReactNode {
  const styles = useStyles();
  return (
    <Panel>
      <Row style={styles.figures}>
        <BandFigure label="Par" value={sumNumbers(tee.pars)} />
        <BandFigure label="Rating" value={tee.rating.toFixed(1)} />
        <BandFigure label="Slope" value={tee.slope} />
      </Row>
      <NineRows tee={tee} firstHole={1} />
      {tee.pars.length === 18 && <NineRows tee={tee} firstHole={10} />}
    </Panel>
  );
}
