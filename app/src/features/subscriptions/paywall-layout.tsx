import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { PaidFeatures } from './paid-features';
import { TrophyArt } from './trophy-art';

const useStyles = createThemedStyles((colors) => ({
  hero: { backgroundColor: colors.band, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  content: { padding: SPACING.lg },
}));

/** `children` follow the list of paid features. */
export function PaywallLayout({ footer, children }: { footer: ReactNode; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Screen title="Golf Match Pro" layout="flush" onBack={goBack} footer={footer}>
      <Row style={styles.hero}>
        <Column gap="xs" isFlexible>
          <Text variant="display" color="onBand">
            Play for the cup
          </Text>
          <Text color="onBandMuted">One subscription covers everyone in your events.</Text>
        </Column>
        <TrophyArt size={112} />
      </Row>
      <Column gap="sm" style={styles.content}>
        <PaidFeatures />
        {children}
      </Column>
    </Screen>
  );
}
