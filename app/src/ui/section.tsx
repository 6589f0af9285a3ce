import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { createThemedStyles, SLANT } from './theme';

const useStyles = createThemedStyles((colors) => ({
  marker: { width: 5, height: 13, marginLeft: 1, backgroundColor: colors.sideA, transform: SLANT },
}));

export function Section({
  title,
  accessory,
  children,
}: {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Row>
        <View style={styles.marker} />
        <Column isFlexible>
          <Text variant="label" role="heading" aria-level={2}>
            {title}
          </Text>
        </Column>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
