import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  /** Nothing renders without a message. */
  message: string | null | undefined;
  icon?: Glyph;
  /** Buttons. */
  children?: ReactNode;
}

const useStyles = createThemedStyles((colors) => ({
  banner: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.warningSurface },
}));

export function Banner({ message, icon = TriangleAlert, children }: BannerProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Column gap="sm" style={styles.banner}>
      <Row role="alert">
        <Icon glyph={icon} size={20} />
        <Text>{message}</Text>
      </Row>
      {children ? <Row isWrapping>{children}</Row> : null}
    </Column>
  );
}
