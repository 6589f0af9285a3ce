import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { CONTENT_COLUMN, createThemedStyles, SPACING } from './theme';

const useStyles = createThemedStyles((colors) => ({
  band: { backgroundColor: colors.band },
  content: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
}));

/** Extends a screen's header with a headline and a drawing. */
export function Hero({ headline, message, art }: { headline: string; message: string; art: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <Row style={styles.content}>
        <Column gap="xs" isFlexible>
          <Text variant="display" color="onBand">
            {headline}
          </Text>
          <Text color="onBandMuted">{message}</Text>
        </Column>
        {art}
      </Row>
    </View>
  );
}
